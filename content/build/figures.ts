import { readPassage } from '@/content/kit';
import { parseInline, plainText } from '@/study/markdown';
import type { Question } from '@/study/question';

/** Whether the key alone is the longest (`sign` 1) or the shortest (−1) option. */
function keyStandsOut({ options, correctIndex }: Question, sign: 1 | -1): boolean {
  const lengths = options.map((option) => sign * plainText(parseInline(option)).length);
  return lengths.every((length, index) => index === correctIndex || length < lengths[correctIndex]);
}

export function bankFigures(questions: readonly Question[]): Record<string, number> {
  const count = (test: (question: Question) => boolean): number => questions.filter(test).length;
  return {
    questions: questions.length,
    withDiagram: count((q) => readPassage(`${q.stem}\n\n${q.explanation}`).drawn.length > 0),
    withCodeInStem: count((q) => readPassage(q.stem).code.length > 0),
    keyLongest: count((q) => keyStandsOut(q, 1)),
    keyShortest: count((q) => keyStandsOut(q, -1)),
    easy: count((q) => q.difficulty === 1),
    medium: count((q) => q.difficulty === 2),
    hard: count((q) => q.difficulty === 3),
  };
}
