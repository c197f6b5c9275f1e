import * as fc from 'fast-check';

import { catalog } from '@/services/catalog';
import { idsIn } from '@/testing/samples';

import { drawAttempt, examSize } from './exam';
import { TOPICS } from './question';
import { seededRandom } from './random';

test('one topic at length 60 gives 40 questions and 60 minutes', () => {
  expect(examSize({ length: 60, topics: ['pitfalls'] }, catalog)).toEqual({
    questionCount: 40,
    timeLimitSec: 3600,
  });
});

test('draws never repeat a question and stay within the chosen topics', () => {
  const holds = (length, topics, seed) => {
    const { questionIds, timeLimitSec } = drawAttempt({ length, topics }, catalog, {
      id: 1,
      nowMs: 0,
      random: seededRandom(seed),
    });
    const pool = topics.flatMap((topic) => idsIn(topic));
    expect(new Set(questionIds).size).toBe(Math.min(length, pool.length));
    expect(timeLimitSec).toBe(90 * new Set(questionIds).size);
    expect(questionIds.filter((id) => !pool.includes(id))).toEqual([]);
  };
  fc.assert(
    fc.property(
      fc.constantFrom(20, 40, 60),
      fc.subarray([...TOPICS], { minLength: 1 }),
      fc.string(),
      holds,
    ),
    { seed: 1 },
  );
});
