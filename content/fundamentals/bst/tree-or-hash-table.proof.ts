import assert from 'node:assert/strict';

import { claims, type Proof, range, size, type Tree } from '@/content/kit';
import { balancedBst, highlightedKeys, searchPath } from '@/content/reference/bst';

type Job = 'check' | 'delete' | 'total' | 'next';

const SIZES = [63, 1023];

/** The keys that each job reads in the tree, and in a chained hash table. */
function reads(count: number): Record<Job, [tree: number, table: number]> {
  const root: Tree = balancedBst(1, count);
  const buckets = range(1, count).map((): number[] => []);
  const bucketOf = (key: number): number[] => buckets[(key * 7919) % count];
  for (const key of range(1, count)) bucketOf(key).push(key);

  // The smallest key is a leaf, so deleting it reads just its search path.
  const x = 1;
  const lookup: [number, number] = [searchPath(root, x).length, bucketOf(x).indexOf(x) + 1];
  // Buckets carry no order, so any unread one might hold a closer key.
  const fullScan = buckets.flat().length;
  return {
    check: lookup,
    delete: lookup,
    total: [size(root), fullScan],
    next: [searchPath(root, x + 0.5).length, fullScan],
  };
}

export const proof: Proof = ({ explanation }) => {
  assert.deepEqual(highlightedKeys(explanation), searchPath(explanation.binary(), 33));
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
