import { answerAtRandom, liveHistory } from '@/bench/history';
import { catalog } from '@/services/catalog';
import { pickChallenge } from '@/study/challenge';
import { drawAttempt } from '@/study/exam';
import { seededRandom } from '@/study/random';
import { DEFAULT_SETTINGS } from '@/study/settings';
import { answered, at, deckWith } from '@/testing/samples';

import { ANDROID_LIMITS, MemoryStorage } from './memoryStorage';
import { openProgressStore } from './progressStore';

const now = at('2027-03-10T09:00Z');
const random = seededRandom('store');
const open = (storage) =>
  openProgressStore(storage, () => {
    throw new Error('Nothing should be set aside');
  });
const attemptNumbered = (id) =>
  drawAttempt({ length: 20, topics: ['advanced'] }, catalog, { id, nowMs: now.ms, random });

async function asyncStorage() {
  const storage = jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  );
  await storage.clear();
  return storage;
}

describe.each([
  ['AsyncStorage', asyncStorage],
  ['the in-memory stand-in', async () => new MemoryStorage()],
])('on %s', (_, makeStorage) => {
  let storage;
  let store;
  beforeEach(async () => {
    storage = await makeStorage();
    store = await open(storage);
  });

  /** The same must hold before the write and after a restart. */
  async function expectKept(check) {
    await check(store);
    await store.flush();
    await check(await open(storage));
  }

  test('cards are kept, and found when due', async () => {
    const [due, notDue] = [
      answered('a', ['2027-03-08T09:00Z', 3]),
      answered('b', ['2027-03-08T09:00Z', 4]),
    ];
    [due, notDue].forEach(store.putCard);
    await expectKept((kept) => {
      expect([kept.getCard('b'), kept.getCard('c')]).toEqual([notDue, null]);
      expect(kept.dueCards(now)).toEqual([due]);
    });
  });

  test('reviews are kept across pages, days and months, and only the latest can be replaced', async () => {
    const logs = ['2027-02-28', '2027-03-01', '2027-02-27'].flatMap((date) =>
      Array.from({ length: 260 }, () =>
        answerAtRandom(store, 'a', 'practice', at(`${date}T12:00Z`).day, random),
      ),
    );
    store.beginDay('2027-03-02');
    logs[779] = { ...logs[779], grade: 4 };
    store.appendReview(logs[779]);
    expect(() => store.appendReview(logs[778])).toThrow('neither the latest nor the next');
    await expectKept(async (kept) => {
      expect(kept.countReviews()).toBe(780);
      expect(await kept.listReviews('2027-01-01', '2027-12-31')).toEqual(logs);
      const correct = logs.slice(260, 520).filter((log) => log.correct).length;
      expect([...(await kept.tallyReviews('2027-03-01', '2027-03-31'))]).toEqual([
        ['2027-03-01', { answered: 260, correct }],
      ]);
    });
  });

  test('attempts are listed newest first, resumed with their answers, and deleted', async () => {
    const finished = [1, 2, 3].map((id) => ({
      ...attemptNumbered(id),
      status: 'submitted',
      score: id,
    }));
    const attempt = attemptNumbered(4);
    const answer = {
      attemptId: 4,
      questionId: attempt.questionIds[0],
      chosenIndex: 2,
      flagged: true,
    };
    [...finished, attempt].forEach(store.saveAttempt);
    [{ ...answer, chosenIndex: 0 }, answer].forEach(store.saveAnswer);
    store.deleteAttempt(2);
    await expectKept(async (kept) => {
      expect(await kept.listAttempts()).toEqual([finished[2], finished[0]]);
      expect(kept.getRunningExam()).toEqual({ attempt, answers: [answer] });
      expect(() => kept.saveAnswer({ ...answer, attemptId: 3 })).toThrow('not in progress');
    });
  });

  test('challenges are kept by date', async () => {
    const challenge = { ...pickChallenge(deckWith(), now.day), completed: true };
    store.putChallenge(challenge);
    await expectKept(async (kept) => {
      expect([
        await kept.getChallenge('2027-03-10'),
        await kept.getChallenge('2027-03-11'),
      ]).toEqual([challenge, null]);
      expect(kept.getCompletedDays()).toEqual([['2027-03-10', '2027-03-10']]);
    });
  });

  test('a reset keeps the settings and the keys of others, and nothing else', async () => {
    await storage.multiSet([['other-app', 'kept']]);
    await liveHistory(storage, { reviews: 100, exams: 2 }, 'reset', now.ms);
    store = await open(storage);
    const settings = { ...DEFAULT_SETTINGS, newPerDay: 3 };
    store.putSettings(settings);
    store.resetAll();
    await expectKept(async (kept) => {
      expect([
        kept.getSettings(),
        kept.countReviews(),
        kept.getCompletedDays(),
        await kept.listAttempts(),
      ]).toEqual([settings, 0, [], []]);
    });
    expect((await storage.getAllKeys()).sort()).toEqual([
      'other-app',
      'trees:format',
      'trees:settings',
    ]);
  });

  test('a change made while a write is under way is not lost', async () => {
    store.putCard(answered('a', ['2027-03-08T09:00Z', 3]));
    const writing = store.flush();
    await Promise.resolve();
    store.putCard(answered('a', ['2027-03-08T09:00Z', 1]));
    await writing;
    await expectKept((kept) => expect(kept.getCard('a').lapses).toBe(1));
  });
});

