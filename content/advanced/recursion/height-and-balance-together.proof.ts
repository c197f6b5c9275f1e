import { height, preorder, type Proof, same, type Tree, type TreeNode } from '@/content/kit';
import { assertNotes, completes } from '@/content/reference/recursive-calls';

type Check = (root: Tree) => { h: number; ok: boolean };

function gapAt({ left, right }: TreeNode<unknown>): number {
  return Math.abs(height(left) - height(right));
}

export const proof: Proof = ({ stem, explanation }) => {
  assertNotes(explanation.drawn[0], explanation.binary<string>(), (each) => `gap ${gapAt(each)}`);
  return completes<Check>(stem, 'check', (check, root) =>
    same(check(root), { h: height(root), ok: preorder(root).every((each) => gapAt(each) <= 1) }),
  );
};
