import { find, height, numbersAre, pathTo, type Proof } from '@/content/kit';

export const proof: Proof = ({ stem }) => {
  const root = stem.binary<string>();
  const label = stem.match(/of node (\w)/);
  return numbersAre(pathTo(root, label).length - 1, height(find(root, label)));
};
