import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { choose, confirm, installApp, pass, press, shownId, tap } from '@/testing/phone';

beforeEach(async () => {
  await installApp();
  await tap('Exams');
});

async function pick(field, index) {
  if (Platform.OS === 'ios') await tap(new RegExp(`^${field},`));
  const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.prompt === field);
  fireEvent(picker, 'valueChange', null, index);
}

test('an exam is sat, left, resumed, submitted, read through and deleted', async () => {
  expect(screen.getByText('No exams yet')).toBeOnTheScreen();
  await tap('Start exam');
  const firstId = shownId();
  await choose(true);
  await tap('Next');
  await choose(false);
  await tap('Flag for later');
  await tap('Leave exam');
  await confirm();
  await tap('Resume exam');
  await tap('Question grid');
  await tap('Question 2, answered, flagged');
  expect(screen.queryByLabelText(/Your answer|Right answer/)).toBeNull();

  await tap('Submit');
  expect(screen.getByText(/18 unanswered, 1 flagged/)).toBeOnTheScreen();
  await confirm();
  expect(screen.getByTestId('exam-score')).toHaveTextContent('1 of 20 · 5%');
  await press(screen.getByTestId(`answer-${firstId}`));
  expect(screen.getByLabelText(/Your answer, correct/)).toBeOnTheScreen();
  await tap('Next');
  expect(screen.getByLabelText(/Your answer, wrong/)).toBeOnTheScreen();
  expect(notificationAsync).not.toHaveBeenCalled();
  await tap('Back');
  await tap('Back');
  await tap(/^Delete the exam/);
  await confirm();
  expect(screen.getByText('No exams yet')).toBeOnTheScreen();
});

test('the pickers size the exam, and it submits itself when time runs out', async () => {
  await pick('Length', 2);
  await pick('Topics', 3);
  expect(screen.getByText(/Time limit: 60 minutes/)).toBeOnTheScreen();
  await tap('Start exam');
  await choose(true);
  jest.setSystemTime(Date.now() + 60 * 60_000);
  await pass(1000);
  expect(screen.getByTestId('exam-score')).toHaveTextContent('1 of 40 · 3%');
  expect(screen.getByText(/Time ran out after 60 min/)).toBeOnTheScreen();
});
