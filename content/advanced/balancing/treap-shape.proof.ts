import assert from 'node:assert/strict';

import {
  node,
  numbersAre,
  parentIn,
  permutations,
  type Proof,
  type Tree,
  type TreeNode,
} from '@/content/kit';
import { rotateLeft, rotateRight } from '@/content/reference/avl';

export const proof: Proof = ({ stem, explanation }) => {
  const items = stem.run<{ key: number; priority: number }[]>('items');
  const priorities = new Map(items.map(({ key, priority }) => [key, priority]));
  const outranks = (child: TreeNode, parent: TreeNode): boolean =>
    priorities.get(child.val)! > priorities.get(parent.val)!;

  const insert = (top: Tree, key: number): TreeNode => {
    if (!top) return node(key);
    const goesLeft = key < top.val;
    const child = insert(goesLeft ? top.left : top.right, key);
    const grown = goesLeft ? node(top.val, child, top.right) : node(top.val, top.left, child);
    if (!outranks(child, top)) return grown;
    return goesLeft ? rotateRight(grown) : rotateLeft(grown);
  };
  const treaps = permutations([...priorities.keys()]).map((keys) =>
    keys.reduce<Tree>(insert, null),
  );
  for (const treap of treaps) assert.deepEqual(treap, explanation.binary());

  const asked = stem.number(/parent of key (\d+)/);
  return numbersAre(...new Set(treaps.map((treap) => parentIn(treap, asked).val)));
};
