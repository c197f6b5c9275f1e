import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function feelVerdict(correct: boolean): void {
  const { Success, Error: Failure } = NotificationFeedbackType;
  // A device that cannot vibrate is no reason to disturb a session.
  notificationAsync(correct ? Success : Failure).catch(() => undefined);
}
