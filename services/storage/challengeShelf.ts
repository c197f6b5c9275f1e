import type { Choice } from '@/study/answer';
import type { DailyChallenge } from '@/study/challenge';
import type { DayKey } from '@/study/localDay';
import { type DayRuns, withDay } from '@/study/streak';

import type { Records } from './records';
import { count, dayKey, fields, flag, listOf, row, text } from './shape';

const CHALLENGE = 'challenge:';
const COMPLETED = 'completed-days';

type ChoiceRow = [questionId: string, chosenIndex: number, correct: boolean];
type Stored = Omit<DailyChallenge, 'choices'> & { choices: ChoiceRow[] };

const runsShape = listOf(row<[DayKey, DayKey]>(dayKey, dayKey));
const challengeShape = fields<Stored>({
  date: dayKey,
  questionIds: listOf(text),
  completed: flag,
  correctCount: count,
  choices: listOf(row<ChoiceRow>(text, count, flag)),
});

const toRow = ({ questionId, chosenIndex, correct }: Choice): ChoiceRow => [
  questionId,
  chosenIndex,
  correct,
];
const toChoice = ([questionId, chosenIndex, correct]: ChoiceRow): Choice => ({
  questionId,
  chosenIndex,
  correct,
});

/** Daily challenges, one to a key, with an index of completed days for the streak. */
export class ChallengeShelf {
  completedDays: DayRuns = [];

  constructor(private readonly records: Records) {}

  async load(): Promise<void> {
    this.completedDays =
      (await this.records.get(COMPLETED, runsShape)) ?? (await this.rebuildIndex());
  }

  has(date: DayKey): boolean {
    return this.records.has(CHALLENGE + date);
  }

  async get(date: DayKey): Promise<DailyChallenge | null> {
    const stored = await this.records.get(CHALLENGE + date, challengeShape);
    return stored && { ...stored, choices: stored.choices.map(toChoice) };
  }

  put(challenge: DailyChallenge): void {
    this.records.put(CHALLENGE + challenge.date, {
      ...challenge,
      choices: challenge.choices.map(toRow),
    });
    if (!challenge.completed) return;
    this.completedDays = withDay(this.completedDays, challenge.date);
    this.records.put(COMPLETED, this.completedDays);
  }

  private async rebuildIndex(): Promise<DayRuns> {
    const names = this.records.namesAfter(CHALLENGE).map((date) => CHALLENGE + date);
    const runs = (await this.records.getAll(names, challengeShape))
      .filter(({ completed }) => completed)
      .reduce<DayRuns>((earlier, { date }) => withDay(earlier, date), []);
    this.records.put(COMPLETED, runs);
    return runs;
  }
}
