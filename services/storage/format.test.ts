import { expected, stored } from '@/testing/format-1.json';

import { MemoryStorage } from './memoryStorage';
import { openProgressStore } from './progressStore';

// Learners' phones hold stores like this one. Never edit the fixture: migrate, and add another.
test('a store of format 1, with every kind of record and a write half done, opens whole', async () => {
  const onSetAside = jest.fn();
  const store = await openProgressStore(new MemoryStorage(Object.entries(stored)), onSetAside);
  const attempts = await store.listAttempts();
  expect({
    cards: expected.cards.map(({ questionId }) => store.getCard(questionId)),
    logs: await store.listReviews('2027-01-01', '2027-12-31'),
    exams: await Promise.all(
      attempts.map(async (attempt) => ({ attempt, answers: await store.listAnswers(attempt.id) })),
    ),
    running: store.getRunningExam(),
    challenge: await store.getChallenge('2027-03-11'),
    gatheredChallenge: await store.getChallenge('2027-01-20'),
    completedDays: store.getCompletedDays(),
    settings: store.getSettings(),
  }).toEqual(expected);
  expect(onSetAside).not.toHaveBeenCalled();
});
