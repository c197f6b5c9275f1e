import { catalog } from '@/services/catalog';
import { markExam, missedIds } from '@/study/examResult';
import {
  answer,
  everything,
  progress,
  reboot,
  resetDevice,
  runningExam,
  session,
  settle,
  shipUpdate,
  today,
} from '@/testing/device';
import { sitExam, usedDevice } from '@/testing/usedDevice';

import { openChallenge } from './starters';

beforeEach(resetDevice);

test('questions named by a log, a past exam, a running exam and today’s challenge can be removed', async () => {
  const storage = await usedDevice();
  const runningIds = sitExam(true, true);
  await settle();
  const before = await everything();
  const past = before.exams[1];
  const remove = [
    before.logs[0].questionId,
    past.answers[0].questionId,
    runningIds[0],
    before.challenge.questionIds[0],
  ];
  shipUpdate({
    remove,
    add: [{ id: 'adv-bst-7', topic: 'advanced', subtopic: 'bst', correctIndex: 0 }],
  });
  const updated = await reboot(storage);

  const after = await everything();
  expect(after.cards).toEqual(
    before.cards.filter(({ questionId }) => !remove.includes(questionId)),
  );
  expect(remove.filter((id) => updated.values.has(`trees:card:${id}`))).toEqual([]);
  expect(progress().deck.at(-1)).toMatchObject({ questionId: 'adv-bst-7', state: 'new' });
  expect([after.logs, after.exams, after.challenge]).toEqual([
    before.logs,
    before.exams,
    before.challenge,
  ]);
  expect(after.settings.contentVersion).toBe(catalog.contentVersion);
  expect(missedIds(markExam(past, catalog), catalog)).not.toContain(remove[1]);
  expect(runningExam().attempt).toMatchObject({
    timeLimitSec: 1800,
    questionIds: runningIds.filter((id) => !remove.includes(id)),
  });

  await openChallenge();
  expect(session().questionIds[session().position]).toBe(before.challenge.questionIds[4]);
  answer(true);
  expect(today().streak).toBe(2);
});

test('a challenge whose last open question is removed is complete', async () => {
  const storage = await usedDevice();
  shipUpdate({ remove: progress().challenge.questionIds.slice(4) });
  await reboot(storage);
  expect([progress().challenge.completed, today().streak]).toEqual([true, 2]);
});

test('an older bank leaves the cards that it does not know in storage', async () => {
  const storage = await usedDevice();
  shipUpdate({ remove: ['pit-bst-1'] });
  catalog.contentVersion = 0;
  expect((await reboot(storage)).values.has('trees:card:pit-bst-1')).toBe(true);
});
