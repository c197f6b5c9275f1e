import path from 'node:path';

import { checkKey, provedIndexes } from '@/content/kit';
import type { Question } from '@/study/question';

import { CONTENT_FOLDER, loadProof, parseQuestion, readSource, type Source } from './source';
import { checkStandard } from './standard';

/** Reads, checks and proves one question. A failure names the question and the cause. */
export function verify(source: Source, text: string = readSource(source)): Question {
  try {
    const question = parseQuestion(text, source.topic, source.subtopic);
    checkStandard(question);
    const proof = loadProof(source);
    if (proof) checkKey(question, provedIndexes(question, proof));
    return question;
  } catch (cause) {
    const id = /^id: (.+)$/m.exec(text)?.[1] ?? 'no id';
    const file = path.relative(CONTENT_FOLDER, source.file);
    throw new Error(`${id} (${file}): ${(cause as Error).message}`, { cause });
  }
}
