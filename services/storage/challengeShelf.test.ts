import { pickChallenge } from '@/study/challenge';
import { addDays } from '@/study/localDay';
import { at, deckWith } from '@/testing/samples';

import { MemoryStorage } from './memoryStorage';
import { openProgressStore } from './progressStore';

const dates = Array.from({ length: 42 }, (_, index) => addDays('2027-01-28', index));
const challenges = dates.map((date) => ({
  ...pickChallenge(deckWith(), at(`${date}T12:00Z`).day),
  completed: date !== '2027-02-10',
}));

const open = (storage) => openProgressStore(storage, () => undefined);
const readAll = (store) => Promise.all(dates.map(store.getChallenge));
const monthKeys = ({ values }) => [...values.keys()].filter((key) => key.includes(':challenges:'));

async function launch(storage) {
  const store = await open(storage);
  await store.flush();
  return store;
}

let storage;
beforeEach(async () => {
  storage = new MemoryStorage();
  const store = await open(storage);
  challenges.forEach(store.putChallenge);
  await store.flush();
});

test('a launch gathers past months, and every challenge still opens', async () => {
  const store = await launch(storage);
  expect(monthKeys(storage)).toEqual(['trees:challenges:2027-01', 'trees:challenges:2027-02']);
  expect([...storage.values.keys()].filter((key) => key.includes(':challenge:'))).toHaveLength(10);
  expect(await readAll(store)).toEqual(challenges);
  expect(dates.filter(store.mayHaveChallenge)).toEqual(dates);
  expect(store.mayHaveChallenge('2027-03-11')).toBe(false);
  expect(await store.getChallenge('2027-01-27')).toBeNull();
});

test('killed at any write of the gathering, no challenge is lost', async () => {
  const whole = new MemoryStorage(storage.values);
  await launch(whole);
  expect(whole.writeCount).toBeGreaterThan(32);
  for (let writesLeft = 0; writesLeft < whole.writeCount; writesLeft += 1) {
    const killed = Object.assign(new MemoryStorage(storage.values), { writesLeft });
    await expect(launch(killed)).rejects.toThrow('set to fail');
    const recovered = new MemoryStorage(killed.values);
    await launch(recovered);
    expect(recovered.values).toEqual(whole.values);
  }
});

test('a gathered day that changes, after the clock is set back, replaces its old record', async () => {
  const changed = challenges.map((challenge) => ({ ...challenge, completed: true }));
  const store = await launch(storage);
  store.putChallenge(changed[dates.indexOf('2027-02-10')]);
  expect(await readAll(store)).toEqual(changed);
  await store.flush();
  expect(await readAll(await launch(storage))).toEqual(changed);
  expect(JSON.parse(storage.values.get('trees:challenges:2027-02'))).toHaveLength(28);
});

test('the streak’s index is rebuilt from gathered and recent days alike', async () => {
  await launch(storage);
  await storage.multiRemove(['trees:completed-days']);
  expect((await open(storage)).getCompletedDays()).toEqual([
    ['2027-01-28', '2027-02-09'],
    ['2027-02-11', '2027-03-10'],
  ]);
});
