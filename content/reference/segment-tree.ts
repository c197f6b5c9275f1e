import { numbersIn, sum } from '@/content/kit';
import { childrenOf, type DiagramNode } from '@/study/diagram/parse';

/** A node of a segment tree of sums, over the closed range `lo..hi`. */
export interface Segment {
  lo: number;
  hi: number;
  size: number;
  sum: number;
  /** An addition that the children have yet to receive. */
  tag: number;
  left: Segment | null;
  right: Segment | null;
}

/** The two ends of a label such as `2..5`, or of a leaf's `3`. */
export function endsOf(label: string): [lo: number, hi: number] {
  const [lo, hi = lo] = numbersIn(label);
  return [lo, hi];
}

export function buildSegments(items: readonly number[], lo = 0, hi = items.length - 1): Segment {
  const mid = Math.floor((lo + hi) / 2);
  return {
    lo,
    hi,
    size: hi - lo + 1,
    sum: sum(items.slice(lo, hi + 1)),
    tag: 0,
    left: lo < hi ? buildSegments(items, lo, mid) : null,
    right: lo < hi ? buildSegments(items, mid + 1, hi) : null,
  };
}

/** Reads a drawn tree. Notes such as `5` or `20 +5` give the sum and the tag, otherwise 0. */
export function toSegments(drawn: DiagramNode): Segment {
  const [lo, hi] = endsOf(drawn.keys[0]);
  const [total = 0, tag = 0] = numbersIn(drawn.note ?? '');
  const [left = null, right = null] = childrenOf(drawn).map(toSegments);
  return { lo, hi, size: hi - lo + 1, sum: total, tag, left, right };
}

/** Every node, parents before their children. */
export function segmentsOf(root: Segment | null): Segment[] {
  return root ? [root, ...segmentsOf(root.left), ...segmentsOf(root.right)] : [];
}

export function labelOf({ lo, hi }: Segment): string {
  return lo === hi ? `${lo}` : `${lo}..${hi}`;
}
