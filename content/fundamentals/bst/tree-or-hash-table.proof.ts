import assert from 'node:assert/strict';

import {
  balancedBst,
  claims,
  highlightedKeys,
  mapValues,
  numbersIn,
  preorder,
  type Proof,
  range,
  size,
} from '@/content/kit';
import { bstRemove, keysOf, searchPath } from '@/content/reference/bst';

type Job = 'check' | 'delete' | 'total' | 'next';

const SIZES = [63, 1023];

/** The keys that each job reads in the tree, and in a chained hash table. */
function reads(count: number): Record<Job, [tree: number, table: number]> {
  // Wide gaps, as real keys have, which still put one key in each bucket.
  const spread = (rank: number): number => rank * (count + 1);
  const root = mapValues(balancedBst(1, count)!, spread);
  const keys = keysOf(root);
  /** The table must read each bucket in which a key that bears on the answer could lie. */
  const tableReads = (candidates: number[]): number => {
    const buckets = new Set(candidates.map((key) => key % count));
    return keys.filter((key) => buckets.has(key % count)).length;
  };
  const [x, next] = keys;
  // A deletion copies the nodes that it passes, and also reads the one that it drops.
  const untouched = new Set(preorder(root));
  const copied = preorder(bstRemove(root, x)).filter((each) => !untouched.has(each));
  const pathAboveX = searchPath(root, x + 1);
  assert.equal(Math.min(...pathAboveX.filter((key) => key > x)), next);
  return {
    check: [searchPath(root, x).length, tableReads([x])],
    delete: [copied.length + 1, tableReads([x])],
    total: [size(root), tableReads(keys)],
    next: [pathAboveX.length, tableReads(range(x + 1, next))],
  };
}

export const proof: Proof = ({ explanation }) => {
  const [above] = numbersIn(explanation.captions[0]);
  assert.deepEqual(highlightedKeys(explanation.drawn[0]), searchPath(explanation.binary(), above));
  const measured = SIZES.map(reads);
  const treePullsAhead = (job: Job): boolean => {
    const [small, large] = measured.map(({ [job]: [tree, table] }) => table / tree);
    return small > 1 && large > 4 * small;
  };
  return claims({
    Check: treePullsAhead('check'),
    Delete: treePullsAhead('delete'),
    'Add up': treePullsAhead('total'),
    'next key': treePullsAhead('next'),
  });
};
