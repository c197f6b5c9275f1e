import { MemoryStorage } from '@/services/storage/memoryStorage';
import { DAY_MS } from '@/study/units';
import {
  answer,
  boot,
  everything,
  moveClock,
  progress,
  reboot,
  resetDevice,
  settle,
  toastTitles,
} from '@/testing/device';
import { sitExam, usedDevice } from '@/testing/usedDevice';

import { progressStore, save } from './connection';
import { submitExam } from './exam';
import { useLaunch } from './launch';
import { resetProgress } from './settings';
import { openChallenge, startReview } from './starters';
import { useToasts } from './toast';

const status = () => useLaunch.getState().status;

let storage;
let before;
beforeEach(async () => {
  resetDevice();
  storage = await usedDevice();
  before = await everything();
  useToasts.setState({ toasts: [] });
});

test('writes that fail for a while show one toast, and lose nothing once they work', async () => {
  storage.writesLeft = 2;
  startReview();
  answer(true);
  await settle();
  expect(toastTitles()).toEqual(['Couldn’t save your progress']);
  useToasts.setState({ toasts: [] });
  answer(false, true);
  sitExam(true, true);
  submitExam();
  await moveClock(DAY_MS);
  const inMemory = await everything();
  expect([
    inMemory.logs.length - before.logs.length,
    inMemory.exams[0].attempt.score,
    toastTitles(),
  ]).toEqual([3, 2, []]);

  storage.writesLeft = Infinity;
  save();
  await settle();
  await reboot(storage);
  expect(await everything()).toEqual(inMemory);
});

test('a later spell of failing writes gets its own toast', async () => {
  startReview();
  const toastsAfter = async (writesLeft) => {
    useToasts.setState({ toasts: [] });
    storage.writesLeft = writesLeft;
    answer(true);
    await settle();
    return toastTitles().length;
  };
  expect([await toastsAfter(0), await toastsAfter(Infinity), await toastsAfter(0)]).toEqual([
    1, 0, 1,
  ]);
});

test('a tab that has been replaced drops the writes it had queued', async () => {
  const replaced = progressStore();
  storage.writesLeft = 0;
  startReview();
  answer(true);
  await settle();
  await reboot(storage);
  Object.assign(storage, { writesLeft: Infinity, writeCount: 0 });
  await replaced.flush();
  expect(storage.writeCount).toBe(0);
});

test('a reset frees a store that is nearly full', async () => {
  storage.limits.totalBytes = storage.totalBytes + 600;
  await resetProgress();
  await settle();
  await reboot(storage);
  expect(await everything()).toMatchObject({ cards: [], logs: [], exams: [] });
});

test('whichever read of a launch fails, nothing is written and trying again works', async () => {
  const reads = jest.spyOn(storage, 'multiGet');
  await boot(storage);
  expect(reads.mock.calls.length).toBeGreaterThan(5);
  for (const failing of reads.mock.calls.keys()) {
    const flaky = new MemoryStorage(storage.values);
    const read = flaky.multiGet.bind(flaky);
    let count = 0;
    flaky.multiGet = (keys) =>
      count++ === failing ? Promise.reject(new Error('Disk')) : read(keys);
    await boot(flaky);
    expect([status(), flaky.writeCount]).toEqual(['read-failed', 0]);
    await boot(flaky);
    expect(await everything()).toEqual(before);
  }
});

test('keys that cannot be listed are not taken for a fresh install', async () => {
  const flaky = new MemoryStorage(storage.values);
  jest.spyOn(flaky, 'getAllKeys').mockRejectedValueOnce(new Error('Disk'));
  await boot(flaky);
  expect([status(), flaky.writeCount]).toEqual(['read-failed', 0]);
});

test('a challenge that cannot be read is reported and not replaced', async () => {
  storage.failReads = true;
  await moveClock(-DAY_MS);
  expect([await openChallenge(), toastTitles()]).toEqual([null, ['Couldn’t read from storage']]);
  storage.failReads = false;
  expect(await openChallenge()).toMatchObject({ date: '2027-03-10', completed: true });
});

test.each([
  ['finished', { 'trees:format': '2' }],
  ['half-written', { 'trees:journal': '{"wipe":false,"changes":[["trees:format","2"]]}' }],
])('a %s move to a newer format is left untouched', async (_, changes) => {
  const newer = await boot(new MemoryStorage([...storage.values, ...Object.entries(changes)]));
  expect([status(), newer.writeCount]).toEqual(['newer-format', 0]);
});

test.each(['{"cut off', 'null', '{"stability":"high"}', '[[7]]'])(
  'any one record reading %s is kept aside, and the rest loads',
  async (junk) => {
    for (const key of [...storage.values.keys(), 'trees:journal'].filter(
      (name) => name !== 'trees:challenge:2027-03-10',
    )) {
      useToasts.setState({ toasts: [] });
      const damaged = await boot(new MemoryStorage([...storage.values, [key, junk]]));
      const loaded = await everything();
      await settle();
      expect([key, status(), toastTitles()]).toEqual([
        key,
        'ready',
        ['Some saved progress was damaged'],
      ]);
      expect(damaged.values.get(`${key.replace('trees:', 'trees:aside:')}:0`)).toBe(junk);
      const lost = Object.keys(before).filter(
        (part) => JSON.stringify(loaded[part]) !== JSON.stringify(before[part]),
      );
      const isRebuilt = /format|journal|attempts|completed-days/.test(key);
      expect([key, lost.length]).toEqual([key, isRebuilt ? 0 : 1]);
      expect(loaded.cards.length).toBeGreaterThanOrEqual(before.cards.length - 1);

      useToasts.setState({ toasts: [] });
      await reboot(damaged);
      expect([await everything(), toastTitles()]).toEqual([loaded, []]);
      startReview();
      answer(true);
      expect(progress().reviewCount).toBeGreaterThan(loaded.logs.length);
    }
  },
);
