import assert from 'node:assert/strict';

import { claims, type GeneralNode, type Proof, same, values } from '@/content/kit';
import { allNodes } from '@/content/reference/rooted-tree';

interface Folder extends GeneralNode {
  parent: Folder | null;
}

function withParents({ val, children }: GeneralNode, parent: Folder | null): Folder {
  const folder: Folder = { val, parent, children: [] };
  folder.children = children.map((child) => withParents(child, folder));
  return folder;
}

/** The names met on a walk down, which turns back whenever it meets one again. */
function walk(folder: GeneralNode, met: string[] = []): string[] {
  const isRepeat = met.includes(folder.val);
  met.push(folder.val);
  if (!isRepeat) folder.children.forEach((child) => walk(child, met));
  return met;
}

export const proof: Proof = ({ stem, explanation }) => {
  const root = withParents(stem.general(), null);
  const folders = allNodes(root);
  const names = values(folders).sort();

  const canMove = explanation.run<(node: GeneralNode, target: GeneralNode) => boolean>('canMove');
  for (const moved of folders) {
    for (const target of folders) {
      assert.equal(canMove(moved, target), !allNodes(moved).includes(target));
    }
  }

  const byName = Object.fromEntries(folders.map((folder) => [folder.val, folder]));
  stem.run(stem.inline[0], byName);
  assert.deepEqual(walk(root), values(allNodes(explanation.general(0))));
  assert.deepEqual(walk(byName.B), values(allNodes(explanation.general(1))));

  const listed = walk(root).sort();
  const allButB = names.filter((name) => name !== 'B');
  return claims({
    'only A and C': same(listed, ['A', 'C']),
    'all six once': same(listed, names),
    'all but B': same(listed, allButB),
    cycle: new Set(listed).size < listed.length,
  });
};
