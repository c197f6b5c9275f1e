import * as fc from 'fast-check';

import { catalog } from '@/services/catalog';
import { topicSession } from '@/study/practice';
import { TOPICS } from '@/study/question';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/study/units';
import * as device from '@/testing/device';
import { Model } from '@/testing/modelLearner';
import { wallClockDay, ZONES } from '@/testing/samples';

import { save } from './connection';
import { amendAnswer, deleteAttempt, startExam, submitExam } from './exam';
import { isFinished, nextQuestion, regrade } from './session';
import { changeSettings, resetProgress } from './settings';
import { openChallenge, startPractice, startReview } from './starters';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 12);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const ACTIONS_PER_RUN = 250;

async function wait({ model }, ms) {
  model.passTime(ms);
  await device.moveClock(ms);
}

async function answerAll(world, replies, challengeDay?) {
  for (const { correct, grade, thinkMs } of replies) {
    if (isFinished(device.session())) return;
    await wait(world, thinkMs);
    const { mode, questionIds, position } = device.session();
    device.check(correct);
    regrade(grade);
    world.model.answer(
      questionIds[position],
      mode,
      correct,
      !correct ? 1 : mode === 'review' ? grade : 3,
      challengeDay,
    );
    nextQuestion();
  }
}

const replies = fc.array(
  fc.record({
    correct: fc.constantFrom(true, true, false),
    grade: fc.integer({ min: 1, max: 4 }),
    thinkMs: fc.constantFrom(9000, 50_000, 25 * MINUTE_MS),
  }),
  { maxLength: 12 },
);
const evenly = (min, max) => fc.noBias(fc.integer({ min, max }));

/** Each action: how often it happens, its input, and what it does to the app and the model. */
const ACTIONS = {
  review: [
    10,
    replies,
    async (world, given) => {
      const [due, unseen] = [world.model.dueIds(), world.model.newIds()];
      expect(startReview()).toBe(due.length + unseen.length > 0);
      if (due.length + unseen.length === 0) return;
      const asked = device.session().questionIds;
      expect([asked.slice(0, due.length).sort(), asked.slice(due.length)]).toEqual([
        due.sort(),
        unseen,
      ]);
      await answerAll(world, given);
    },
  ],
  practice: [
    3,
    fc.tuple(fc.constantFrom(...TOPICS), replies),
    (world, [topic, given]) => {
      startPractice(topic, (deck, now) => topicSession(deck, catalog, topic, now));
      return answerAll(world, given);
    },
  ],
  challenge: [
    12,
    replies,
    async (world, given) => {
      const { date, completed } = await openChallenge();
      expect([date, completed]).toEqual([world.model.dayAt(), world.model.answeredIn(date) === 5]);
      if (!completed) await answerAll(world, given, date);
    },
  ],
  exam: [
    5,
    fc.tuple(fc.array(fc.tuple(fc.nat(19), fc.boolean())), fc.boolean()),
    ({ model }, [choices, submits]) => {
      startExam(device.FULL_EXAM);
      model.running ??= { leftMs: 30 * MINUTE_MS, verdicts: new Map() };
      for (const [position, isRight] of choices) {
        const id = device.runningExam().attempt.questionIds[position];
        amendAnswer(id, { chosenIndex: device.optionFor(id, isRight) });
        model.running.verdicts.set(id, isRight);
      }
      if (!submits) return;
      submitExam();
      model.endExam('submitted');
    },
  ],
  deleteExam: [
    1,
    fc.nat(),
    async ({ model }, choice) => {
      if (model.exams.length === 0) return;
      const position = choice % model.exams.length;
      deleteAttempt((await device.everything()).exams[position].attempt.id);
      model.exams.splice(position, 1);
    },
  ],
  settings: [
    2,
    fc.record({
      newPerDay: evenly(0, 50),
      targetRetention: evenly(80, 95).map((value) => value / 100),
      dayStartHour: evenly(0, 6),
    }),
    ({ model }, settings) => {
      changeSettings(settings);
      model.settings = settings;
    },
  ],
  wait: [24, evenly(1, 30 * 60).map((minutes) => minutes * MINUTE_MS), wait],
  jumpClock: [2, evenly(-72, 240).map((hours) => hours * HOUR_MS), wait],
  travel: [
    3,
    fc.constantFrom(...ZONES),
    (world, zone) => {
      device.travelTo(zone);
      world.model.wallDay = wallClockDay(zone);
      return wait(world, 0);
    },
  ],
  failWrites: [2, fc.nat(6), ({ storage }, writesLeft) => Object.assign(storage, { writesLeft })],
  restart: [
    6,
    fc.constant(null),
    async (world) => {
      world.storage.writesLeft = Infinity;
      save();
      await device.settle();
      world.storage = await device.reboot(world.storage);
    },
  ],
  reset: [
    1,
    evenly(0, 9),
    async ({ model }, chance) => {
      if (chance > 0) return;
      await resetProgress();
      model.reset();
    },
  ],
};

const action = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, [weight, input]]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), input),
  })),
);

async function live(startDay, actions) {
  device.resetDevice();
  jest.setSystemTime(device.START_MS + startDay * DAY_MS);
  const model = new Model();
  const world = { model, storage: await device.boot() };
  for (const [name, input] of [...actions, ['restart']]) {
    await ACTIONS[name][2](world, input);
    await device.settle();
    expect(device.today()).toEqual({
      day: model.dayAt(),
      due: model.dueIds().length,
      new: model.newIds().length,
      streak: model.streak(),
    });
    expect(device.runningExam() !== null).toBe(model.running !== null);
  }
  const { logs, cards, exams } = await device.everything();
  expect(logs).toMatchObject(model.logs);
  expect(Object.fromEntries(cards.map((card) => [card.questionId, card]))).toMatchObject(
    Object.fromEntries(model.cards),
  );
  expect([cards.length, exams.map(({ attempt }) => attempt)]).toMatchObject([
    model.cards.size,
    model.exams,
  ]);
}

test(
  `${RUNS} simulated learners agree with the model over ${ACTIONS_PER_RUN} actions each`,
  async () => {
    const months = fc.array(action, { minLength: ACTIONS_PER_RUN, maxLength: ACTIONS_PER_RUN });
    await fc.assert(fc.asyncProperty(evenly(0, 365), months, live), {
      seed: SEED,
      numRuns: RUNS,
      endOnFailure: true,
    });
  },
  RUNS * 30_000,
);
