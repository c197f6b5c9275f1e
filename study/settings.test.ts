import { DEFAULT_SETTINGS, isResetWord, parseWholeNumber, settingsProblem } from './settings';

test.each([' 12 ', '012', '１２'])('"%s" is read as 12', (typed) => {
  expect(parseWholeNumber(typed)).toBe(12);
});

test.each(['', '51', '-1', '2.5', '1e1', '0x10', 'ten'])('"%s" new cards are refused', (typed) => {
  expect(settingsProblem({ ...DEFAULT_SETTINGS, newPerDay: parseWholeNumber(typed) })).toBe(
    'New cards per day must be a whole number from 0 to 50.',
  );
});

test('retention and the day start hour have limits', () => {
  expect(settingsProblem({ ...DEFAULT_SETTINGS, targetRetention: 0.96 })).toMatch('80% to 95%');
  expect(settingsProblem({ ...DEFAULT_SETTINGS, dayStartHour: 7 })).toMatch('0 to 6');
  expect(
    settingsProblem({ ...DEFAULT_SETTINGS, newPerDay: 0, targetRetention: 0.8, dayStartHour: 6 }),
  ).toBeNull();
});

test('the reset word is taken in any case, with spaces around it', () => {
  expect(['RESET', ' reset ', 'Reset\n', '', 'rest'].map(isResetWord)).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
});
