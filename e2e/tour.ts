import { expect } from '@playwright/test';

import { DAY, MINUTE, times } from './learner';

/** Visits every screen and dialog of a fresh install, and calls `stop` with the name of each. */
export async function tour(learner, stop) {
  const { page } = learner;
  await learner.open();
  await stop('today');
  for (const tab of ['Practice', 'Exams', 'Progress']) {
    await learner.tab(tab);
    await expect(page.getByRole('heading', { name: tab, exact: true })).toBeVisible();
    await stop(`${tab.toLowerCase()}-empty`);
  }

  await learner.tab('Today');
  await learner.tap('Start review');
  await learner.choose(true);
  await stop('question');
  await learner.check(true);
  await stop('right');
  await learner.tap('Next');
  await learner.choose(false);
  await stop('question-code');
  await learner.check(false);
  await stop('wrong');
  await learner.tap('Leave session');
  await stop('leave-dialog');
  await learner.id('dialog-cancel').click();
  await learner.tap('Next');
  await learner.answer([false, ...times(7, true)]);
  await stop('summary');
  await learner
    .id(/^answer-/)
    .first()
    .click();
  await stop('missed-question');
  await learner.tap('Back');
  await learner.tap('Done');
  await stop('caught-up');

  await page.clock.fastForward(DAY);
  await learner.id('challenge-card').click();
  await learner.answer([true, true, false, true, true]);
  await learner.tap('Done');
  await stop('today-next-day');
  await learner.tab('Practice');
  await stop('practice');
  await learner.tab('Progress');
  await expect(page.locator('canvas')).toHaveCount(2);
  await stop('progress');

  await learner.tab('Exams');
  await learner.pick('Length', '60 questions');
  await learner.pick('Topics', 'Choose several');
  await stop('exam-setup');
  await learner.tap('Start exam');
  await learner.fillIn([true, false, true]);
  await learner.tap('Flag for later');
  await stop('exam');
  await learner.tap('Next');
  await page.clock.fastForward(86 * MINUTE);
  await learner.tap('Question grid');
  await stop('exam-grid');
  await learner.leave('exam');
  await stop('exam-resume');
  await learner.tap('Resume exam');
  await learner.tap('Submit');
  await stop('submit-dialog');
  await learner.confirm();
  await stop('result');
  await learner
    .id(/^answer-/)
    .nth(2)
    .click();
  await stop('result-question');
  await learner.tap('Back');
  await learner.tap('Back');
  await learner.id('attempt-1').scrollIntoViewIfNeeded();
  await stop('exams');
  await page.getByRole('button', { name: /^Delete the exam/ }).click();
  await stop('delete-dialog');
  await learner.id('dialog-cancel').click();

  await learner.tab('Today');
  await learner.tap('Settings');
  await page.getByLabel('New cards per day').fill('99');
  await stop('settings');
  await learner.tap('Reset all progress');
  await learner.confirm();
  await stop('reset-dialog');
  await page.getByRole('textbox', { name: /RESET/ }).fill('reset');
  await learner.confirm();
  await stop('toast');
}
