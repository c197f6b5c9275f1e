import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { CHALLENGE_TITLE, openChallenge } from '@/stores/starters';
import { recapOf } from '@/stores/summary';
import type { DailyChallenge } from '@/study/challenge';
import { counted } from '@/study/wording';

function standing(challenge: DailyChallenge | null): string {
  if (!challenge) return 'Tap to open';
  const { completed, correctCount, choices, questionIds } = challenge;
  if (completed) return `${correctCount} of ${choices.length} right`;
  return choices.length > 0
    ? `${choices.length} of ${questionIds.length} answered`
    : counted(questionIds.length, 'question');
}

export function ChallengeCard({
  challenge,
  streak,
}: {
  challenge: DailyChallenge | null;
  streak: number;
}): ReactElement {
  const navigation = useNavigation();
  const open = async (): Promise<void> => {
    const opened = await openChallenge();
    if (opened?.completed) navigation.navigate('Summary', recapOf(opened));
    else if (opened) navigation.navigate('Session');
  };
  return (
    <Row
      testID="challenge-card"
      icon="flame-outline"
      tone="flagged"
      title={CHALLENGE_TITLE}
      subtitle={standing(challenge)}
      spokenExtra={`streak of ${counted(streak, 'day')}`}
      badges={[
        challenge?.completed
          ? { text: 'Done', tone: 'right' }
          : { text: 'Not done', tone: 'neutral' },
      ]}
      onPress={open}
    >
      <AppText variant="eyebrow" color="flagged">
        <Text testID="streak">{streak}</Text>-day streak
      </AppText>
    </Row>
  );
}
