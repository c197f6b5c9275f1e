import { numbersAre, pathTo, type Proof, range, sum, values } from '@/content/kit';
import { assertNotes, highlightedIn } from '@/content/reference/recursive-calls';

export const proof: Proof = ({ stem }) => {
  const root = stem.binary();
  const target = Number(stem.match(/sum to (\d+)/));
  const totalAt = (label: number): number => sum(values(pathTo(root, label)));
  assertNotes(stem.drawn[0], root, ({ val }) => `sum ${totalAt(val)}`);

  const [end] = highlightedIn(stem.drawn[0]).map(Number);
  const path = values(pathTo(root, end));
  const starts = range(0, path.length - 1).filter((start) => sum(path.slice(start)) === target);
  // Found without subtracting: the totals just above the paths that really sum to the target.
  const totalsAbove = new Set(starts.map((start) => sum(path.slice(0, start))));
  return numbersAre(...totalsAbove, starts.length);
};
