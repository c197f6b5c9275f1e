import { expect, type Page } from '@playwright/test';

import questions from '../assets/questions.json';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;
export const MORNING = Date.parse('2027-03-10T09:00:00Z');

const questionOf = (id) => questions.find((question) => question.id === id);

/** Uses the app through its screens, as a learner does. */
export class Learner {
  page: Page;
  url: string;

  constructor(page, url) {
    this.page = page;
    this.url = url;
  }

  async open() {
    await this.page.goto(this.url);
    await expect(this.id('due-count')).toBeVisible();
  }

  id(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(words) {
    return this.page.getByText(words).filter({ visible: true });
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  tap(name) {
    return this.button(name).click();
  }

  tab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  confirm() {
    return this.id('dialog-confirm').click();
  }

  pick(field, label) {
    return this.page.getByRole('combobox', { name: field }).selectOption({ label });
  }

  grade(name) {
    return this.page.getByRole('radio', { name: new RegExp(`^${name}, back in`) });
  }

  async question() {
    const testId = await this.id(/^question-/).getAttribute('data-testid');
    return questionOf(testId.replace('question-', ''));
  }

  optionOrder() {
    return this.id(/^option-/).evaluateAll((options) =>
      options.map((option) => option.dataset.testid),
    );
  }

  async choose(isRight) {
    const question = await this.question();
    await this.id(
      `option-${(question.correctIndex + (isRight ? 0 : 1)) % question.options.length}`,
    ).click();
    return question;
  }

  async check(isRight) {
    const question = await this.choose(isRight);
    await this.tap('Check');
    await expect(this.id('explanation')).toBeVisible();
    return question;
  }

  /** Answers a question for each verdict given, and returns their ids. */
  async answer(verdicts) {
    const ids = [];
    for (const isRight of verdicts) {
      ids.push((await this.check(isRight)).id);
      await this.tap('Next');
    }
    return ids;
  }

  /** Chooses in an exam for each verdict given, moving on between them. */
  async fillIn(verdicts) {
    const ids = [];
    for (const isRight of verdicts) {
      if (ids.length > 0) await this.tap('Next');
      ids.push((await this.choose(isRight)).id);
    }
    return ids;
  }

  async startExam() {
    await this.tab('Exams');
    await this.tap('Start exam');
    await expect(this.id('exam-timer')).toBeVisible();
  }

  async submit() {
    await this.tap('Submit');
    await this.confirm();
    await expect(this.id('exam-score')).toBeVisible();
  }

  async leave(what = 'session') {
    await this.tap(`Leave ${what}`);
    await this.confirm();
  }

  /** Stored records whose names start with `prefix`. */
  stored(prefix) {
    return this.page.evaluate(
      (start) =>
        Object.keys(localStorage)
          .filter((key) => key.startsWith(start))
          .sort()
          .map((key) => JSON.parse(localStorage[key])),
      `trees:${prefix}`,
    );
  }

  /** Stores a submitted attempt for each list of ids, and restarts. */
  async seedAttempts(papers) {
    const startedAt = new Date(MORNING - DAY).toISOString();
    const common = {
      startedAt,
      submittedAt: startedAt,
      topics: [],
      timeLimitSec: 90,
      status: 'submitted',
      score: 0,
      usedMs: 0,
      setBackMs: 0,
    };
    await this.page.evaluate(
      (attempts) =>
        attempts.forEach((attempt) =>
          localStorage.setItem(`trees:attempt:${attempt.id}`, JSON.stringify(attempt)),
        ),
      papers.map((questionIds, index) => ({ ...common, id: index + 1, questionIds })),
    );
    await this.open();
  }

  openAttempt(id) {
    return this.id(`attempt-${id}`).getByRole('button').first().click();
  }

  setVisibility(state) {
    return this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
}

export const times = (count, value) => Array(count).fill(value);
