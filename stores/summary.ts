import { activeMs } from '@/services/clock';
import type { Choice } from '@/study/answer';
import type { DailyChallenge } from '@/study/challenge';
import type { MarkedAnswer } from '@/study/examResult';

import type { Session } from './session';
import { CHALLENGE_TITLE } from './starters';

export interface Summary {
  title: string;
  answers: MarkedAnswer[];
  /** Null in the recap of a challenge that was finished earlier. */
  timeTakenMs: number | null;
}

function marked(choices: readonly Choice[], seed: string): MarkedAnswer[] {
  return choices.map((choice) => ({ ...choice, shuffleSeed: seed }));
}

export function summaryOf({ title, choices, shuffleSeed, startedMs }: Session): Summary {
  return { title, answers: marked(choices, shuffleSeed), timeTakenMs: activeMs() - startedMs };
}

export function recapOf({ choices, date }: DailyChallenge): Summary {
  return { title: CHALLENGE_TITLE, answers: marked(choices, date), timeTakenMs: null };
}
