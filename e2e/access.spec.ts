import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { layoutFaults } from './layoutFaults';
import { tour } from './tour';

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious on any screen in ${colorScheme}`, async ({ learner, page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await tour(learner, async (screen) => {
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

test('at 200% text on a 320 pt screen nothing is clipped and every button can be reached', async ({
  learner,
  page,
}) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await (
    await page.context().newCDPSession(page)
  ).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await tour(learner, async (screen) => {
    if (screen === 'today')
      await expect(learner.text('Start review')).toHaveCSS('font-size', '32px');
    expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
    const dialog = page.getByRole('dialog');
    const buttons = await ((await dialog.count()) > 0 ? dialog : page)
      .getByRole('button', { disabled: false })
      .all();
    for (const button of new Set([...buttons.slice(0, 6), ...buttons.slice(-6)]))
      await button.click({ trial: true });
  });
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
      return seen;
    });
    await learner.tap('Start review');
    await learner.answer([true]);
    await learner.leave();
    expect(await motions.evaluate((seen) => [...seen])).toEqual(
      reducedMotion === 'reduce' ? [] : ['scroll', 'fade'],
    );
  });
}
