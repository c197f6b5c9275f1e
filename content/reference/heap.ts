import {
  ascending,
  isComplete,
  levelOrder,
  node,
  range,
  same,
  type Tree,
  values,
} from '@/content/kit';

/** Whether `first` belongs strictly above `second`. */
type Order<Item> = (first: Item, second: Item) => boolean;

export const minFirst: Order<number> = (first, second) => first < second;
export const maxFirst: Order<number> = (first, second) => first > second;

function parentOf(index: number): number {
  return Math.floor((index - 1) / 2);
}

export function swap<Item>(items: Item[], first: number, second: number): void {
  [items[first], items[second]] = [items[second], items[first]];
}

/** Returns the number of swaps made. */
export function siftUp<Item>(items: Item[], index: number, above: Order<Item>): number {
  const parent = parentOf(index);
  if (index === 0 || !above(items[index], items[parent])) return 0;
  swap(items, index, parent);
  return 1 + siftUp(items, parent, above);
}

/** Works within the first `count` items, prefers the left child on a tie, and returns the swaps. */
export function siftDown<Item>(
  items: Item[],
  index: number,
  above: Order<Item>,
  count: number = items.length,
): number {
  let best = index;
  for (const child of [2 * index + 1, 2 * index + 2]) {
    if (child < count && above(items[child], items[best])) best = child;
  }
  if (best === index) return 0;
  swap(items, index, best);
  return 1 + siftDown(items, best, above, count);
}

/** A 0-based binary heap over `items`, which must already be in heap order. */
export class Heap<Item> {
  readonly items: Item[];
  private readonly above: Order<Item>;

  constructor(above: Order<Item>, items: Item[] = []) {
    this.above = above;
    this.items = items;
  }

  size(): number {
    return this.items.length;
  }

  top(): Item {
    return this.items[0];
  }

  push(item: Item): void {
    this.items.push(item);
    siftUp(this.items, this.items.length - 1, this.above);
  }

  pop(): Item {
    swap(this.items, 0, this.items.length - 1);
    const [removed] = this.items.splice(-1);
    siftDown(this.items, 0, this.above);
    return removed;
  }
}

export function isMinHeap(keys: readonly number[]): boolean {
  return keys.every((key, index) => index === 0 || keys[parentOf(index)] <= key);
}

/** Whether `keys` is a min-heap that holds exactly the keys of `expected`. */
export function isMinHeapOf(keys: readonly number[], expected: readonly number[]): boolean {
  return isMinHeap(keys) && same(ascending(keys), ascending(expected));
}

/** The complete tree that an array stands for. */
export function heapTree<Item>(items: readonly Item[], index: number = 0): Tree<Item> {
  if (index >= items.length) return null;
  return node(items[index], heapTree(items, 2 * index + 1), heapTree(items, 2 * index + 2));
}

/** The array behind a drawn heap. Throws if the drawing is not a complete tree. */
export function heapArray<Item>(root: Tree<Item>): Item[] {
  const items = values(levelOrder(root));
  if (!isComplete(root)) {
    throw new Error(`the tree of ${items} is not complete`);
  }
  return items;
}

/** Every min-heap on the keys 1 to `count`: each key in turn takes a slot under a filled one. */
export function minHeaps(count: number): number[][] {
  const slots = range(0, count - 1);
  const fill = (heap: number[], key: number): number[][] =>
    key > count
      ? [heap]
      : slots
          .filter((slot) => heap[slot] === 0 && (slot === 0 || heap[parentOf(slot)] > 0))
          .flatMap((slot) =>
            fill(
              heap.map((held, index) => (index === slot ? key : held)),
              key + 1,
            ),
          );
  return fill(Array<number>(count).fill(0), 1);
}
