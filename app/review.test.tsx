import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AppState } from 'react-native';

import * as bank from '@/services/bank';
import { choose, confirm, installApp, openApp, pass, press, tap } from '@/testing/phone';

beforeEach(installApp);

async function check(isRight) {
  await choose(isRight);
  await tap('Check');
}

test('a review runs from Today to its summary, and a missed card comes back', async () => {
  expect(screen.getByText('0 due · 10 new')).toBeOnTheScreen();
  await tap('Start review');
  await check(false);
  expect(screen.getByLabelText('Again, back in 10 minutes')).toBeChecked();
  expect(screen.getByLabelText('Good, back in 2 days')).toBeDisabled();
  await tap('Next');
  for (let position = 2; position <= 10; position += 1) {
    expect(screen.getByText(`${position}/10`)).toBeOnTheScreen();
    await check(true);
    expect(screen.getByLabelText('Good, back in 2 days')).toBeChecked();
    await tap('Next');
  }
  expect(screen.getByText('9 of 10 right')).toBeOnTheScreen();
  await press(screen.getByTestId(/^answer-/));
  expect(screen.getByTestId('explanation')).toHaveTextContent(/Wrong.*Remember/);
  await tap('Back');
  await tap('Done');
  expect(screen.getByText('All caught up')).toBeOnTheScreen();
  await pass(10 * 60_000);
  expect(screen.getByText('1 due · 0 new')).toBeOnTheScreen();
});

test('a double tap on Check does not skip the explanation, and leaving asks first', async () => {
  await tap('Start review');
  await choose(true);
  fireEvent.press(screen.getByLabelText('Check'));
  fireEvent.press(screen.getByLabelText('Next'));
  expect(screen.getByTestId('explanation')).toBeOnTheScreen();
  await tap('Leave session');
  expect(screen.getByText('Leave this session?')).toBeOnTheScreen();
  await confirm();
  screen.unmount();
  await openApp();
  expect(screen.getByText('0 due · 9 new')).toBeOnTheScreen();
});

test('haptics follow the setting, which sits beside the independence notice', async () => {
  await tap('Start review');
  await check(false);
  await tap('Leave session');
  await confirm();
  await tap('Settings');
  expect(screen.getByText(/independent study aid/)).toBeOnTheScreen();
  await tap('Haptics');
  await tap('Back');
  await tap('Start review');
  await check(true);
  expect(notificationAsync.mock.calls).toEqual([['error']]);
});

test('a failed write is tried again on return to the foreground', async () => {
  await tap('Start review');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Disk full'));
  await check(true);
  expect(screen.getByText('Couldn’t save your progress')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('trees:card:fun-basics-1')).toBeNull();
  for (const [event, listener] of AppState.addEventListener.mock.calls) {
    if (event === 'change') listener('active');
  }
  await pass(0);
  expect(JSON.parse(await AsyncStorage.getItem('trees:card:fun-basics-1')).reps).toBe(1);
});

test('an error while drawing shows a way back', async () => {
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(bank, 'questionById').mockReturnValue({}),
  ];
  await tap('Start review');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  spies.forEach((spy) => spy.mockRestore());
  await tap('Back to Today');
  expect(screen.getByText('0 due · 10 new')).toBeOnTheScreen();
});
