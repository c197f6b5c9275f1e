import { expect, test } from './fixtures';
import { times } from './learner';

test.beforeEach(({ learner }) => learner.open());

test('the verdict is brought into view, above a main button that stays in reach', async ({
  learner,
}) => {
  await learner.tap('Start review');
  await learner.answer([true]);
  await learner.check(false);
  await expect(learner.text('The right answer is')).toBeInViewport({ ratio: 1 });
  await expect(learner.button('Next')).toBeInViewport({ ratio: 1 });
  await learner.tap('Next');
  await expect(
    learner
      .id(/^question-/)
      .locator('div')
      .first(),
  ).toBeInViewport();
});

test('double taps do one thing each', async ({ learner }) => {
  await learner.button('Start review').dblclick();
  await learner.choose(true);
  await learner.button('Check').dblclick();
  await expect(learner.id('explanation')).toBeVisible();
  await learner.button('Next').dblclick();
  await expect(learner.text('2/10')).toBeVisible();
  expect(await learner.stored('reviews')).toMatchObject([{ rows: { length: 1 } }]);
});

test('the browser’s back button asks first, and forward does not revive the session', async ({
  learner,
  page,
}) => {
  await learner.tap('Start review');
  await learner.check(true);
  await page.evaluate(() => history.back());
  await learner.id('dialog-cancel').click();
  await expect(learner.id('explanation')).toBeVisible();
  await page.evaluate(() => history.back());
  await learner.confirm();
  await expect(learner.text('0 due · 9 new')).toBeVisible();
  await expect(page).toHaveURL(/Today/);
  await page.goForward();
  await expect(page).toHaveURL(/Today/);
  await expect(learner.id('explanation')).toHaveCount(0);
});

test('options move between showings', async ({ learner }) => {
  const orders = new Set();
  for (let showing = 0; showing < 6; showing += 1) {
    await learner.tap('Start review');
    await learner.question();
    orders.add(String(await learner.optionOrder()));
    await learner.leave();
  }
  expect(orders.size).toBeGreaterThan(1);
});

test('Weak spots says why it is empty, and later leads with a missed question', async ({
  learner,
}) => {
  await learner.tab('Practice');
  await expect(learner.text(/Nothing to offer yet/)).toBeVisible();
  await learner.id('topic-advanced').click();
  const [, missed] = await learner.answer([true, false]);
  await learner.leave();
  await learner.tap('Weak spots');
  await expect(learner.id(`question-${missed}`)).toBeVisible();
});

test('a setting out of range changes nothing, even typed key by key', async ({ learner, page }) => {
  await learner.tap('Settings');
  await learner.pick('Day start hour', '6:00 am');
  await page.getByLabel('New cards per day').clear();
  await page.keyboard.type('75');
  await expect(page.getByRole('alert')).toHaveText(/from 0 to 50\. It is still 10\./);
  expect(await learner.stored('settings')).toMatchObject([{ newPerDay: 10, dayStartHour: 6 }]);
});

test('once open, review and exams need no connection and never load Skia', async ({
  learner,
  page,
  context,
}) => {
  await learner.tap('Settings');
  await learner.tap('Back');
  const loaded = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  page.on('request', (request) => loaded.push(request.url()));
  await context.setOffline(true);
  await learner.tap('Start review');
  await learner.answer(times(10, true));
  await learner.tap('Done');
  await learner.startExam();
  await learner.submit();
  await learner.tap('Back');
  await expect(learner.id('attempt-1')).toBeVisible();
  expect(loaded.filter((url) => /skia|canvaskit/i.test(url))).toEqual([]);
  await learner.tab('Progress');
  await expect(learner.id(/^cell-/)).toHaveCount(32);
  expect(loaded.some((url) => /skia/i.test(url))).toBe(true);
});
