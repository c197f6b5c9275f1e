import assert from 'node:assert/strict';

import {
  balancedBst,
  highlightedKeys,
  keysEntered,
  numbersIn,
  printing,
  type Proof,
  range,
} from '@/content/kit';
import { searchPath } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const root = balancedBst(1, 2 ** stem.number(/(\d+) levels/) - 1);
  const [lo, hi] = numbersIn(stem.match(/from (\d+ to \d+)/));
  const { lines, console } = printing<number>();
  const print = console.log;
  const entered = keysEntered(stem, `list(root, ${lo}, ${hi})`, { root, print });
  const printed = lines.flat();
  assert.deepEqual(printed, range(lo, hi));

  const accountedFor = [...printed, ...searchPath(root, lo), ...searchPath(root, hi)];
  assert(entered.every((key) => accountedFor.includes(key)));
  const miniature = numbersIn(explanation.captions[0]);
  assert.deepEqual(
    highlightedKeys(explanation.drawn[0]),
    keysEntered(stem, `list(root, ${miniature.join()})`, { root: explanation.binary(), print }),
  );
  return (option) => Math.abs(Number(option.replace(/\D/g, '')) / entered.length - 1) < 0.1;
};
