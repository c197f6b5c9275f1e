import {
  assertNotes,
  highlightedKeys,
  numbersAre,
  pathTo,
  type Proof,
  range,
  sum,
  values,
} from '@/content/kit';

export const proof: Proof = ({ stem }) => {
  const root = stem.binary();
  const target = stem.number(/sum to (\d+)/);
  const totalAt = (label: number): number => sum(values(pathTo(root, label)));
  assertNotes(stem.drawn[0], root, ({ val }) => `sum ${totalAt(val)}`);

  const [end] = highlightedKeys(stem.drawn[0]);
  const path = values(pathTo(root, end));
  const starts = range(0, path.length - 1).filter((start) => sum(path.slice(start)) === target);
  // Found without subtracting: the totals just above the paths that really sum to the target.
  const totalsAbove = new Set(starts.map((start) => sum(path.slice(0, start))));
  return numbersAre(...totalsAbove, starts.length);
};
