import { createHash } from 'node:crypto';

import type { Question } from '@/study/question';

/** Every id ever shipped, with a fingerprint of what stored answers rely on. */
export type Ledger = Record<string, string>;

function fingerprint({ options, correctIndex }: Question): string {
  const fixed = JSON.stringify([options, correctIndex]);
  return createHash('sha256').update(fixed).digest('hex').slice(0, 12);
}

/** Adds new ids. Stored answers are option indexes, so a known id must keep its options. */
export function updatedLedger(ledger: Ledger, questions: readonly Question[]): Ledger {
  const updated = { ...ledger };
  for (const question of questions) {
    updated[question.id] ??= fingerprint(question);
    if (updated[question.id] !== fingerprint(question)) {
      throw new Error(`${question.id}: its options or key changed, so it needs a new id`);
    }
  }
  return updated;
}
