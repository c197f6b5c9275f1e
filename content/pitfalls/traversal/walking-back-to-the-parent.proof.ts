import assert from 'node:assert/strict';

import { errorOf, lettersIn, printedBy, printing, type Proof, same, values } from '@/content/kit';
import { allNodes } from '@/content/reference/rooted-tree';

export const proof: Proof = ({ stem, explanation }) => {
  assert.deepEqual(
    printedBy(explanation.code[0], { adj: stem.run('adj') }, explanation.inline[0]),
    values(allNodes(stem.general())),
  );

  const { lines, console } = printing<string>();
  const overflows = errorOf(() => stem.run(stem.inline[0], { console })) === 'RangeError';
  const printed = lines.flat();
  assert.notDeepEqual(printed, values(allNodes(stem.general())));
  return (option) => {
    const listed = lettersIn(option);
    return option.includes('crashes')
      ? overflows && same(printed.slice(0, listed.length), listed)
      : !overflows && same(printed, listed);
  };
};
