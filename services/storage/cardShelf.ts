import type { Card } from '@/study/card';
import { CARD_PHASES } from '@/study/fsrs';

import type { Records } from './records';
import { count, dayKey, fields, instant, oneOf, orNull, real, text, where } from './shape';

const CARD = 'card:';

const cardShape = where(
  fields<Card>({
    questionId: text,
    state: oneOf(CARD_PHASES),
    stability: real,
    difficulty: where(real, (difficulty) => difficulty >= 1 && difficulty <= 10),
    due: instant,
    lastReview: orNull(instant),
    reps: count,
    lapses: count,
    correctCount: count,
    answeredOn: orNull(dayKey),
    introducedOn: orNull(dayKey),
  }),
  ({ state, stability, lastReview, answeredOn }) =>
    state === 'new' || (stability > 0 && lastReview !== null && answeredOn !== null),
);

/** Cards, one to a key and all held in memory. A question without one is new. */
export class CardShelf {
  readonly byId = new Map<string, Card>();

  constructor(private readonly records: Records) {}

  async load(): Promise<void> {
    const names = this.records.namesAfter(CARD).map((id) => CARD + id);
    for (const card of await this.records.getAll(names, cardShape)) {
      this.byId.set(card.questionId, card);
    }
  }

  put(card: Card): void {
    this.byId.set(card.questionId, card);
    this.records.put(CARD + card.questionId, card);
  }

  keepOnly(questionIds: readonly string[]): void {
    for (const id of this.byId.keys()) {
      if (questionIds.includes(id)) continue;
      this.byId.delete(id);
      this.records.remove(CARD + id);
    }
  }
}
