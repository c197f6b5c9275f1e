import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import type { Obstacle } from '@/stores/launch';

type Cause = Obstacle | 'crash';

const WORDS: Record<Cause, { title: string; message: string; retry?: string }> = {
  'read-failed': {
    title: 'Couldn’t read your progress',
    message: 'The device’s storage didn’t answer. Nothing has been changed or deleted.',
    retry: 'Try again',
  },
  'newer-format': {
    title: 'This progress needs a newer app',
    message:
      'It was saved by a later version, and has been left untouched. Update the app to carry on.',
  },
  'other-tab': {
    title: 'Open in another tab',
    message: 'The app works in one tab at a time, so that neither overwrites the other’s progress.',
    retry: 'Use this tab',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. The answers you gave are kept.',
    retry: 'Back to Today',
  },
};

export function ObstacleScreen({
  cause,
  onRetry,
}: {
  cause: Cause;
  onRetry: () => void;
}): ReactElement {
  const { title, message, retry } = WORDS[cause];
  return (
    <Screen>
      <PageHeader eyebrow="Tree Data Structures Study" title="Paused" />
      <Notice
        icon="alert-circle-outline"
        title={title}
        message={message}
        action={retry ? { label: retry, onPress: onRetry } : undefined}
      />
    </Screen>
  );
}
