import { seededRandom, shuffled } from './random';

test('a seed keeps its order from release to release, as stored exams need', () => {
  expect(shuffled([0, 1, 2, 3, 4, 5, 6, 7], seededRandom('2027-03-10'))).toEqual([
    6, 0, 1, 4, 5, 3, 7, 2,
  ]);
});

test('every order of the options is about equally likely', () => {
  const counts = new Map();
  for (let seed = 0; seed < 4800; seed += 1) {
    const order = shuffled([0, 1, 2, 3], seededRandom(`start ${seed}`)).join();
    counts.set(order, (counts.get(order) ?? 0) + 1);
  }
  expect(counts.size).toBe(24);
  expect(Math.min(...counts.values())).toBeGreaterThan(150);
});
