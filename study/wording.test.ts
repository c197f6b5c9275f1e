import { countdownText, dueText, durationText, waitInWords } from './wording';

test.each([
  ['2027-03-10T08:00Z', 'now'],
  ['2027-03-10T09:10Z', 'today at 2:55 pm'],
  ['2027-03-10T18:15Z', 'tomorrow at 12:00 am'],
  ['2027-03-13T22:15Z', 'Sun 14 Mar at 4:00 am'],
])('%s is due "%s" in Kathmandu', (due, words) => {
  expect(dueText(Date.parse(due), Date.parse('2027-03-10T09:00Z'), 'Asia/Kathmandu')).toBe(words);
});

test('lengths of time are worded', () => {
  expect([59_600, 61_000, 4000].map(durationText)).toEqual(['1 min', '1 min 1 sec', '4 sec']);
  expect([1, 5_400_000].map(countdownText)).toEqual(['00:01', '90:00']);
  expect([600_000, 86_400_000].map(waitInWords)).toEqual(['10 minutes', '1 day']);
});
