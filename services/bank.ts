import bundled from '@/assets/questions.json';
import type { Question } from '@/study/question';

const questions = new Map((bundled as Question[]).map((question) => [question.id, question]));

/** Undefined for a question that a content update has removed. */
export function questionById(id: string): Question | undefined {
  return questions.get(id);
}
