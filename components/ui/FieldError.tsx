import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { AppText } from './AppText';

export function FieldError({
  message,
  color = 'wrong',
}: {
  message: string;
  color?: ColorName;
}): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <AppText variant="small" color={color} role="alert">
      {message}
    </AppText>
  );
}
