import { create } from 'zustand';

import { catalog } from '@/services/catalog';
import { activeMs } from '@/services/clock';
import { type Answer, type Choice, defaultGrade, type Mode } from '@/study/answer';
import { newCard } from '@/study/card';
import { type DailyChallenge, withChoice } from '@/study/challenge';
import { idsOf } from '@/study/deck';
import type { Grade } from '@/study/fsrs';
import { entryOf } from '@/study/question';

import { keepChallenge } from './challenge';
import { progressStore } from './connection';
import { recordAnswer } from './progress';
import { catchUp } from './time';

export interface Session {
  mode: Mode;
  title: string;
  /** Fixed at the start. */
  questionIds: string[];
  position: number;
  chosenIndex: number | null;
  /** The current question's answer, from Check until Next. */
  answer: Answer | null;
  choices: Choice[];
  /** Stays the one that was started, even if the day rolls over. */
  challenge: DailyChallenge | null;
  shuffleSeed: string;
  startedMs: number;
  shownMs: number;
}

export const useSession = create<{ session: Session | null }>(() => ({ session: null }));

function update(session: Session, change: Partial<Session>): void {
  useSession.setState({ session: { ...session, ...change } });
}

/** False if there is nothing to ask. */
export function startSession(
  mode: Mode,
  title: string,
  questionIds: readonly string[],
  challenge: DailyChallenge | null = null,
): boolean {
  if (questionIds.length === 0) return false;
  const choices = challenge?.choices ?? [];
  useSession.setState({
    session: {
      mode,
      title,
      questionIds: [...idsOf(choices), ...questionIds],
      position: choices.length,
      chosenIndex: null,
      answer: null,
      choices,
      challenge,
      shuffleSeed: String(Math.random()),
      startedMs: activeMs(),
      shownMs: activeMs(),
    },
  });
  return true;
}

export function chooseOption(chosenIndex: number): void {
  const { session } = useSession.getState();
  if (session && !session.answer) update(session, { chosenIndex });
}

/** Stores the answer with its default grade. Null if there was nothing to check. */
export function checkAnswer(): Answer | null {
  const { session } = useSession.getState();
  if (!session || session.answer || session.chosenIndex === null) return null;
  const now = catchUp();
  const store = progressStore();
  const questionId = session.questionIds[session.position];
  const correct = entryOf(catalog, questionId)?.correctIndex === session.chosenIndex;
  const choice: Choice = { questionId, chosenIndex: session.chosenIndex, correct };
  const answer: Answer = {
    logId: store.countReviews() + 1,
    cardBefore: store.getCard(questionId) ?? newCard(questionId),
    correct,
    grade: defaultGrade(correct),
    mode: session.mode,
    atMs: now.ms,
    day: now.day.key,
    answerMs: activeMs() - session.shownMs,
    targetRetention: store.getSettings().targetRetention,
  };
  const challenge = session.challenge && withChoice(session.challenge, choice, catalog);
  if (challenge) keepChallenge(challenge);
  recordAnswer(answer);
  update(session, { answer, challenge, choices: [...session.choices, choice] });
  return answer;
}

export function regrade(grade: Grade): void {
  const { session } = useSession.getState();
  if (session?.mode !== 'review' || !session.answer?.correct) return;
  const answer = { ...session.answer, grade };
  recordAnswer(answer);
  update(session, { answer });
}

/** Past the last question, the session is finished. */
export function nextQuestion(): void {
  const { session } = useSession.getState();
  if (!session?.answer) return;
  const position = session.position + 1;
  update(session, { position, chosenIndex: null, answer: null, shownMs: activeMs() });
}

export function isFinished({ position, questionIds }: Session): boolean {
  return position === questionIds.length;
}

export function endSession(): void {
  useSession.setState({ session: null });
}
