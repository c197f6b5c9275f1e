import assert from 'node:assert/strict';

import { ascending, numbersIn, type Proof, same } from '@/content/kit';
import { type BTreeNode, childIndexFor, toBTree } from '@/content/reference/b-tree';

/** Each way for a leaf to gain one key from a neighbour that has more than `fewest`. */
function loansTo(root: BTreeNode, index: number, fewest: number): BTreeNode[] {
  const sizes = root.children.map(({ keys }) => keys.length);
  const sorted = ascending([root, ...root.children].flatMap(({ keys }) => keys));
  const lenders = [index - 1, index + 1].filter((sibling) => sizes[sibling] > fewest);
  // With the leaf sizes settled, search order alone decides where every key must be.
  return lenders.map((lender) => {
    const newSizes = [...sizes];
    newSizes[lender] -= 1;
    newSizes[index] += 1;
    const remaining = [...sorted];
    const repaired: BTreeNode = { keys: [], children: [] };
    for (const size of newSizes) {
      repaired.children.push({ keys: remaining.splice(0, size), children: [] });
      repaired.keys.push(...remaining.splice(0, 1));
    }
    return repaired;
  });
}

export const proof: Proof = ({ stem, explanation }) => {
  const root = toBTree(stem.drawn[0]);
  const fewest = stem.number(/hold (\d+) to/);
  const deleted = stem.number(/delete (\d+)/);
  const index = childIndexFor(root, deleted);
  const leaf = root.children[index];
  leaf.keys = leaf.keys.filter((key) => key !== deleted);
  assert(leaf.keys.length < fewest);

  const repairs = loansTo(root, index, fewest);
  assert.equal(repairs.length, 1, 'exactly one sibling can lend');
  const [repaired] = repairs;
  assert.deepEqual(explanation.drawn.map(toBTree), [root, repaired]);

  const asked = stem.number(/that holds (\d+)/);
  const holder = repaired.children[childIndexFor(repaired, asked)];
  return (option) => same(option.split(';').map(numbersIn), [repaired.keys, holder.keys]);
};
