import assert from 'node:assert/strict';

import {
  evaluate,
  notedValues,
  postorder,
  preorder,
  type Proof,
  type TreeNode,
  values,
} from '@/content/kit';

type Token = string | number;

function bracketed({ val, left, right }: TreeNode<Token>): string {
  return left && right ? `(${bracketed(left)} ${val} ${bracketed(right)})` : String(val);
}

/** Reads postfix with a stack, as a calculator would. */
function bracketedFromPostfix(postfix: string): string {
  const stack: string[] = [];
  for (const token of postfix.split(' ')) {
    const operands = /\d/.test(token) ? null : stack.splice(-2);
    stack.push(operands ? `(${operands.join(` ${token} `)})` : token);
  }
  return stack.join(' ');
}

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary<Token>();
  assert.equal(bracketedFromPostfix(values(postorder(root)).join(' ')), bracketed(root));
  assert.deepEqual(
    notedValues(explanation.drawn[0]),
    preorder(root).map((subtree) => evaluate('', bracketed(subtree))),
  );
  return (option) => bracketedFromPostfix(option) === bracketed(root);
};
