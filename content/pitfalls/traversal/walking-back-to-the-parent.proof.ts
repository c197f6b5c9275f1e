import assert from 'node:assert/strict';

import { errorOf, type Proof, same, values } from '@/content/kit';
import { printing } from '@/content/reference/recursive-calls';
import { allNodes } from '@/content/reference/rooted-tree';
import { printedBy } from '@/content/reference/traversal';

export const proof: Proof = ({ stem, explanation }) => {
  assert.deepEqual(
    printedBy(explanation.code[0], { adj: stem.run('adj') }, explanation.inline[0]),
    values(allNodes(stem.general())),
  );

  const { lines, console } = printing<string>();
  const overflows = errorOf(() => stem.run(stem.inline[0], { console })) === 'RangeError';
  const printed = lines.flat();
  return (option) => {
    const listed = option.match(/\b[A-Z]\b/g) ?? [];
    return option.includes('crashes')
      ? overflows && same(printed.slice(0, listed.length), listed)
      : !overflows && same(printed, listed);
  };
};
