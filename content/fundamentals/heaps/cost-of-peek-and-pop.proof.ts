import { numbersIn, type Proof } from '@/content/kit';
import { Heap, minFirst } from '@/content/reference/heap';

/**
 * Counts the array reads of an operation on the heap 0, 1, 2, … That is a worst case for pop,
 * since the largest key sinks down the leftmost path, which is a longest one.
 */
function readsOf(operation: (heap: Heap<number>) => number, count: number): number {
  let reads = 0;
  // Slots never written to hold their own index, which saves filling a million of them.
  const items = new Proxy(Array<number>(count), {
    get: (target, property) => {
      if (typeof property !== 'string' || !/^\d+$/.test(property)) {
        return Reflect.get(target, property);
      }
      reads += 1;
      return target[Number(property)] ?? Number(property);
    },
  });
  operation(new Heap(minFirst, items));
  return reads;
}

function factorIn(phrase: string): number {
  if (phrase.includes('stays the same')) return 1;
  return phrase.includes('doubles') ? 2 : numbersIn(phrase.replace(/,/g, ''))[0];
}

export const proof: Proof = ({ stem }) => {
  const [small, large] = numbersIn(stem.match(/grows from (.+?)\./).replace(/,/g, ''));
  const growth = [(heap: Heap<number>) => heap.top(), (heap: Heap<number>) => heap.pop()].map(
    (operation) => Math.round(readsOf(operation, large) / readsOf(operation, small)),
  );
  return (option) => option.split(';').every((phrase, index) => factorIn(phrase) === growth[index]);
};
