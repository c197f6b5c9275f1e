import { inorder, lettersAre, type Proof, values } from '@/content/kit';

export const proof: Proof = ({ stem }) => {
  const target = stem.number(/holding (\d+)/);
  const labels = values(inorder(stem.binary<string | number>()));
  // A node can hold the target if the known keys on both sides of it stay in order.
  const possible = labels.filter(
    (label, place) =>
      typeof label === 'string' &&
      labels.every(
        (key, at) => typeof key === 'string' || (at < place ? key < target : key > target),
      ),
  );
  return lettersAre(...possible.map(String));
};
