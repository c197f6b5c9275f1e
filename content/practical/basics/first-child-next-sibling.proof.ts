import assert from 'node:assert/strict';

import { find, type Proof, same, values } from '@/content/kit';
import { fromSiblingLinks } from '@/content/reference/rooted-tree';

export const proof: Proof = ({ stem, explanation }) => {
  const links = stem.binary<string>();
  assert.deepEqual([explanation.general()], fromSiblingLinks(links));
  const [parent] = fromSiblingLinks(find(links, stem.match(/children of (\w)\?/)));
  return (option) => same(option.split(' and '), values(parent.children));
};
