import { answerSheet, type Exam, type ExamAttempt, isRight } from './exam';
import { type Catalog, entryOf, type Topic, TOPICS } from './question';
import { percent } from './units';

/** A question as it was answered, to be looked at again. */
export interface MarkedAnswer {
  questionId: string;
  chosenIndex: number | null;
  correct: boolean;
  flagged?: boolean;
  /** Seeds the option order that the learner saw. */
  shuffleSeed: string;
}

export interface TopicScore {
  topic: Topic;
  right: number;
  asked: number;
}

export function markExam(exam: Exam, catalog: Catalog): MarkedAnswer[] {
  return answerSheet(exam).map((answer) => ({
    questionId: answer.questionId,
    chosenIndex: answer.chosenIndex,
    flagged: answer.flagged,
    correct: isRight(answer, catalog),
    shuffleSeed: exam.attempt.startedAt,
  }));
}

export function topicScores(answers: readonly MarkedAnswer[], catalog: Catalog): TopicScore[] {
  return TOPICS.map((topic) => {
    const asked = answers.filter(({ questionId }) => entryOf(catalog, questionId)?.topic === topic);
    return { topic, asked: asked.length, right: asked.filter(({ correct }) => correct).length };
  }).filter(({ asked }) => asked > 0);
}

export function missedIds(answers: readonly MarkedAnswer[], catalog: Catalog): string[] {
  return answers.flatMap(({ questionId, correct }) =>
    !correct && entryOf(catalog, questionId) ? [questionId] : [],
  );
}

export function scorePercent({ score, questionIds }: ExamAttempt): number {
  return percent(score ?? 0, questionIds.length);
}
