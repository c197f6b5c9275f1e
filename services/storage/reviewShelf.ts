import { MODES, type ReviewLog } from '@/study/answer';
import { type Grade, GRADES } from '@/study/fsrs';
import { type DayKey, monthOf } from '@/study/localDay';
import type { Tally } from '@/study/mastery';

import type { Records } from './records';
import { count, dayKey, fields, listOf, oneOf, real, row, text } from './shape';

const OPEN_PAGE = 'reviews-open';
const CHUNK = 'reviews:';
const PAGE_ROWS = 50;
const CHUNK_ROWS = 200;

type Row = [
  questionId: string,
  grade: Grade,
  correct: number,
  mode: number,
  elapsedDays: number,
  msAfterUtcMidnight: number,
  answerMs: number,
];

/** Consecutive reviews of one local day. */
interface Page {
  day: DayKey;
  firstId: number;
  rows: Row[];
}

interface ChunkName {
  number: number;
  month: string;
}

const pageShape = fields<Page>({
  day: dayKey,
  firstId: count,
  rows: listOf(row<Row>(text, oneOf(GRADES), oneOf([0, 1]), oneOf([0, 1, 2]), real, real, count)),
});
const chunkShape = listOf(pageShape);

const nameOf = ({ number, month }: ChunkName): string => `${CHUNK}${number}:${month}`;

function toRow(log: ReviewLog): Row {
  const { questionId, grade, correct, mode, elapsedDays, reviewedAt, day, answerMs } = log;
  const offsetMs = Date.parse(reviewedAt) - Date.parse(day);
  return [questionId, grade, Number(correct), MODES.indexOf(mode), elapsedDays, offsetMs, answerMs];
}

function toLogs({ day, firstId, rows }: Page): ReviewLog[] {
  return rows.map(([questionId, grade, correct, mode, elapsedDays, offsetMs, answerMs], index) => ({
    id: firstId + index,
    questionId,
    grade,
    correct: correct === 1,
    mode: MODES[mode],
    elapsedDays,
    reviewedAt: new Date(Date.parse(day) + offsetMs).toISOString(),
    answerMs,
    day,
  }));
}

/**
 * Review logs. An answer rewrites only the small open page. Finished pages are gathered into
 * chunks, because iOS rewrites all small values together on every write.
 */
export class ReviewShelf {
  private openPage: Page | null = null;
  private lastChunk: (ChunkName & { pages: Page[] }) | null = null;

  constructor(private readonly records: Records) {}

  async load(): Promise<void> {
    this.openPage = await this.records.get(OPEN_PAGE, pageShape);
    for (const name of this.chunkNames().reverse()) {
      const pages = await this.records.get(nameOf(name), chunkShape);
      this.lastChunk = pages && { ...name, pages };
      if (pages) return;
    }
  }

  /** Ids count from 1, so this is also the latest id. */
  count(): number {
    const page = this.lastPage();
    return page ? page.firstId + page.rows.length - 1 : 0;
  }

  /** Adds the next log, or replaces the latest when its grade changes. */
  append(log: ReviewLog): void {
    const lastPage = this.lastPage();
    if (lastPage && log.id === this.count()) {
      lastPage.rows[lastPage.rows.length - 1] = toRow(log);
    } else if (log.id === this.count() + 1) {
      this.turnPage(log.day);
      this.openPage ??= { day: log.day, firstId: log.id, rows: [] };
      this.openPage.rows.push(toRow(log));
    } else {
      throw new Error(`Review ${log.id} is neither the latest nor the next`);
    }
    if (this.openPage) this.records.put(OPEN_PAGE, this.openPage);
    else if (this.lastChunk) this.records.put(nameOf(this.lastChunk), this.lastChunk.pages);
  }

  /** Files the open page if it is full or belongs to another day. */
  turnPage(day: DayKey): void {
    const { openPage, lastChunk } = this;
    if (!openPage || (openPage.day === day && openPage.rows.length < PAGE_ROWS)) return;
    const month = monthOf(openPage.day);
    const hasRoom =
      lastChunk?.month === month && lastChunk.pages.flatMap(({ rows }) => rows).length < CHUNK_ROWS;
    this.lastChunk = hasRoom
      ? lastChunk
      : { number: (lastChunk?.number ?? 0) + 1, month, pages: [] };
    this.lastChunk.pages.push(openPage);
    this.openPage = null;
    this.records.put(nameOf(this.lastChunk), this.lastChunk.pages);
    this.records.remove(OPEN_PAGE);
  }

  async list(first: DayKey, last: DayKey): Promise<ReviewLog[]> {
    return (await this.pagesBetween(first, last)).flatMap(toLogs);
  }

  async tallies(first: DayKey, last: DayKey): Promise<Map<DayKey, Tally>> {
    const tallies = new Map<DayKey, Tally>();
    for (const { day, rows } of await this.pagesBetween(first, last)) {
      const { answered = 0, correct = 0 } = tallies.get(day) ?? {};
      tallies.set(day, {
        answered: answered + rows.length,
        correct: rows.reduce((total, [, , isCorrect]) => total + isCorrect, correct),
      });
    }
    return tallies;
  }

  private lastPage(): Page | undefined {
    return this.openPage ?? this.lastChunk?.pages.at(-1);
  }

  private chunkNames(): ChunkName[] {
    return this.records
      .namesAfter(CHUNK)
      .map((name) => ({ number: parseInt(name, 10), month: name.slice(-7) }))
      .sort((a, b) => a.number - b.number);
  }

  private async pagesBetween(first: DayKey, last: DayKey): Promise<Page[]> {
    const open = this.openPage ? [this.openPage] : [];
    const names = this.chunkNames()
      .filter(({ month }) => month >= monthOf(first) && month <= monthOf(last))
      .map(nameOf);
    const filed = await this.records.getAll(names, chunkShape);
    return [...filed.flat(), ...open].filter(({ day }) => day >= first && day <= last);
  }
}
