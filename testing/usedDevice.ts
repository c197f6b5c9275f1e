import { amendAnswer, startExam, submitExam } from '@/stores/exam';
import { regrade } from '@/stores/session';
import { changeSettings } from '@/stores/settings';
import { openChallenge, startPractice, startReview } from '@/stores/starters';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/study/units';

import {
  answer,
  boot,
  check,
  FULL_EXAM,
  moveClock,
  optionFor,
  runningExam,
  settle,
} from './device';

export function sitExam(...verdicts) {
  startExam(FULL_EXAM);
  const { questionIds } = runningExam().attempt;
  verdicts.forEach((isRight, position) => {
    const id = questionIds[position];
    amendAnswer(id, { chosenIndex: optionFor(id, isRight), flagged: !isRight });
  });
  return questionIds;
}

/** Two days of use: every mode, a submitted and an expired exam, and a challenge one answer short. */
export async function usedDevice() {
  const storage = await boot();
  changeSettings({ newPerDay: 12, targetRetention: 0.85 });
  startReview();
  answer(true, false, true);
  check(true);
  regrade(4);
  await openChallenge();
  answer(true, true, false, true, true);
  sitExam(true, false, true);
  await moveClock(7 * MINUTE_MS);
  submitExam();
  sitExam(true);
  await moveClock(DAY_MS + HOUR_MS);
  startPractice('Practice', () => ['fun-heaps-1', 'pit-bst-1']);
  answer(false, true);
  await openChallenge();
  answer(true, false, true, true);
  await settle();
  return storage;
}
