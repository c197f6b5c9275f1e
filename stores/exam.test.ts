import { remainingMs } from '@/study/exam';
import { HOUR_MS, MINUTE_MS } from '@/study/units';
import {
  boot,
  everything,
  FULL_EXAM,
  moveClock,
  optionFor,
  reboot,
  resetDevice,
  runningExam,
  settle,
  START_MS,
} from '@/testing/device';
import { sitExam } from '@/testing/usedDevice';

import { amendAnswer, examState, startExam, submitExam } from './exam';

const LIMIT_MS = 30 * MINUTE_MS;
const leftMs = () => remainingMs(examState.getState().clocked);
const attempts = async () => (await everything()).exams.map(({ attempt }) => attempt);
const chooseRight = (id) => amendAnswer(id, { chosenIndex: optionFor(id, true) });

let storage;
beforeEach(async () => {
  resetDevice();
  storage = await boot();
});

test('a choice in the last second counts even if its write is slow, and a later one does not', async () => {
  const ids = sitExam();
  await moveClock(LIMIT_MS - 500);
  const write = storage.multiSet.bind(storage);
  storage.multiSet = (pairs) =>
    new Promise((resolve) => setTimeout(resolve, 5000)).then(() => write(pairs));
  chooseRight(ids[0]);
  await jest.advanceTimersByTimeAsync(500);
  chooseRight(ids[1]);
  expect(examState.getState().ended.attempt).toMatchObject({ status: 'expired', score: 1 });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  await reboot(storage);
  expect(await attempts()).toMatchObject([{ status: 'expired', score: 1 }]);
});

test('killed before the deadline and reopened after it gives one expired, read-only attempt', async () => {
  const ids = sitExam(true, false, true);
  await settle();
  jest.setSystemTime(START_MS + 5 * HOUR_MS);
  await reboot(await reboot(storage));
  chooseRight(ids[5]);
  submitExam();
  const submittedAt = new Date(START_MS + LIMIT_MS).toISOString();
  expect((await everything()).exams).toMatchObject([
    { attempt: { status: 'expired', score: 2, submittedAt }, answers: { length: 3 } },
  ]);
});

test('a double Start or Submit makes one attempt and one score, and touches no card or log', async () => {
  sitExam(true);
  startExam(FULL_EXAM);
  await moveClock(MINUTE_MS);
  submitExam();
  await moveClock(MINUTE_MS);
  submitExam();
  expect(await everything()).toMatchObject({
    cards: [],
    logs: [],
    running: null,
    exams: [{ attempt: { status: 'submitted', score: 1, usedMs: MINUTE_MS } }],
  });
});

test('a clock set back gains no time, whether the app is open or closed', async () => {
  sitExam();
  await moveClock(10 * MINUTE_MS);
  await moveClock(-HOUR_MS);
  expect(leftMs()).toBe(20 * MINUTE_MS);
  await moveClock(5 * MINUTE_MS);
  jest.setSystemTime(Date.now() - HOUR_MS);
  await reboot(storage);
  expect(leftMs()).toBe(15 * MINUTE_MS);
  await moveClock(15 * MINUTE_MS);
  expect(await attempts()).toMatchObject([{ status: 'expired' }]);
});

test('a clock set back revives nothing', async () => {
  sitExam();
  await moveClock(LIMIT_MS);
  jest.setSystemTime(START_MS);
  await reboot(storage);
  expect([runningExam(), await attempts()]).toMatchObject([null, [{ status: 'expired' }]]);
});

test('a cleared choice is unanswered, and keeps its flag', async () => {
  const [id] = sitExam(true);
  amendAnswer(id, { flagged: true });
  amendAnswer(id, { chosenIndex: null });
  submitExam();
  expect((await everything()).exams).toMatchObject([
    { attempt: { score: 0 }, answers: [{ chosenIndex: null, flagged: true }] },
  ]);
});

test('no exam starts without a topic', () => {
  startExam({ length: 20, topics: [] });
  expect(runningExam()).toBeNull();
});
