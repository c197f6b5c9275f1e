import assert from 'node:assert/strict';

import {
  inorder,
  postorder,
  preorder,
  printedBy,
  type Proof,
  same,
  shapesUpTo,
  type Tree,
  type TreeNode,
  values,
} from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const exposesBug = (root: TreeNode): boolean => {
    const printed: number[] = [];
    stem.run('postorder(root)', {
      root,
      console: { log: (val: number): number => printed.push(val) },
      inorder: (subtree: Tree): number => printed.push(...values(inorder(subtree))),
    });
    return !same(printed, values(postorder(root)));
  };
  for (const root of shapesUpTo(5)) {
    const belowRoot = preorder(root).slice(1);
    assert.equal(
      exposesBug(root),
      belowRoot.some(({ right }) => right !== null),
    );
    assert.deepEqual(
      printedBy(explanation.code[0], { root }, 'postorder(root)'),
      values(postorder(root)),
    );
  }
  return (option) => exposesBug(stem.binary(stem.captions.indexOf(option)));
};
