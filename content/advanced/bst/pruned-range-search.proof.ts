import assert from 'node:assert/strict';

import { numbersIn, type Proof, range } from '@/content/kit';
import { balancedBst, highlightedKeys, keysEntered, searchPath } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const root = balancedBst(1, 2 ** Number(stem.match(/(\d+) levels/)) - 1);
  const [lo, hi] = numbersIn(stem.match(/from (\d+ to \d+)/));
  const printed: number[] = [];
  const print = (key: number): number => printed.push(key);
  const entered = keysEntered(stem, `list(root, ${lo}, ${hi})`, { root, print });
  assert.deepEqual(printed, range(lo, hi));

  const accountedFor = [...printed, ...searchPath(root, lo), ...searchPath(root, hi)];
  assert(entered.every((key) => accountedFor.includes(key)));
  assert.deepEqual(
    highlightedKeys(explanation),
    keysEntered(stem, 'list(root, 6, 9)', { root: explanation.binary(), print }),
  );
  return (option) => Math.abs(Number(option.replace(/\D/g, '')) / entered.length - 1) < 0.1;
};
