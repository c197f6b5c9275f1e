import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App, start } from '@/app/App';
import { DOUBLE_TAP_MS } from '@/components/ui/TapGuard';
import { useToasts } from '@/stores/toast';

import { optionFor, START_MS } from './device';

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function openApp() {
  await start();
  render(<App />);
  await pass(DOUBLE_TAP_MS);
}

export async function installApp() {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: START_MS });
  useToasts.setState({ toasts: [] });
  await AsyncStorage.clear();
  await openApp();
}

export async function press(element) {
  fireEvent.press(element);
  await pass(0);
  await pass(DOUBLE_TAP_MS);
}

export const tap = (label) => press(screen.getByLabelText(label));
export const confirm = () => press(screen.getByTestId('dialog-confirm'));
export const shownId = () => screen.getByTestId(/^question-/).props.testID.replace('question-', '');
export const choose = (isRight) =>
  press(screen.getByTestId(`option-${optionFor(shownId(), isRight)}`));
