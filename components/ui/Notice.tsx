import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  testID?: string;
  action?: { label: string; onPress: () => void };
}

/** An empty or failed state, with what to do next. */
export function Notice({ icon, title, message, action, testID }: NoticeProps): ReactElement {
  return (
    <Card testID={testID} style={styles.card}>
      <IconTile name={icon} />
      <AppText variant="section" role="heading" aria-level={2} style={styles.centred}>
        {title}
      </AppText>
      <AppText variant="note" color="secondary" style={styles.centred}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.button} />}
    </Card>
  );
}

export function ReadFailure({
  subject,
  onRetry,
}: {
  subject: string;
  onRetry: () => void;
}): ReactElement {
  return (
    <Notice
      icon="alert-circle-outline"
      title={`Couldn’t load ${subject}`}
      message="Nothing has been changed or deleted."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.xl, gap: space.sm },
  centred: { textAlign: 'center', alignSelf: 'stretch' },
  button: { alignSelf: 'stretch', marginTop: space.sm },
});
