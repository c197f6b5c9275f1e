import { markForeground } from '@/services/clock';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/study/units';
import {
  allLogs,
  answer,
  boot,
  check,
  moveClock,
  progress,
  reboot,
  resetDevice,
  session,
  settle,
  today,
  travelTo,
} from '@/testing/device';
import { idsIn } from '@/testing/samples';

import { checkAnswer, nextQuestion, regrade } from './session';
import { changeSettings } from './settings';
import { openChallenge, startPractice, startReview } from './starters';
import { summaryOf } from './summary';

const ids = idsIn();
let storage;
beforeEach(async () => {
  resetDevice();
  storage = await boot();
});

describe('a review', () => {
  test('is the due cards, weakest first, then new ones in the bank’s order', async () => {
    startReview();
    answer(true, false);
    await moveClock(2 * DAY_MS);
    startReview();
    expect(session().questionIds).toEqual([ids[1], ids[0], ...ids.slice(2, 12)]);
  });

  test('stores an answer at Check, and another grade replaces it', async () => {
    startReview();
    check(true);
    [2, 1, 4].forEach(regrade);
    await settle();
    await reboot(storage);
    expect(await allLogs()).toMatchObject([{ id: 1, grade: 4, correct: true, mode: 'review' }]);
    expect(progress().deck[0]).toMatchObject({
      reps: 1,
      lapses: 0,
      stability: 5.8,
      correctCount: 1,
    });
  });

  test('takes a new grade after the day has rolled over, on the day of the answer', async () => {
    startReview();
    check(true);
    await moveClock(DAY_MS);
    regrade(4);
    await settle();
    await reboot(storage);
    expect(await allLogs()).toMatchObject([{ grade: 4, day: '2027-03-10' }]);
  });

  test('forces Again on a wrong answer, and practice grades for the learner', async () => {
    startReview();
    check(false);
    regrade(4);
    startPractice('Practice', () => [ids[5]]);
    check(true);
    regrade(4);
    expect((await allLogs()).map(({ grade }) => grade)).toEqual([1, 3]);
  });

  test('does one thing for a repeated Check or Next', async () => {
    startReview();
    check(true);
    checkAnswer();
    nextQuestion();
    nextQuestion();
    expect([session().position, (await allLogs()).length]).toEqual([1, 1]);
  });

  test('leaves time in the background out of its times', async () => {
    startReview();
    jest.advanceTimersByTime(3000);
    markForeground(false);
    jest.advanceTimersByTime(HOUR_MS);
    markForeground(true);
    jest.advanceTimersByTime(2000);
    answer(true);
    expect([(await allLogs())[0].answerMs, summaryOf(session()).timeTakenMs]).toEqual([5000, 5000]);
  });
});

describe('Today', () => {
  test('moves by itself when a card falls due and when the day rolls over', async () => {
    await moveClock(20_000);
    startReview();
    answer(false, true);
    await moveClock(10 * MINUTE_MS - 1000);
    expect(today()).toMatchObject({ due: 0, new: 8 });
    await moveClock(1000);
    expect(today()).toMatchObject({ due: 1, new: 8 });
    await moveClock(19 * HOUR_MS);
    expect(today()).toMatchObject({ day: '2027-03-11', due: 1, new: 10 });
  });

  test('offers no new cards when the limit is lowered below today’s count', () => {
    startReview();
    answer(true, true, true, true);
    changeSettings({ newPerDay: 2 });
    expect([today().new, startReview()]).toEqual([0, false]);
    changeSettings({ newPerDay: 5 });
    expect(today().new).toBe(1);
  });

  test('keeps reviews, the quota and the streak on their own day through travel', async () => {
    startReview();
    answer(true, true, true);
    await openChallenge();
    answer(true, true, true, true, true);
    travelTo('Pacific/Pago_Pago');
    await moveClock(0);
    expect(today()).toEqual({ day: '2027-03-09', due: 0, new: 10, streak: 1 });
    await moveClock(7 * HOUR_MS);
    expect(today()).toEqual({ day: '2027-03-10', due: 0, new: 7, streak: 1 });
    expect(progress().challenge.completed).toBe(true);
    travelTo('Pacific/Kiritimati');
    await moveClock(0);
    expect(today()).toEqual({ day: '2027-03-11', due: 0, new: 10, streak: 1 });
    expect(new Set((await allLogs()).map(({ day }) => day))).toEqual(new Set(['2027-03-10']));
  });
});

describe('the daily challenge', () => {
  test('is fixed before the day’s first answer, even in a session left open overnight', async () => {
    startReview();
    jest.setSystemTime(Date.now() + DAY_MS);
    answer(false);
    await settle();
    await reboot(storage);
    const { questionIds } = progress().challenge;
    await boot();
    expect(progress().challenge.questionIds).toEqual(questionIds);
  });

  test('left halfway resumes at its next question', async () => {
    const { questionIds } = await openChallenge();
    answer(true);
    check(false);
    await settle();
    await reboot(storage);
    await openChallenge();
    expect(session()).toMatchObject({ questionIds, position: 2 });
    answer(true, true, true);
    expect(progress().challenge).toMatchObject({ completed: true, correctCount: 4 });
    expect(await allLogs()).toHaveLength(5);
  });

  test('finished across the rollover is credited to its own day', async () => {
    await openChallenge();
    answer(true, true, true);
    await moveClock(DAY_MS);
    answer(true, true);
    expect(progress().completedDays).toEqual([['2027-03-10', '2027-03-10']]);
    expect(progress().challenge).toMatchObject({
      date: '2027-03-11',
      completed: false,
      choices: [],
    });
  });

  test('once finished cannot be answered again', async () => {
    await openChallenge();
    answer(true, true, true, true, true);
    await settle();
    await reboot(storage);
    expect([(await openChallenge()).completed, session()]).toEqual([true, null]);
  });
});
