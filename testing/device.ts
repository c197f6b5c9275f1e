import { catalog } from '@/services/catalog';
import { rereadZone } from '@/services/clock';
import { MemoryStorage } from '@/services/storage/memoryStorage';
import { progressStore } from '@/stores/connection';
import { examState } from '@/stores/exam';
import { launch } from '@/stores/launch';
import { progressState } from '@/stores/progress';
import { checkAnswer, chooseOption, nextQuestion, useSession } from '@/stores/session';
import { catchUp } from '@/stores/time';
import { useToasts } from '@/stores/toast';
import { entryOf, TOPICS } from '@/study/question';
import { seededRandom } from '@/study/random';
import { dueAmong, newCardsFor } from '@/study/reviewQueue';
import { streakOn } from '@/study/streak';

export const START_MS = Date.parse('2027-03-10T09:00:00Z');
export const FULL_EXAM = { length: 20, topics: [...TOPICS] };

const shippedCatalog = { ...catalog };
const systemOptions = new Intl.DateTimeFormat().resolvedOptions();
let zone;

/** Lets every write that can finish do so. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

export function travelTo(name) {
  zone = name;
  rereadZone();
}

/** A phone in London with a still clock, seeded chance and the shipped bank. */
export function resetDevice() {
  jest.restoreAllMocks();
  jest.useFakeTimers({ now: START_MS, doNotFake: ['setImmediate', 'Intl'] });
  jest.spyOn(Math, 'random').mockImplementation(seededRandom('device'));
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockImplementation(() => ({ ...systemOptions, timeZone: zone }));
  travelTo('Europe/London');
  Object.assign(catalog, shippedCatalog);
  useToasts.setState({ toasts: [] });
}

export async function boot(storage = new MemoryStorage()) {
  await launch(storage);
  await settle();
  return storage;
}

/** Launches from what was written so far; whatever was only in memory is gone. */
export const reboot = (storage) => boot(new MemoryStorage(storage.values));

export async function moveClock(ms) {
  jest.setSystemTime(Date.now() + ms);
  catchUp();
  await settle();
}

export const session = () => useSession.getState().session;
export const progress = () => progressState.getState();
export const runningExam = () => examState.getState().running;
export const toastTitles = () => useToasts.getState().toasts.map(({ title }) => title);
export const allLogs = () => progressStore().listReviews('0000-01-01', '9999-12-31');

export const optionFor = (id, isRight) =>
  (entryOf(catalog, id).correctIndex + (isRight ? 0 : 1)) % 4;

export function check(isRight) {
  chooseOption(optionFor(session().questionIds[session().position], isRight));
  return checkAnswer();
}

export function answer(...verdicts) {
  for (const isRight of verdicts) {
    check(isRight);
    nextQuestion();
  }
}

export function today() {
  const { deck, now, settings, completedDays } = progress();
  return {
    day: now.day.key,
    due: dueAmong(deck, now).length,
    new: newCardsFor(deck, now.day.key, settings.newPerDay).length,
    streak: streakOn(completedDays, now.day.key),
  };
}

export function shipUpdate({ remove = [], add = [] }) {
  catalog.entries = [...catalog.entries.filter(({ id }) => !remove.includes(id)), ...add];
  catalog.contentVersion += 1;
}

/** Everything that a learner could find in the app. */
export async function everything() {
  const store = progressStore();
  const attempts = await store.listAttempts();
  return {
    cards: progress().deck.filter(({ state }) => state !== 'new'),
    logs: await allLogs(),
    exams: await Promise.all(
      attempts.map(async (attempt) => ({ attempt, answers: await store.listAnswers(attempt.id) })),
    ),
    running: store.getRunningExam(),
    challenge: progress().challenge,
    completedDays: store.getCompletedDays(),
    settings: store.getSettings(),
  };
}
