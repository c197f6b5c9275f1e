import questions from '../assets/questions.json';
import { expect, test } from './fixtures';
import { DAY, Learner, MINUTE, MORNING, times } from './learner';

const daysOut = ({ due, lastReview }) => (Date.parse(due) - Date.parse(lastReview)) / DAY;

test.beforeEach(({ learner }) => learner.open());

test('check 1: a fresh install shows 0 due and 10 new, with no sign-in', async ({ learner }) => {
  await expect(learner.text('0 due · 10 new')).toBeVisible();
  await expect(learner.text(/^Welcome/)).toBeVisible();
  await expect(learner.text(/sign.?in|log.?in|account/i)).toHaveCount(0);
});

test('check 2: ten answers lead to a summary, then All caught up', async ({ learner }) => {
  await learner.tap('Start review');
  await learner.answer([false, ...times(9, true)]);
  for (const words of ['9 of 10 right', 'Time taken', /^today at 9:1\d am$/])
    await expect(learner.text(words)).toBeVisible();
  await learner.tap('Done');
  await expect(learner.id('new-count')).toHaveText('0');
  await expect(learner.text(/All caught up\s+Next review due today at 9:1\d am/)).toBeVisible();
});

test('check 3: a wrong answer forces Again, adds a lapse and is due in 10 minutes', async ({
  learner,
  page,
}) => {
  await learner.tap('Start review');
  await learner.check(false);
  await expect(learner.grade('Again')).toBeChecked();
  for (const grade of ['Hard', 'Good', 'Easy']) await expect(learner.grade(grade)).toBeDisabled();
  const [card] = await learner.stored('card:');
  expect([card.lapses, daysOut(card)]).toEqual([1, (10 * MINUTE) / DAY]);
  await learner.leave();
  await expect(learner.id('due-count')).toHaveText('0');
  await page.clock.fastForward(10 * MINUTE);
  await expect(learner.id('due-count')).toHaveText('1');
});

test('check 4: Good is a day or more out, and a lower retention gives longer intervals', async ({
  learner,
  page,
}) => {
  await learner.tap('Start review');
  const { id } = await learner.check(true);
  await expect(learner.grade('Good')).toBeChecked();
  expect((await learner.stored(`card:${id}`)).map(daysOut)).toEqual([2]);
  await learner.leave();
  await learner.tap('Settings');
  await learner.pick('Target retention', '80%');

  await page.clock.fastForward(2 * DAY);
  await learner.open();
  await learner.tap('Start review');
  await learner.check(true);
  // Its stability is now 7.1 days, which would give 7 days at 90%.
  expect((await learner.stored(`card:${id}`)).map(daysOut)).toEqual([16]);
});

test('check 5: the challenge starts a streak, which a missed day ends', async ({
  learner,
  page,
}) => {
  await learner.id('challenge-card').click();
  await learner.answer([true, false, true, true, true]);
  await learner.tap('Done');
  await expect(learner.id('challenge-card')).toContainText('Done');
  await expect(learner.id('streak')).toHaveText('1');
  await learner.id('challenge-card').click();
  await expect(learner.id(/^answer-/)).toHaveCount(5);
  await learner.tap('Done');
  await page.clock.setSystemTime(MORNING + 2 * DAY);
  await expect(learner.id('streak')).toHaveText('0');
  await expect(learner.id('challenge-card')).toContainText('Not done');
});

test('check 6: a day’s challenge has the same five, also after reinstalling', async ({
  learner,
  browser,
  site,
}) => {
  await learner.id('challenge-card').click();
  const first = await learner.answer([true, false]);
  await learner.leave();
  await learner.id('challenge-card').click();
  const rest = await learner.answer(times(3, true));

  const reinstalled = new Learner(await browser.newPage(), site);
  await reinstalled.page.clock.install({ time: MORNING + 600 * MINUTE });
  await reinstalled.open();
  await reinstalled.tap('Start review');
  await reinstalled.answer([false, false]);
  await reinstalled.leave();
  await reinstalled.id('challenge-card').click();
  expect(await reinstalled.answer(times(5, true))).toEqual([...first, ...rest]);
  await reinstalled.page.close();
});

test('check 7: an exam left in the background past its limit is expired and scored', async ({
  learner,
  page,
}) => {
  await learner.startExam();
  await learner.fillIn([true, true, false]);
  await learner.setVisibility('hidden');
  await page.clock.setSystemTime(MORNING + 35 * MINUTE);
  await learner.setVisibility('visible');
  await expect(learner.id('exam-score')).toHaveText('2 of 20 · 10%');
  await expect(learner.text(/^Unanswered$/)).toHaveCount(17);
  expect(await learner.stored('attempt:')).toMatchObject([{ status: 'expired', score: 2 }]);
});

test('check 8: a result has topics and explanations, and cards are unchanged', async ({
  learner,
}) => {
  await learner.tap('Start review');
  await learner.answer([true, false]);
  await learner.leave();
  const before = [await learner.stored('card:'), await learner.stored('reviews')];
  await learner.startExam();
  const ids = await learner.fillIn([false, ...times(19, true)]);
  await learner.submit();

  const asked = questions.filter(({ id }) => ids.includes(id));
  for (const topic of new Set(asked.map((question) => question.topic))) {
    const inTopic = asked.filter((question) => question.topic === topic);
    const right = inTopic.filter(({ id }) => id !== ids[0]);
    await expect(learner.id(`topic-score-${topic}`)).toContainText(
      `${right.length} of ${inTopic.length}`,
    );
  }
  await learner.id(`answer-${ids[0]}`).click();
  await expect(learner.text(/^(Your answer, wrong|Right answer)$/)).toHaveCount(2);
  for (const id of ids.slice(1)) {
    await learner.tap('Next');
    await expect(learner.id(`question-${id}`)).toBeVisible();
    await expect(learner.id('explanation')).toContainText('Remember:');
  }
  expect([await learner.stored('card:'), await learner.stored('reviews')]).toEqual(before);
});

