import assert from 'node:assert/strict';

import { numbersAre, type Proof, type Tree } from '@/content/kit';
import { bstInsert, bstRemove, keysOf, searchPath } from '@/content/reference/bst';

function unfindable(root: Tree): number[] {
  return keysOf(root).filter((key) => !searchPath(root, key).includes(key));
}

export const proof: Proof = ({ stem, explanation }) => {
  const broken = stem.run<Tree>('root', { root: stem.binary() });
  assert.deepEqual(explanation.binary(), broken);
  assert.notDeepEqual(unfindable(broken), []);

  const scope = { root: stem.binary(), remove: bstRemove, insert: bstInsert };
  const repaired = explanation.run<Tree>('root', scope);
  assert.deepEqual(unfindable(repaired), []);
  assert.deepEqual(new Set(keysOf(repaired)), new Set(keysOf(broken)));
  return numbersAre(...unfindable(broken));
};
