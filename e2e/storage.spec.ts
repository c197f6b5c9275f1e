import { expect, test } from './fixtures';
import { Learner, times } from './learner';

/** Makes a storage method throw while `window.isBroken` is true. */
function breakStorage(method) {
  const working = Storage.prototype[method];
  window.isBroken = true;
  Storage.prototype[method] = function (...args) {
    if (window.isBroken) throw new DOMException('Broken', 'QuotaExceededError');
    return working.apply(this, args);
  };
}

test.beforeEach(({ learner }) => learner.open());

test('an answer survives the app being killed right after Check', async ({
  learner,
  context,
  site,
}) => {
  await learner.tap('Start review');
  await learner.choose(true);
  await learner.tap('Check');
  await learner.page.close();
  const reopened = new Learner(await context.newPage(), site);
  await reopened.open();
  await expect(reopened.text('0 due · 9 new')).toBeVisible();
});

test('with every write failing, one toast shows, a review and an exam go on, and nothing is lost', async ({
  learner,
  page,
}) => {
  await page.evaluate(breakStorage, 'setItem');
  await learner.tap('Start review');
  await learner.answer([true]);
  await expect(page.getByRole('alert')).toContainText('Couldn’t save your progress');
  await page.clock.runFor(7000);
  await learner.answer(times(9, true));
  await learner.tap('Done');
  await learner.startExam();
  await learner.fillIn([true, true]);
  await learner.submit();
  await learner.tap('Back');
  await learner.openAttempt(1);
  await learner
    .id(/^answer-/)
    .first()
    .click();
  await expect(learner.text('Your answer, correct')).toBeVisible();
  expect(await page.getByRole('alert').count()).toBe(0);

  await page.evaluate('isBroken = false');
  await learner.setVisibility('visible');
  await learner.open();
  await expect(learner.text('All caught up')).toBeVisible();
  expect(await learner.stored('attempt:')).toMatchObject([{ score: 2 }]);
});

test.describe('with one answer stored', () => {
  test.beforeEach(async ({ learner }) => {
    await learner.tap('Start review');
    await learner.answer([true]);
  });

  test('a failed read offers to try again', async ({ learner, page }) => {
    await page.addInitScript(breakStorage, 'getItem');
    await page.reload();
    await expect(learner.text('Couldn’t read your progress')).toBeVisible();
    await page.evaluate('isBroken = false');
    await learner.tap('Try again');
    await expect(learner.text('0 due · 9 new')).toBeVisible();
  });

  test('a corrupt record is reported, and the rest loads', async ({ learner, page }) => {
    await page.evaluate(() => localStorage.setItem('trees:settings', '{'));
    await learner.open();
    await expect(page.getByRole('alert')).toContainText('kept aside');
    await expect(learner.text('0 due · 9 new')).toBeVisible();
  });

  test('a newer format gets its message', async ({ learner, page }) => {
    await page.evaluate(() => localStorage.setItem('trees:format', '2'));
    await page.reload();
    await expect(learner.text('This progress needs a newer app')).toBeVisible();
  });

  test('after flying west into yesterday, the answer still counts for its own day', async ({
    learner,
    page,
  }) => {
    await learner.leave();
    const landIn = async (timeZone) => {
      // As on a phone: Intl learns of the new zone, and Date does not.
      await page.evaluate((zone) => {
        const { DateTimeFormat } = Intl;
        Intl.DateTimeFormat = function (locale, options) {
          return new DateTimeFormat(locale, { timeZone: zone, ...options });
        };
      }, timeZone);
      await learner.setVisibility('visible');
    };
    await landIn('Pacific/Pago_Pago');
    await expect(learner.text('0 due · 10 new')).toBeVisible();
    await landIn('Europe/London');
    await expect(learner.text('0 due · 9 new')).toBeVisible();
  });

  test('two tabs never overwrite each other', async ({ learner, context, site }) => {
    const second = new Learner(await context.newPage(), site);
    await second.open();
    await expect(learner.text('Open in another tab')).toBeVisible();
    await second.tap('Start review');
    await second.answer([true, true]);
    await learner.tap('Use this tab');
    await expect(second.text('Open in another tab')).toBeVisible();
    await learner.tap('Start review');
    await learner.answer([true]);
    expect(await learner.stored('reviews')).toMatchObject([{ rows: { length: 4 } }]);
    expect(await learner.stored('card:')).toHaveLength(4);
  });
});
