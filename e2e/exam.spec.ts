import { expect, test } from './fixtures';
import { layoutFaults } from './layoutFaults';
import { MINUTE, times } from './learner';

test.beforeEach(({ learner }) => learner.open());

test('setup shows the capped size, and will not start without a topic', async ({
  learner,
  page,
}) => {
  await learner.tab('Exams');
  await learner.pick('Length', '60 questions');
  await learner.pick('Topics', 'Common Pitfalls');
  await expect(learner.text(/Time limit: 60 minutes\. The clock doesn’t pause/)).toBeVisible();
  await learner.pick('Topics', 'Choose several');
  for (const toggle of await page.getByRole('switch').all()) await toggle.click();
  await expect(learner.text('Choose at least one topic to start.')).toBeVisible();
  await expect(learner.button('Start exam')).toBeDisabled();
});

test('choices, flags and option order hold through a restart and into the result', async ({
  learner,
  page,
}) => {
  await learner.startExam();
  const question = await learner.choose(true);
  await learner.tap('Flag for later');
  const order = await learner.optionOrder();
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Your answer|Right answer/);

  await learner.open();
  await learner.tab('Exams');
  await learner.tap('Resume exam');
  await learner.tap('Question grid');
  await expect(learner.button('Question 2, unanswered, current')).toBeVisible();
  await learner.tap('Question 1, answered, flagged');
  await expect(learner.id(`option-${question.correctIndex}`)).toBeChecked();
  expect(await learner.optionOrder()).toEqual(order);
  await learner.submit();
  await expect(learner.id(`answer-${question.id}`)).toHaveAccessibleName(/Correct, Flagged/);
  await learner.id(`answer-${question.id}`).click();
  await learner.question();
  expect(await learner.optionOrder()).toEqual(order);
});

test('a tick changes only the timer, which warns near the end without chattering', async ({
  learner,
  page,
}) => {
  await learner.startExam();
  await learner.choose(true);
  await page.clock.runFor(1000);
  const changes = await page.evaluateHandle(() => {
    const seen = new Set();
    new MutationObserver((records) =>
      records.forEach(({ target }) => seen.add(target.parentElement.closest('[role]')?.role)),
    ).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
      attributes: true,
    });
    return seen;
  });
  await page.clock.runFor(3000);
  expect(await changes.evaluate((seen) => [...seen])).toEqual(['timer']);
  await expect(page.getByRole('timer')).toHaveAccessibleName('30 minutes left');
  await expect(page.locator('[aria-live]')).toHaveCount(0);
  await page.clock.fastForward(25 * MINUTE);
  await expect(page.getByRole('timer')).toHaveAccessibleName('Time is running low. 5 minutes left');
});

test('time running out on another tab submits the exam', async ({ learner, page }) => {
  await learner.startExam();
  await learner.choose(true);
  await learner.tap('Leave exam');
  await expect(learner.text('The clock keeps running')).toBeVisible();
  await learner.confirm();
  await learner.tab('Today');
  await page.clock.fastForward(30 * MINUTE);
  await expect(page.getByRole('alert')).toContainText('Time is up');
  await learner.tab('Exams');
  await expect(learner.id('attempt-1')).toContainText('5% in 30 min, expired');
});

test('double taps make one attempt, with no accidental choice or submission', async ({
  learner,
}) => {
  await learner.tab('Exams');
  await learner.button('Start exam').dblclick();
  await learner.button('Submit').dblclick();
  await expect(learner.text('20 unanswered, 0 flagged')).toBeVisible();
  await learner.id('dialog-confirm').dblclick();
  await expect(learner.id('exam-score')).toBeVisible();
  expect(await learner.stored('attempt:')).toMatchObject([{ status: 'submitted', score: 0 }]);
});

test('the missed questions become an ordinary practice session', async ({ learner }) => {
  await learner.startExam();
  const ids = await learner.fillIn([false, ...times(18, true)]);
  await learner.submit();
  await learner.tap('Practise 2 missed questions');
  expect((await learner.answer([true, true]))[0]).toBe(ids[0]);
  await learner.tap('Done');
  await expect(learner.id('exam-score')).toHaveText('18 of 20 · 90%');
  expect(await learner.stored('card:')).toHaveLength(2);
});

test('past attempts are listed newest first, a page at a time', async ({ learner }) => {
  await learner.seedAttempts(times(7, ['fun-bst-1', 'removed-question']));
  await learner.tab('Exams');
  await learner.tap('Show older (2)');
  await expect(learner.id(/^attempt-/)).toHaveCount(7);
  await expect(learner.id(/^attempt-/).first()).toHaveAttribute('data-testid', 'attempt-7');
  await learner.openAttempt(1);
  await learner.id('answer-removed-question').click();
  await expect(learner.text('Your score is unchanged')).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`a whole 60-question exam fits the screen and is scored, in ${colorScheme}`, async ({
    learner,
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await learner.open();
    await learner.tab('Exams');
    await learner.pick('Length', '60 questions');
    await learner.tap('Start exam');
    for (let position = 0; position < 60; position += 1) {
      if (position > 0) await learner.tap('Next');
      const { id } = await learner.choose(position % 4 > 0);
      expect.soft(await page.evaluate(layoutFaults), id).toEqual([]);
    }
    await learner.submit();
    await expect(learner.id('exam-score')).toHaveText('45 of 60 · 75%');
  });
}

test('a press that slides off a grid cell goes nowhere', async ({ learner, page }) => {
  await learner.open();
  await learner.startExam();
  const first = await learner.question();
  await learner.tap('Question grid');
  await learner.button('Question 7, unanswered').hover();
  await page.mouse.down();
  await expect(page.getByText('Question 7 of 20')).toBeAttached();
  await learner.text('All questions').hover();
  await page.mouse.up();
  await learner.tap('Hide question grid');
  await expect(learner.text('Question 1 of 20')).toBeVisible();
  await expect(learner.id(`question-${first.id}`)).toBeFocused();
});
