import assert from 'node:assert/strict';

import { inorder, type Proof, same, type Tree, type TreeNode, values } from '@/content/kit';
import { nodesOf } from '@/study/diagram/parse';

/** Morris inorder. `onArrival` runs each time the walk reaches a node. */
function morris(root: Tree<string>, onArrival: (at: TreeNode<string>) => void): string[] {
  const visited: string[] = [];
  let at = root;
  while (at) {
    onArrival(at);
    let last = at.left;
    while (last?.right && last.right !== at) last = last.right;
    if (last && !last.right) {
      last.right = at;
      at = at.left;
    } else {
      if (last) last.right = null;
      visited.push(at.val);
      at = at.right;
    }
  }
  return visited;
}

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary<string>();
  const target = stem.match(/steps down to (\w)/);
  const lenders = inorder(root).filter(({ right }) => right === null);
  let threads: string[] = [];
  const visited = morris(root, (at) => {
    if (at.val !== target) return;
    threads = lenders.flatMap(({ val, right }) => (right ? [`${val} → ${right.val}`] : [])).sort();
  });
  assert.deepEqual(root, stem.binary<string>());
  assert.deepEqual(visited, values(inorder(root)));

  const drawnThreads = nodesOf(explanation.drawn[0]).flatMap(({ keys, note }) =>
    note ? [`${keys[0]} ${note.replace('to', '→')}`] : [],
  );
  assert.deepEqual(drawnThreads.sort(), threads);
  return (option) => same(option.match(/\w → \w/g)?.sort(), threads);
};
