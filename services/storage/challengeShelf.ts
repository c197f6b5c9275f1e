import type { Choice } from '@/study/answer';
import type { DailyChallenge } from '@/study/challenge';
import { type DayKey, monthOf } from '@/study/localDay';
import { type DayRuns, withDay } from '@/study/streak';

import type { Records } from './records';
import { count, dayKey, fields, flag, listOf, row, text } from './shape';

const CHALLENGE = 'challenge:';
const MONTH = 'challenges:';
const COMPLETED = 'completed-days';
const RECENT_DAYS = 7;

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
const monthShape = listOf(challengeShape);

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

/**
 * Daily challenges, with an index of completed days for the streak. Recent ones have a key each.
 * Past months are gathered, because iOS rewrites all small values together on every write.
 */
export class ChallengeShelf {
  completedDays: DayRuns = [];

  constructor(private readonly records: Records) {}

  async load(): Promise<void> {
    await this.filePastMonths();
    this.completedDays =
      (await this.records.get(COMPLETED, runsShape)) ?? (await this.rebuildIndex());
  }

  mayHave(date: DayKey): boolean {
    return this.records.has(CHALLENGE + date) || this.records.has(MONTH + monthOf(date));
  }

  async get(date: DayKey): Promise<DailyChallenge | null> {
    const stored =
      (await this.records.get(CHALLENGE + date, challengeShape)) ??
      (await this.readMonth(monthOf(date))).find((filed) => filed.date === date);
    return stored ? { ...stored, choices: stored.choices.map(toChoice) } : null;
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

  private async readMonth(month: string): Promise<Stored[]> {
    return (await this.records.get(MONTH + month, monthShape)) ?? [];
  }

  private readDays(dates: readonly DayKey[]): Promise<Stored[]> {
    return this.records.getAll(
      dates.map((date) => CHALLENGE + date),
      challengeShape,
    );
  }

  /** Only while loading, when no answer can come between its reads and its changes. */
  private async filePastMonths(): Promise<void> {
    const dates = this.records.namesAfter(CHALLENGE).sort();
    const firstRecentMonth = monthOf(dates.at(-RECENT_DAYS) ?? '');
    for (const month of new Set(dates.map(monthOf))) {
      if (month >= firstRecentMonth) return;
      const days = await this.readDays(dates.filter((date) => monthOf(date) === month));
      const filed = (await this.readMonth(month)).filter(
        ({ date }) => !this.records.has(CHALLENGE + date),
      );
      this.records.put(MONTH + month, [...filed, ...days]);
      for (const { date } of days) this.records.remove(CHALLENGE + date);
    }
  }

  private async rebuildIndex(): Promise<DayRuns> {
    const months = await Promise.all(
      this.records.namesAfter(MONTH).map((month) => this.readMonth(month)),
    );
    const days = await this.readDays(this.records.namesAfter(CHALLENGE));
    const runs = [...months.flat(), ...days]
      .filter(({ completed }) => completed)
      .reduce<DayRuns>((earlier, { date }) => withDay(earlier, date), []);
    this.records.put(COMPLETED, runs);
    return runs;
  }
}
