import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ChallengeCard } from '@/components/today/ChallengeCard';
import { ReviewCard } from '@/components/today/ReviewCard';
import { FigureTiles } from '@/components/ui/FigureTiles';
import { IconButton } from '@/components/ui/IconButton';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { progressState } from '@/stores/progress';
import { isSeen } from '@/study/card';
import { accuracy, tallyOf } from '@/study/mastery';
import { streakOn } from '@/study/streak';

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const progress = useWhileFocused(progressState);
  const { deck, challenge, completedDays, now } = progress;
  const percentRight = accuracy(tallyOf(deck));
  return (
    <Screen>
      <PageHeader eyebrow="Tree Data Structures" title="Today">
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </PageHeader>
      <ReviewCard progress={progress} />
      <ChallengeCard challenge={challenge} streak={streakOn(completedDays, now.day.key)} />
      <FigureTiles
        tiles={[
          {
            icon: 'git-network-outline',
            value: `${deck.filter(isSeen).length} of ${deck.length}`,
            label: 'Questions seen',
          },
          {
            icon: 'checkmark',
            value: percentRight === null ? 'None yet' : `${percentRight}%`,
            label: 'Answered right',
          },
        ]}
      />
    </Screen>
  );
}
