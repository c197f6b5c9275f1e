import { numbersAre, type Proof, type Tree } from '@/content/kit';
import { assertNotes, printing } from '@/content/reference/recursive-calls';

type Walk = (root: Tree, x: number) => number;

export const proof: Proof = ({ stem, explanation }) => {
  const { lines, console } = printing<number>();
  stem.run<Walk>('walk', { console })(stem.binary(), 0);
  const printedBy = (label: number): number[] =>
    lines.filter(([val]) => val === label).flatMap((line) => line.slice(1));
  const asked = Number(stem.match(/on node (\d+)/));

  assertNotes(explanation.drawn[0], stem.binary(), ({ val }) => {
    const [x, y] = printedBy(val);
    return val === asked ? `x=${x} y=${y}` : `x=${x}`;
  });
  return numbersAre(...printedBy(asked));
};
