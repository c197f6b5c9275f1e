import assert from 'node:assert/strict';

import { claims, numbersIn, type Passage, type Proof, same } from '@/content/kit';
import { nodesOf } from '@/study/diagram/parse';

type Add = (cells: number[], index: number, amount: number) => void;

const SLOTS = 5;

/** The next index depends only on this one, so more writes than slots means an endless loop. */
function trace(passage: Passage, index: number, amount: number): [number[], boolean] {
  const written: number[] = [];
  const cells = new Proxy(new Array<number>(SLOTS).fill(0), {
    set: (target, slot, value) => {
      if (written.push(Number(slot)) > SLOTS) throw new RangeError('the loop never ends');
      return Reflect.set(target, slot, value);
    },
  });
  try {
    passage.run<Add>('add')(cells, index, amount);
  } catch (error) {
    if (written.length <= SLOTS) throw error;
  }
  return [written, written.length <= SLOTS];
}

export const proof: Proof = ({ stem, explanation }) => {
  const [index, amount] = numbersIn(stem.match(/add\(cells, (.+?)\)/));
  const [written, returns] = trace(stem, index, amount);
  assert(!returns);

  const highlighted = nodesOf(explanation.drawn[0]).filter((drawn) => drawn.highlighted);
  const climb = highlighted.map(({ keys }) => Number(keys[0])).reverse();
  assert.deepEqual(trace(explanation, index, amount), [climb, true]);

  return claims({
    'cell 0 once': returns && same(written, [0]),
    'cells 1, 2 and 4': returns && same(written, [1, 2, 4]),
    'never returns': !returns && written.every((slot) => slot === 0),
    'no cell': returns && written.length === 0,
  });
};