test('check 9: wrong answers show low mastery, drawn by Skia, and other topics stay grey', async ({
  learner,
  page,
}) => {
  await learner.tab('Practice');
  await learner.id('topic-pitfalls').click();
  await learner.answer(times(10, false));
  await learner.tap('Done');
  await expect(learner.id('topic-pitfalls')).toContainText(/10 of 40 seen.*0% right/);
  await learner.tab('Progress');
  await expect(learner.id('cell-pitfalls-recursion')).toHaveAccessibleName(/mastery 0$/);
  await expect(learner.id(/^cell-(?!pitfalls)/)).toHaveText(times(24, 'not started'));
  await expect(learner.id('accuracy-chart')).toHaveAccessibleName(
    'Daily accuracy: 10 March, 0 percent',
  );

  // The cells themselves are transparent, so these colours can only come from the canvas.
  const colourOf = async (cell) => {
    const { x, y } = await learner.id(cell).boundingBox();
    const png = await page.screenshot({ clip: { x: x + 20, y: y + 4, width: 1, height: 1 } });
    return page.evaluate(
      async (bytes) => {
        const pen = new OffscreenCanvas(1, 1).getContext('2d');
        pen.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
        return [...pen.getImageData(0, 0, 1, 1).data];
      },
      [...png],
    );
  };
  await expect.poll(() => colourOf('cell-pitfalls-recursion')).toEqual([0xfc, 0xa5, 0xa5, 255]);
  expect(await colourOf('cell-advanced-bst')).toEqual([0xed, 0xef, 0xf2, 255]);

  await learner.id('cell-advanced-tries').click();
  expect(await learner.question()).toMatchObject({ topic: 'advanced', subtopic: 'tries' });
  await expect(learner.text('1/10')).toBeVisible();
});

for (const pointer of ['finger', 'mouse']) {
  test(`check 10: an attempt swiped away by ${pointer} is gone after a restart`, async ({
    learner,
    page,
  }) => {
    for (let exam = 0; exam < 2; exam += 1) {
      await learner.startExam();
      await learner.submit();
      await learner.tap('Back');
    }
    await expect(learner.id('swipe-action')).toHaveCount(2);
    await learner.id('attempt-1').scrollIntoViewIfNeeded();
    const { y } = await learner.id('attempt-1').boundingBox();
    const input = await page.context().newCDPSession(page);
    const send = (phase, x) =>
      pointer === 'finger'
        ? input.send('Input.dispatchTouchEvent', {
            type: ['touchStart', 'touchMove', 'touchEnd'][phase],
            touchPoints: phase < 2 ? [{ x, y: y + 30 }] : [],
          })
        : input.send('Input.dispatchMouseEvent', {
            type: ['mousePressed', 'mouseMoved', 'mouseReleased'][phase],
            x,
            y: y + 30,
            button: 'left',
            clickCount: 1,
          });
    await send(0, 270);
    for (let x = 260; x >= 120; x -= 10) await send(1, x);
    await send(2, 120);
    await learner.confirm();
    await expect(learner.id('attempt-1')).toHaveCount(0);

    await learner.open();
    await learner.tab('Exams');
    await expect(learner.id('attempt-2')).toBeVisible();
    await expect(learner.id(/^attempt-/)).toHaveCount(1);
  });
}

test('check 11: a reset empties cards, logs, exams and the streak', async ({ learner, page }) => {
  await learner.id('challenge-card').click();
  await learner.answer(times(5, true));
  await learner.tap('Done');
  await learner.startExam();
  await learner.submit();
  await learner.open();
  await learner.tap('Settings');
  await page.getByLabel('New cards per day').fill('7');
  await learner.tap('Reset all progress');
  await learner.confirm();
  await expect(learner.text(/nothing was deleted/)).toBeVisible();
  expect(await learner.stored('card:')).toHaveLength(5);
  await page.getByRole('textbox', { name: /RESET/ }).fill(' reset ');
  await learner.confirm();

  await learner.open();
  await expect(learner.text('0 due · 7 new')).toBeVisible();
  await expect(learner.id('streak')).toHaveText('0');
  for (const prefix of ['card:', 'reviews', 'attempt', 'answers'])
    expect(await learner.stored(prefix)).toEqual([]);
  await learner.tab('Exams');
  await expect(learner.text('No exams yet')).toBeVisible();
});

test('check 12: there are 160 whole questions across four topics', async ({ learner }) => {
  expect(new Set(questions.map(({ id }) => id)).size).toBe(160);
  const isWhole = ({ explanation, options, correctIndex }) =>
    explanation.length > 0 && options.length >= 2 && options.length <= 5 && correctIndex in options;
  expect(questions.filter((question) => !isWhole(question))).toEqual([]);
  await learner.tab('Practice');
  await expect(learner.id(/^topic-/)).toContainText(times(4, '0 of 40 seen'));
});
