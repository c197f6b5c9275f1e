import type { Proof, Tree } from '@/content/kit';
import { completeTree, growthsAre, leftChain, printedBy } from '@/content/reference/traversal';

export const proof: Proof = ({ stem }) => {
  const counting = stem.code[0].replace('{', '{ countCall();');
  const callsOn = (root: Tree): number => {
    let calls = 0;
    printedBy(counting, { root, countCall: (): number => (calls += 1) }, 'walk(root)');
    return calls;
  };
  return growthsAre(
    (n) => callsOn(completeTree(n)),
    (n) => callsOn(leftChain(n)),
  );
};
