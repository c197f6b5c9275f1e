import { readFileSync } from 'node:fs';

import questions from '@/assets/questions.json';
import { catalog } from '@/services/catalog';
import { TOPICS } from '@/study/question';
import { idsIn } from '@/testing/samples';

import { buildBank, catalogOf, inTeachingOrder } from './build/bank';
import { bankFigures } from './build/figures';
import { updatedLedger } from './build/ledger';
import { listSources, loadProof, parseQuestion, readSource } from './build/source';
import { verify } from './build/verify';
import { checkKey, provedIndexes } from './kit';

const CELL_SIZES = {
  basics: 5,
  traversal: 6,
  recursion: 6,
  bst: 6,
  balancing: 6,
  heaps: 4,
  tries: 3,
  indexes: 4,
};
const sources = listSources();

test('the generated files are not stale: run `npm run bank` if this fails', () => {
  for (const [file, text] of buildBank()) expect(readFileSync(file, 'utf8')).toBe(text);
});

test('the bank has exactly the fields of a Question, in a grid of 4 topics by 8 subtopics', () => {
  expect(new Set(questions.map((question) => Object.keys(question).join()))).toEqual(
    new Set(['id,topic,subtopic,stem,options,correctIndex,explanation,difficulty']),
  );
  for (const topic of TOPICS) {
    expect(Object.keys(CELL_SIZES).map((subtopic) => idsIn(topic, subtopic).length)).toEqual(
      Object.values(CELL_SIZES),
    );
  }
});

test('the bank is varied, and guessing by length does not pay', () => {
  const figures = bankFigures(questions);
  expect(figures.withDiagram).toBeGreaterThanOrEqual(96);
  expect(figures.withCodeInStem).toBeGreaterThanOrEqual(56);
  expect(Math.min(figures.easy, figures.medium, figures.hard)).toBeGreaterThanOrEqual(30);
  expect(Math.max(figures.keyLongest, figures.keyShortest)).toBeLessThanOrEqual(48);
  expect(sources.filter(loadProof).length).toBeGreaterThanOrEqual(120);
});

test('each proof fails when its key is moved to any other option', () => {
  for (const source of sources.filter(loadProof)) {
    const question = parseQuestion(readSource(source), source.topic, source.subtopic);
    const moves = [...question.options.keys()].filter((index) => index !== question.correctIndex);
    for (const moved of moves.map((correctIndex) => ({ ...question, correctIndex }))) {
      expect(() => checkKey(moved, provedIndexes(moved, loadProof(source)))).toThrow(
        'but the proof gives',
      );
    }
  }
});

test.each([
  ['a broken diagram', 'C(_, F))', 'C(_, F)', 'expected ")"'],
  ['a tree that no longer matches its key', 'G(_, H)', 'G', 'the proof gives []'],
  ['an edge behind a node', 'G(_, H)', 'G[1, 2, 3, 4, 5, 6, 7, 8]', 'passes behind another node'],
  ['no key', '[x]', '[ ]', '0 options are marked'],
  ['two keys', '[ ]', '[x]', '2 options are marked'],
  ['a bad difficulty', 'difficulty: 1', 'difficulty: 4', 'difficulty is 4'],
  ['unclosed bold', '**up**', '**up', 'never closed'],
  ['unclosed code', 'Counting edges', 'Counting `edges', 'raw Markdown'],
  [
    'wide code',
    '## Options',
    `\`\`\`js\n${'x'.repeat(41)}\n\`\`\`\n\n## Options`,
    'over 40 columns',
  ],
  ['no explanation', '## Explanation', '', 'expected a header'],
])('%s fails the build with the id and the cause', (_, before, after, cause) => {
  const source = sources.find(({ file }) => file.endsWith('depth-and-height.md'));
  const build = () => verify(source, readSource(source).replace(before, after));
  expect(build).toThrow(/^fun-basics-2 /);
  expect(build).toThrow(cause);
});

test('changed options need a new id, and a changed set of ids raises the content version', () => {
  const [first, ...rest] = questions;
  const ledger = updatedLedger({}, [first]);
  expect(() =>
    updatedLedger(ledger, [{ ...first, options: [...first.options].reverse() }]),
  ).toThrow('needs a new id');
  expect(updatedLedger(ledger, [{ ...first, stem: 'Reworded' }])).toEqual(ledger);
  expect(catalogOf(rest, catalog).contentVersion).toBe(catalog.contentVersion + 1);
  expect(() => inTeachingOrder([first], [])).toThrow(
    `${first.id}: in 1 question files and 0 lines`,
  );
});
