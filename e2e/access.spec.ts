import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { layoutFaults } from './layoutFaults';
import { Learner } from './learner';
import { tour } from './tour';

/** The screens that stand in for the app when something is wrong. */
async function obstacleTour(learner, stop) {
  const { page } = learner;
  const stopAt = async (title) => {
    await expect(learner.text(title)).toBeVisible();
    await stop(title);
  };
  await learner.open();
  await learner.tab('Exams');
  // The exam's timer pads its digits while it is being drawn.
  await page.evaluate('window.padStart = "".padStart; String.prototype.padStart = null');
  await learner.tap('Start exam');
  await expect(learner.text('Something went wrong')).toBeVisible();
  await page.evaluate('String.prototype.padStart = padStart; null');
  await stop('Something went wrong');
  await learner.tap('Back to Today');
  await expect(learner.id('due-count')).toBeVisible();

  const second = new Learner(await page.context().newPage(), learner.url);
  await second.open();
  await second.page.close();
  await stopAt('Open in another tab');

  await page.evaluate('window.getItem = localStorage.getItem; Storage.prototype.getItem = null');
  await learner.tap('Use this tab');
  await stopAt('Couldn’t read your progress');

  await page.evaluate('Storage.prototype.getItem = getItem; localStorage["trees:format"] = 2');
  await learner.tap('Try again');
  await stopAt('This progress needs a newer app');
}

const TOURS = Object.entries({ screen: tour, 'failure screen': obstacleTour });

for (const [kind, visit] of TOURS) {
  for (const colorScheme of ['light', 'dark']) {
    test(`axe finds nothing serious on any ${kind} in ${colorScheme}`, async ({
      learner,
      page,
    }) => {
      test.slow();
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      await visit(learner, async (screen) => {
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations.filter(
          ({ impact }) => impact === 'serious' || impact === 'critical',
        );
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 120)}`),
            screen,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
      });
    });
  }

  test(`at 200% text and 320 pt no ${kind} is clipped and every button can be reached`, async ({
    learner,
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width: 320, height: 568 });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await (
      await page.context().newCDPSession(page)
    ).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await visit(learner, async (screen) => {
      if (screen === 'today')
        await expect(learner.text('Start review')).toHaveCSS('font-size', '32px');
      expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
      const dialog = page.getByRole('dialog');
      const buttons = await ((await dialog.count()) > 0 ? dialog : page)
        .getByRole('button', { disabled: false })
        .all();
      for (const button of buttons) await button.click({ trial: true });
    });
  });
}

test('feedback, grades, flags and heatmap cells are spoken in full words', async ({
  learner,
  page,
}) => {
  await learner.open();
  await learner.tap('Start review');
  const { correctIndex, options } = await learner.check(false);
  await expect.soft(page.locator(':focus')).toContainText(/Wrong.*The right answer is: ./);
  await expect.soft(learner.id(`option-${correctIndex}`)).toHaveAccessibleName(/.\. Right answer$/);
  await expect
    .soft(learner.id(`option-${(correctIndex + 1) % options.length}`))
    .toHaveAccessibleName(/.\. Your answer, wrong$/);
  await expect.soft(learner.grade('Again')).toHaveAccessibleName('Again, back in 10 minutes');
  await learner.leave();

  await learner.tab('Progress');
  await expect
    .soft(learner.id('cell-fundamentals-basics'))
    .toHaveAccessibleName('Fundamentals, Basics, mastery 0');
  await expect
    .soft(learner.id('cell-pitfalls-recursion'))
    .toHaveAccessibleName('Common Pitfalls, Recursion, not started');

  await learner.startExam();
  await learner.tap('Flag for later');
  await expect.soft(learner.button('Flagged for later. Remove flag')).toBeVisible();
  await learner.tap('Question grid');
  await expect.soft(learner.button('Question 1, unanswered, flagged, current')).toBeVisible();
});

test('what is built ahead of a tap cannot be seen, heard or tabbed to', async ({
  learner,
  page,
}) => {
  const expectUnreachable = async (words) => {
    await expect(page.getByText(words)).toBeAttached();
    await expect(page.getByText(words)).toBeHidden();
    expect(await page.locator('body').ariaSnapshot()).not.toContain(words);
    for (let presses = 0; presses < 20; presses += 1) {
      await page.keyboard.press('Tab');
      await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
    }
  };
  await learner.open();
  await learner.tap('Start review');
  await learner.choose(false);
  await expectUnreachable('The right answer is');
  await learner.leave();
  await learner.startExam();
  await expectUnreachable('All questions');
  await learner.tap('Question grid');
  await expectUnreachable('Flag for later');
});

test('a review and an exam can be done by keyboard', async ({ learner, page }) => {
  const operate = async (control, key = 'Enter') => {
    await expect(control).toBeVisible();
    for (
      let presses = 0;
      presses < 40 && !(await control.evaluate((element) => element === document.activeElement));
      presses += 1
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    await page.keyboard.press(key);
  };
  const chooseRight = async () =>
    operate(learner.id(`option-${(await learner.question()).correctIndex}`), 'Space');

  await learner.open();
  await operate(learner.button('Start review'));
  for (let position = 0; position < 10; position += 1) {
    await chooseRight();
    await operate(learner.button('Check'));
    await expect(page.locator(':focus')).toContainText('Correct');
    await operate(learner.grade('Easy'), 'Space');
    await expect(learner.grade('Easy')).toHaveAccessibleName('Easy, back in 6 days');
    await expect(learner.grade('Easy')).toBeChecked();
    await operate(learner.button('Next'));
  }
  await operate(learner.button('Done'));
  await operate(page.getByRole('tab', { name: 'Exams' }));
  await operate(learner.button('Start exam'));
  await chooseRight();
  await operate(learner.button('Question grid'));
  await operate(learner.button('Question 5, unanswered'));
  await chooseRight();
  await operate(learner.button('Submit'));
  await operate(learner.id('dialog-confirm'));
  await expect(learner.id('exam-score')).toHaveText('2 of 20 · 10%');
});

for (const reducedMotion of ['reduce', 'no-preference']) {
  test(`motion follows the system’s setting: ${reducedMotion}`, async ({ learner, page }) => {
    await page.emulateMedia({ reducedMotion });
    await learner.open();
    const motions = await page.evaluateHandle(() => {
      const seen = new Set();
      const { scroll } = Element.prototype;
      Element.prototype.scroll = function (options) {
        if (options.behavior === 'smooth') seen.add('scroll');
        scroll.call(this, options);
      };
      addEventListener('animationstart', () => seen.add('fade'));
      new MutationObserver(() => {
        const toast = document.querySelector('[role=alert]');
        if (toast?.style.transform.includes('-')) seen.add('drop');
      }).observe(document.body, { subtree: true, childList: true });
      return seen;
    });
    await learner.tap('Start review');
    await learner.answer([true]);
    await learner.leave();
    // A write that fails brings a toast.
    await page.evaluate('Storage.prototype.setItem = null');
    await learner.startExam();
    await expect(page.getByRole('alert')).toBeVisible();
    expect(await motions.evaluate((seen) => [...seen])).toEqual(
      reducedMotion === 'reduce' ? [] : ['scroll', 'fade', 'drop'],
    );
  });
}
