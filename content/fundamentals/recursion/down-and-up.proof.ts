import { assertNotes, numbersAre, printing, type Proof, type Tree } from '@/content/kit';

type Walk = (root: Tree, x: number) => number;

export const proof: Proof = ({ stem, explanation }) => {
  const { lines, console } = printing<number>();
  stem.run<Walk>('walk', { console })(stem.binary(), 0);
  const printedAt = (label: number): number[] =>
    lines.filter(([val]) => val === label).flatMap((line) => line.slice(1));
  const asked = stem.number(/on node (\d+)/);

  assertNotes(explanation.drawn[0], stem.binary(), ({ val }) => {
    const [x, y] = printedAt(val);
    return val === asked ? `x=${x} y=${y}` : `x=${x}`;
  });
  return numbersAre(...printedAt(asked));
};