test('no record grows with the number of reviews in a day or a month', async () => {
  const storage = new MemoryStorage();
  const store = await open(storage);
  for (let count = 0; count < 2000; count += 1)
    answerAtRandom(store, 'a', 'practice', now.day, random);
  await store.flush();
  expect(Math.max(...[...storage.values.values()].map(({ length }) => length))).toBeLessThan(
    15_000,
  );
});

describe('with 50,000 reviews and 200 exams under Android’s limits', () => {
  const storage = Object.assign(new MemoryStorage(), { limits: ANDROID_LIMITS });
  let lived;
  beforeAll(async () => {
    lived = await liveHistory(storage, { reviews: 50_000, exams: 200 }, 'limits', now.ms);
  });

  test('all of them come back, and the reviews take under 3 MB', async () => {
    const store = await open(storage);
    const attempts = (await store.listAttempts()).reverse();
    const exams = await Promise.all(
      attempts.map(async (attempt) => ({ attempt, answers: await store.listAnswers(attempt.id) })),
    );
    expect([lived.logs.length, lived.exams.length]).toEqual([50_000, 200]);
    expect(
      JSON.stringify(await store.listReviews('2000-01-01', '2100-01-01')) ===
        JSON.stringify(lived.logs),
    ).toBe(true);
    expect(exams).toEqual(lived.exams);
    const reviewRecords = [...storage.values].filter(([key]) => key.startsWith('trees:reviews'));
    expect(reviewRecords.flat().join('').length).toBeLessThan(3e6);
  });

  test('outside exams, the small values that iOS rewrites on every write do not pile up', () => {
    const small = [...storage.values].filter(
      ([key, value]) => value.length <= 1024 && !/:(attempt|answers):/.test(key),
    );
    expect(small.flat().join('').length).toBeLessThan(65_000);
  });

  test('opening reads no history, and an answer writes what it does on day one', async () => {
    const costs = async (used) => {
      const store = await open(used);
      store.beginDay(now.day.key);
      await store.flush();
      const before = used.bytesWritten;
      answerAtRandom(store, 'fun-bst-1', 'review', now.day, random);
      await store.flush();
      return { read: used.bytesRead, written: used.bytesWritten - before };
    };
    const [old, fresh] = [
      await costs(new MemoryStorage(storage.values)),
      await costs(new MemoryStorage()),
    ];
    expect(old.read).toBeLessThan(70_000);
    expect(old.written).toBeLessThan(1.2 * fresh.written);
  });
});
