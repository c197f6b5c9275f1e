import assert from 'node:assert/strict';

import { claims, highlightedKeys, numbersIn, type Passage, type Proof, same } from '@/content/kit';

type Add = (cells: number[], index: number, amount: number) => void;

/** The next index depends only on this one, so more writes than slots means an endless loop. */
function trace(
  passage: Passage,
  slots: number,
  index: number,
  amount: number,
): [number[], boolean] {
  const written: number[] = [];
  const cells = new Proxy(new Array<number>(slots).fill(0), {
    set: (target, slot, value) => {
      if (written.push(Number(slot)) > slots) throw new RangeError('the loop never ends');
      return Reflect.set(target, slot, value);
    },
  });
  try {
    passage.run<Add>('add')(cells, index, amount);
  } catch (error) {
    if (written.length <= slots) throw error;
  }
  return [written, written.length <= slots];
}

export const proof: Proof = ({ stem, explanation }) => {
  const slots = stem.number(/(\w+)-slot array/);
  const [index, amount] = numbersIn(stem.match(/add\(cells, (.+?)\)/));
  const [written, returns] = trace(stem, slots, index, amount);
  assert(!returns);

  const climb = highlightedKeys(explanation.drawn[0]).reverse();
  assert.deepEqual(trace(explanation, slots, index, amount), [climb, true]);

  return claims({
    'cell 0 once': returns && same(written, [0]),
    'cells 1, 2 and 4': returns && same(written, [1, 2, 4]),
    'never returns': !returns && written.every((slot) => slot === 0),
    'no cell': returns && written.length === 0,
  });
};
