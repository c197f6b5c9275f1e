import assert from 'node:assert/strict';

import { assertNotes, callsOf, find, type Proof, type Tree, wordsAre } from '@/content/kit';

type Lettered = Tree<string>;

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary<string>();
  const p = find(root, stem.match(/p as node (\w)/));
  const q = find(root, stem.match(/q as node (\w)/));
  const calls = callsOf<[Lettered, Lettered, Lettered], Lettered>(stem, 'lca', [root, p, q]);
  const returnedBy = (label: string): string => {
    const call = calls.find(({ args }) => args[0]?.val === label);
    assert.ok(call, `there is no call on ${label}`);
    return call.result?.val ?? 'null';
  };

  assertNotes(explanation.drawn[0], root, ({ val }) => returnedBy(val));
  const asked = stem.match(/calls on (.+) return/).split(/, | and /);
  return wordsAre(...asked.map(returnedBy));
};
