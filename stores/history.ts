import type { Exam, ExamAttempt } from '@/study/exam';
import { addDays, type DayKey } from '@/study/localDay';
import { accuracy } from '@/study/mastery';

import { progressStore } from './connection';

export const CHART_DAYS = 30;

export interface DayAccuracy {
  day: DayKey;
  percent: number | null;
}

interface PastAttempts {
  attempts: ExamAttempt[];
  total: number;
}

export async function readDailyAccuracy(today: DayKey): Promise<DayAccuracy[]> {
  const days = Array.from({ length: CHART_DAYS }, (_, index) =>
    addDays(today, index + 1 - CHART_DAYS),
  );
  const tallies = await progressStore().tallyReviews(days[0], today);
  return days.map((day) => {
    const tally = tallies.get(day);
    return { day, percent: tally ? accuracy(tally) : null };
  });
}

export async function readPastAttempts(most: number): Promise<PastAttempts> {
  const store = progressStore();
  return { attempts: await store.listAttempts(most), total: store.countAttempts() };
}

export async function readExam(attempt: ExamAttempt): Promise<Exam> {
  return { attempt, answers: await progressStore().listAnswers(attempt.id) };
}
