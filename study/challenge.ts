import { type Choice, countCorrect } from './answer';
import { type Card, isDue, isSeen, strength } from './card';
import { type Deck, idsOf } from './deck';
import type { DayKey, LocalDay } from './localDay';
import { type Catalog, entryOf } from './question';
import { seededRandom, shuffled } from './random';

const CHALLENGE_LENGTH = 5;
const WEAK_BELOW = 0.8;

export interface DailyChallenge {
  date: DayKey;
  questionIds: string[];
  completed: boolean;
  correctCount: number;
  choices: Choice[];
}

/** Judged as of the day's start, so the hour at which the app is first opened plays no part. */
export function pickChallenge(deck: Deck, day: LocalDay): DailyChallenge {
  const needsWork = (card: Card): boolean =>
    isSeen(card) &&
    (isDue(card, { ms: day.startMs, day }) || strength(card, day.startMs) < WEAK_BELOW);
  const drawn = shuffled(deck, seededRandom(day.key));
  const byFavour = new Set([
    ...drawn.filter(needsWork),
    ...drawn.filter((c) => !isSeen(c)),
    ...drawn,
  ]);
  const questionIds = idsOf([...byFavour].slice(0, CHALLENGE_LENGTH));
  return { date: day.key, questionIds, completed: false, correctCount: 0, choices: [] };
}

/** Questions that have left the bank are skipped. */
export function remainingIds({ questionIds, choices }: DailyChallenge, catalog: Catalog): string[] {
  const answered = idsOf(choices);
  return questionIds.filter((id) => !answered.includes(id) && entryOf(catalog, id));
}

export function completeIfAnswered(challenge: DailyChallenge, catalog: Catalog): DailyChallenge {
  const isOpen = remainingIds(challenge, catalog).length > 0;
  return challenge.completed || isOpen ? challenge : { ...challenge, completed: true };
}

export function withChoice(
  challenge: DailyChallenge,
  choice: Choice,
  catalog: Catalog,
): DailyChallenge {
  const choices = [...challenge.choices, choice];
  return completeIfAnswered(
    { ...challenge, choices, correctCount: countCorrect(choices) },
    catalog,
  );
}
