import questions from '../assets/questions.json';
import { expect, test } from './fixtures';
import { layoutFaults } from './layoutFaults';

test('all 160 questions and explanations fit 360 wide, with no raw Markdown', async ({
  learner,
  page,
}) => {
  test.slow();
  await learner.open();
  await learner.seedAttempts([questions.map(({ id }) => id)]);
  await learner.tab('Exams');
  await learner.openAttempt(1);
  await learner
    .id(/^answer-/)
    .first()
    .click();
  await page.evaluate(() => document.fonts.ready);

  for (const [position, { id, stem, explanation }] of questions.entries()) {
    if (position > 0) await learner.tap('Next');
    await expect(learner.id(`question-${id}`)).toBeVisible();
    const shown = await page.evaluate(() => ({
      text: document.body.innerText,
      scrollsSideways: [...document.querySelectorAll('div')].some(
        (box) => getComputedStyle(box).overflowX === 'auto',
      ),
    }));
    expect.soft(await page.evaluate(layoutFaults), id).toEqual([]);
    expect.soft(shown.scrollsSideways, id).toBe(false);
    expect.soft(shown.text, id).not.toMatch(/`|\*\*\w|\w\*\*|^# /m);
    expect
      .soft(await learner.id('tree-diagram').count(), id)
      .toBe((stem + explanation).split('```tree').length - 1);
  }
});
