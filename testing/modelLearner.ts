import { newCardState, schedule } from '@/study/fsrs';

import { idsIn, wallClockDay } from './samples';

const dayBefore = (day) => new Date(Date.parse(day) - 1).toISOString().slice(0, 10);

/** The rules at their plainest: everything is worked out from a list of what happened. */
export class Model {
  settings = { newPerDay: 10, targetRetention: 0.9, dayStartHour: 4 };
  wallDay = wallClockDay('Europe/London');

  constructor() {
    this.reset();
  }

  reset() {
    this.logs = [];
    this.cards = new Map();
    this.challengeAnswers = new Map();
    this.running = null;
    this.exams = [];
  }

  dayAt(ms = Date.now()) {
    return this.wallDay(ms, this.settings.dayStartHour);
  }

  answer(questionId, mode, correct, grade, challengeDay) {
    const before = this.cards.get(questionId) ?? newCardState(questionId);
    this.cards.set(questionId, schedule(before, grade, new Date(), this.settings.targetRetention));
    this.logs.push({
      questionId,
      mode,
      correct,
      grade,
      day: this.dayAt(),
      reviewedAt: new Date().toISOString(),
    });
    if (challengeDay) this.challengeAnswers.set(challengeDay, this.answeredIn(challengeDay) + 1);
  }

  answeredIn(challengeDay) {
    return this.challengeAnswers.get(challengeDay) ?? 0;
  }

  dueIds() {
    const today = this.dayAt();
    const answeredOn = new Map(this.logs.map(({ questionId, day }) => [questionId, day]));
    return [...this.cards.values()]
      .filter(({ questionId, state, due }) =>
        state === 'review'
          ? this.dayAt(Date.parse(due)) <= today && answeredOn.get(questionId) < today
          : Date.parse(due) <= Date.now(),
      )
      .map(({ questionId }) => questionId);
  }

  newIds() {
    const today = this.dayAt();
    const firsts = new Map([...this.logs].reverse().map((log) => [log.questionId, log]));
    const used = [...firsts.values()].filter(
      ({ mode, day }) => mode === 'review' && day === today,
    ).length;
    return idsIn()
      .filter((id) => !firsts.has(id))
      .slice(0, Math.max(0, this.settings.newPerDay - used));
  }

  streak() {
    const completed = [...this.challengeAnswers.keys()]
      .filter((day) => this.answeredIn(day) === 5)
      .sort();
    let day = completed.at(-1);
    if (!day || day < dayBefore(this.dayAt())) return 0;
    let length = 0;
    for (; completed.includes(day); day = dayBefore(day)) length += 1;
    return length;
  }

  endExam(status) {
    this.exams.unshift({
      status,
      score: [...this.running.verdicts.values()].filter(Boolean).length,
    });
    this.running = null;
  }

  passTime(ms) {
    if (!this.running) return;
    this.running.leftMs -= Math.max(0, ms);
    if (this.running.leftMs <= 0) this.endExam('expired');
  }
}
