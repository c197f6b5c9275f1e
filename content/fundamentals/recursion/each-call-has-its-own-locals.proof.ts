import assert from 'node:assert/strict';

import {
  assertNotes,
  edited,
  evaluate,
  numbersAre,
  numbersIn,
  printing,
  type Proof,
  type Tree,
} from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const lastLine = (code: string, root: Tree): number[] => {
    const { lines, console } = printing<number>();
    evaluate(code, 'total(root)', { console, root });
    return lines[lines.length - 1];
  };
  const [code] = stem.code;
  const withSharedVariables = `let a, b;\n${edited(code, /let /g, '')}`;

  assert.deepEqual(
    lastLine(withSharedVariables, stem.binary()),
    numbersIn(explanation.match(/(.*) is what you would get if all calls shared/)),
  );
  assertNotes(explanation.drawn[0], stem.binary(), (each) => lastLine(code, each).join(', '));
  return numbersAre(...lastLine(code, stem.binary()));
};
