import { streakOn, withDay } from './streak';

const runsOf = (...days) => days.map((day) => `2027-03-${day}`).reduce(withDay, []);

test.each([
  ['stands in the morning before the challenge', '2027-03-13', 3],
  ['counts today', '2027-03-12', 3],
  ['survives flying west into yesterday', '2027-03-11', 3],
  ['is 0 after a missed day', '2027-03-14', 0],
])('the streak %s', (_, today, streak) => {
  expect(streakOn(runsOf('07', '10', '11', '12'), today)).toBe(streak);
});

test('days join up in any order, and count once', () => {
  expect(runsOf('12', '10', '11', '11', '08')).toEqual([
    ['2027-03-08', '2027-03-08'],
    ['2027-03-10', '2027-03-12'],
  ]);
});
