import {
  callsOf,
  completeTree,
  growthsAre,
  leftChain,
  printing,
  type Proof,
  type Tree,
} from '@/content/kit';

export const proof: Proof = ({ stem }) => {
  const { console } = printing();
  const callsOn = (root: Tree): number => callsOf(stem, 'walk', [root], { console }).length;
  return growthsAre([(n) => callsOn(completeTree(n)), (n) => callsOn(leftChain(n))]);
};
