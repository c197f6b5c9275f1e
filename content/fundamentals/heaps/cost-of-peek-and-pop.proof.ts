import { numbersIn, type Proof, range, watchReads, withoutCommas } from '@/content/kit';
import { Heap, minFirst } from '@/content/reference/heap';

/**
 * Counts the array reads of an operation on the heap 0, 1, 2, … That is a worst case for pop,
 * since the largest key sinks down the leftmost path, which is a longest one.
 */
function readsOf(operation: (heap: Heap<number>) => number, count: number): number {
  const { watched, reads } = watchReads(range(0, count - 1));
  operation(new Heap(minFirst, watched));
  return reads.length;
}

function factorIn(phrase: string): number {
  if (phrase.includes('stays the same')) return 1;
  return phrase.includes('doubles') ? 2 : numbersIn(withoutCommas(phrase))[0];
}

export const proof: Proof = ({ stem }) => {
  const [small, large] = numbersIn(withoutCommas(stem.match(/grows from (.+?)\./)));
  const growth = [(heap: Heap<number>) => heap.top(), (heap: Heap<number>) => heap.pop()].map(
    (operation) => Math.round(readsOf(operation, large) / readsOf(operation, small)),
  );
  return (option) => option.split(';').every((phrase, index) => factorIn(phrase) === growth[index]);
};
