import { MemoryStorage } from '@/services/storage/memoryStorage';
import { DAY_MS } from '@/study/units';
import {
  boot,
  check,
  everything,
  FULL_EXAM,
  moveClock,
  reboot,
  resetDevice,
  runningExam,
  settle,
  shipUpdate,
  toastTitles,
} from '@/testing/device';
import { sitExam, usedDevice } from '@/testing/usedDevice';

import { amendAnswer, deleteAttempt, startExam, submitExam } from './exam';
import { regrade } from './session';
import { resetProgress } from './settings';
import { openChallenge, startReview } from './starters';

const STEPS = {
  'an answer': { prepare: startReview, act: () => check(false) },
  'a change of grade': { prepare: () => startReview() && check(true), act: () => regrade(4) },
  'the answer that completes a challenge': { prepare: openChallenge, act: () => check(true) },
  'a new day': { act: () => moveClock(DAY_MS), launchFinishes: true },
  'starting an exam': { act: () => startExam(FULL_EXAM) },
  'an exam answer': {
    prepare: () => sitExam(true),
    act: () => amendAnswer(runningExam().attempt.questionIds[1], { chosenIndex: 1 }),
  },
  'submitting an exam': { prepare: () => sitExam(true), act: submitExam },
  'deleting an exam': { act: () => deleteAttempt(1) },
  'a content update': {
    prepare: () => sitExam(true),
    act: (storage) => {
      shipUpdate({ remove: ['pit-bst-1', 'fun-heaps-1', runningExam().attempt.questionIds[0]] });
      return boot(storage);
    },
    launchFinishes: true,
  },
  'a reset': { act: resetProgress },
};

async function runUntilKilled({ prepare, act }, writesAllowed) {
  resetDevice();
  const storage = await usedDevice();
  await prepare?.();
  await settle();
  const before = await everything();
  Object.assign(storage, { writesLeft: writesAllowed, writeCount: 0 });
  await act(storage);
  await settle();
  return { storage, before };
}

function expectConsistent({ values }, { cards, logs, exams, running }) {
  expect(values.has('trees:journal')).toBe(false);
  expect(logs.map(({ id }) => id)).toEqual(logs.map((_, index) => index + 1));
  expect([...values.keys()].filter((key) => key.startsWith('trees:card:')).sort()).toEqual(
    cards.map(({ questionId }) => `trees:card:${questionId}`).sort(),
  );
  for (const card of cards) {
    const own = logs.filter(({ questionId }) => questionId === card.questionId);
    expect(card).toMatchObject({
      reps: own.length,
      lapses: own.filter(({ grade }) => grade === 1).length,
      lastReview: own.at(-1).reviewedAt,
    });
  }
  const attemptIds = [...exams, ...(running ? [running] : [])]
    .map(({ attempt }) => attempt.id)
    .sort();
  expect(JSON.parse(values.get('trees:attempts') ?? '[]')).toEqual(attemptIds);
  expect(
    [...values.keys()].filter(
      (key) => /^trees:answers:/.test(key) && !attemptIds.includes(Number(key.split(':')[2])),
    ),
  ).toEqual([]);
  expect(toastTitles()).not.toContain('Some saved progress was damaged');
}

test.each(Object.entries(STEPS))(
  'killed at any write of %s, all of it or none is there',
  async (_, step) => {
    const whole = await runUntilKilled(step, Infinity);
    const after = await everything();
    expect(after).not.toEqual(whole.before);

    for (let cut = 0; cut <= whole.storage.writeCount; cut += 1) {
      const { storage, before } = await runUntilKilled(step, cut);
      // The launch that recovers is itself killed at each of its writes.
      const { writeCount } = await reboot(storage);
      for (let writesLeft = 0; writesLeft <= writeCount; writesLeft += 1) {
        const recovering = await boot(
          Object.assign(new MemoryStorage(storage.values), { writesLeft }),
        );
        const recovered = await reboot(recovering);
        const loaded = await everything();
        expect(loaded).toEqual(cut === 0 && !step.launchFinishes ? before : after);
        expectConsistent(recovered, loaded);
      }
    }
  },
);
