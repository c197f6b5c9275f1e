import assert from 'node:assert/strict';

import { numbersAre, type Proof } from '@/content/kit';
import { type BTreeNode, childIndexFor, descend, toBTree } from '@/content/reference/b-tree';

function splitChild(parent: BTreeNode, index: number): void {
  const { keys, children } = parent.children[index];
  const mid = Math.floor(keys.length / 2);
  parent.keys.splice(index, 0, keys[mid]);
  parent.children.splice(
    index,
    1,
    { keys: keys.slice(0, mid), children: children.slice(0, mid + 1) },
    { keys: keys.slice(mid + 1), children: children.slice(mid + 1) },
  );
}

export const proof: Proof = ({ stem, explanation }) => {
  const mostKeys = stem.number(/or (\w+) keys/);
  const key = stem.number(/insertion of (\d+)/);
  // An empty node above the root becomes the new root if the old one splits.
  const top: BTreeNode = { keys: [], children: [toBTree(stem.drawn[0])] };
  const currentRoot = (): BTreeNode => (top.keys.length ? top : top.children[0]);

  const [leaf, ...ancestors] = descend(top, key).reverse();
  leaf.keys.splice(childIndexFor(leaf, key), 0, key);

  const pictures = explanation.drawn.map(toBTree);
  for (const parent of ancestors) {
    const overfull = parent.children.findIndex(({ keys }) => keys.length > mostKeys);
    if (overfull < 0) break;
    splitChild(parent, overfull);
    assert.deepEqual(pictures.shift(), currentRoot());
  }
  assert.equal(pictures.length, 0);
  return numbersAre(...currentRoot().keys);
};
