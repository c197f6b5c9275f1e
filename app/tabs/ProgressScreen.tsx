import type { ReactElement } from 'react';

import { AccuracyChart } from '@/components/progress/AccuracyChart';
import { Heatmap } from '@/components/progress/Heatmap';
import { AppText } from '@/components/ui/AppText';
import { FigureTiles } from '@/components/ui/FigureTiles';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { progressState } from '@/stores/progress';
import { streakOn } from '@/study/streak';
import { counted } from '@/study/wording';

export function ProgressScreen(): ReactElement {
  const { deck, now, reviewCount, completedDays } = useWhileFocused(progressState);
  return (
    <Screen>
      <PageHeader eyebrow="Where you stand" title="Progress" />
      <AppText variant="note" color="secondary">
        Mastery from 0 to 100: how much of each area you would recall now. Tap a cell to practise
        it.
      </AppText>
      <Heatmap deck={deck} nowMs={now.ms} />
      <SectionTitle>Daily accuracy</SectionTitle>
      <AccuracyChart today={now.day.key} reviewCount={reviewCount} />
      <FigureTiles
        tiles={[
          { icon: 'layers-outline', value: String(reviewCount), label: 'Total reviews' },
          {
            icon: 'flame-outline',
            value: counted(streakOn(completedDays, now.day.key), 'day'),
            label: 'Streak',
          },
        ]}
      />
    </Screen>
  );
}
