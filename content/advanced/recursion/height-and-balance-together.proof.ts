import { assertNotes, completes, height, type Proof, same, type Tree } from '@/content/kit';
import { balance, isAvl } from '@/content/reference/avl';

type Check = (root: Tree) => { h: number; ok: boolean };

export const proof: Proof = ({ stem, explanation }) => {
  assertNotes(
    explanation.drawn[0],
    explanation.binary<string>(),
    (each) => `gap ${Math.abs(balance(each))}`,
  );
  return completes<Check>(stem, 'check', (check, root) =>
    same(check(root), { h: height(root), ok: isAvl(root) }),
  );
};
