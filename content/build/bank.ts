import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type Catalog, idsOfEntries, type Question } from '@/study/question';

import { type Ledger, updatedLedger } from './ledger';
import { CONTENT_FOLDER, listSources } from './source';
import { verify } from './verify';

const QUESTIONS_FILE = path.join(CONTENT_FOLDER, '../assets/questions.json');
const CATALOG_FILE = path.join(CONTENT_FOLDER, '../assets/catalog.json');
const LEDGER_FILE = path.join(CONTENT_FOLDER, 'ledger.json');
const ORDER_FILE = path.join(CONTENT_FOLDER, 'order.txt');

function readJson<Value>(file: string): Value {
  return JSON.parse(readFileSync(file, 'utf8')) as Value;
}

export function inTeachingOrder(
  questions: readonly Question[],
  order: readonly string[],
): Question[] {
  for (const id of new Set([...questions.map((question) => question.id), ...order])) {
    const files = questions.filter((question) => question.id === id).length;
    const lines = order.filter((listed) => listed === id).length;
    if (files !== 1 || lines !== 1) {
      throw new Error(
        `${id}: in ${files} question files and ${lines} lines of order.txt, not 1 of each`,
      );
    }
  }
  return [...questions].sort((a, b) => order.indexOf(a.id) - order.indexOf(b.id));
}

/** The content version rises whenever an id comes or goes. */
export function catalogOf(questions: readonly Question[], previous: Catalog): Catalog {
  const entries = questions.map(({ id, topic, subtopic, correctIndex }) => ({
    id,
    topic,
    subtopic,
    correctIndex,
  }));
  const sameIds =
    String(idsOfEntries(entries).sort()) === String(idsOfEntries(previous.entries).sort());
  return { contentVersion: previous.contentVersion + (sameIds ? 0 : 1), entries };
}

/** Each generated file with the text that it should have. */
export function buildBank(): [file: string, text: string][] {
  const order = readFileSync(ORDER_FILE, 'utf8').trim().split(/\s+/);
  const questions = inTeachingOrder(
    listSources().map((source) => verify(source)),
    order,
  );
  const outputs: [string, unknown][] = [
    [QUESTIONS_FILE, questions],
    [CATALOG_FILE, catalogOf(questions, readJson<Catalog>(CATALOG_FILE))],
    [LEDGER_FILE, updatedLedger(readJson<Ledger>(LEDGER_FILE), questions)],
  ];
  return outputs.map(([file, value]) => [file, `${JSON.stringify(value, null, 2)}\n`]);
}
