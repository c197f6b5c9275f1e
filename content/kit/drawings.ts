import assert from 'node:assert/strict';

import { type DiagramNode, nodesOf } from '@/study/diagram/parse';

import type { Passage } from './passage';
import { numbersIn } from './text';
import { preorder, toBinary, type TreeNode } from './trees';

type NoteOf<Value> = (each: TreeNode<Value>) => string | number;

/** Parents come before their children, here and in the lists below. */
export function highlightedNodes(drawn: DiagramNode): DiagramNode[] {
  return nodesOf(drawn).filter(({ highlighted }) => highlighted);
}

export function highlightedLabels(drawn: DiagramNode): string[] {
  return highlightedNodes(drawn).flatMap(({ keys }) => keys);
}

export function highlightedKeys(drawn: DiagramNode): number[] {
  return highlightedLabels(drawn).flatMap(numbersIn);
}

export function labelsIn(drawn: DiagramNode): string[] {
  return nodesOf(drawn).flatMap(({ keys }) => keys);
}

export function notesIn(drawn: DiagramNode): (string | null)[] {
  return nodesOf(drawn).map(({ note }) => note);
}

/** Each node's note as a number, or its label where it has no note, as on a leaf. */
export function notedValues(drawn: DiagramNode): number[] {
  return nodesOf(drawn).map(({ keys, note }) => Number(note ?? keys[0]));
}

/** The labels of the first drawn tree, in the order of the turns noted under them. */
export function turnsDrawn({ drawn }: Passage): string[] {
  const turnOf = ({ note }: DiagramNode): number => numbersIn(note ?? '')[0];
  return nodesOf(drawn[0])
    .sort((first, second) => turnOf(first) - turnOf(second))
    .map(({ keys }) => keys[0]);
}

/** Asserts that `drawn` shows `root`, and that each note on it is the computed one. */
export function assertNotes<Value>(
  drawn: DiagramNode,
  root: TreeNode<Value>,
  noteOf: NoteOf<Value>,
): void {
  assert.deepEqual(toBinary(drawn), root);
  const nodes = preorder(root);
  const notes = notesIn(drawn);
  assert(
    notes.some((note) => note !== null),
    'the drawing has no notes to check',
  );
  notes.forEach((note, index) => {
    if (note !== null) assert.equal(note.replace(/−/g, '-'), String(noteOf(nodes[index])));
  });
}

/** As `assertNotes`, where no node may go without a note. */
export function assertEveryNote<Value>(
  drawn: DiagramNode,
  root: TreeNode<Value>,
  noteOf: NoteOf<Value>,
): void {
  assert(!notesIn(drawn).includes(null), 'a node has no note');
  assertNotes(drawn, root, noteOf);
}
