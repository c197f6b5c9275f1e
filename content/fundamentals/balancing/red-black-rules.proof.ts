import { claims, type Proof } from '@/content/kit';
import { keepsBlackRule, keepsRedRule, toColoured } from '@/content/reference/red-black';

export const proof: Proof = ({ stem }) => {
  const root = toColoured(stem.drawn[0]);
  const [redHolds, blackHolds] = [keepsRedRule(root), keepsBlackRule(root)];
  return claims({
    'Only the red': !redHolds && blackHolds,
    'Only the black': redHolds && !blackHolds,
    Both: !redHolds && !blackHolds,
    Neither: redHolds && blackHolds,
  });
};
