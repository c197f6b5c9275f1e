import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { LeadCard } from '@/components/ui/LeadCard';
import type { Progress } from '@/stores/progress';
import { startReview } from '@/stores/starters';
import { isDue } from '@/study/card';
import { dueAmong, newCardsFor, nextDueMs } from '@/study/reviewQueue';
import { counted, dueText } from '@/study/wording';

function nextDueNote({ deck, now }: Progress): string {
  const dueMs = nextDueMs(deck, now.day.rule);
  return dueMs === null
    ? 'New cards are off. Turn them on in Settings, or pick a topic in Practice.'
    : `Next review due ${dueText(dueMs, now.ms, now.day.rule.zone)}.`;
}

export function ReviewCard({ progress }: { progress: Progress }): ReactElement {
  const navigation = useNavigation();
  const { deck, now, settings, reviewCount } = progress;
  const dueCount = dueAmong(deck, now).length;
  const newCount = newCardsFor(deck, now.day.key, settings.newPerDay).length;
  const waiting = dueCount + newCount;
  const done = deck.filter((card) => card.answeredOn === now.day.key && !isDue(card, now)).length;
  const waitingNote =
    reviewCount === 0
      ? 'Welcome! Answer a few questions a day, and each comes back just before you would forget it.'
      : `${counted(waiting, 'question')} to go${done > 0 ? `, ${done} answered today` : ''}.`;
  return (
    <LeadCard
      label="Today’s review"
      figure={
        <>
          <Text testID="due-count">{dueCount}</Text> due ·{' '}
          <Text testID="new-count">{newCount}</Text> new
        </>
      }
      bar={{ label: 'Answered today', value: done, total: done + waiting }}
      note={
        waiting > 0 ? (
          waitingNote
        ) : (
          <>
            <AppText variant="section" color="onLead">
              All caught up
            </AppText>
            {`\n${nextDueNote(progress)}`}
          </>
        )
      }
    >
      {waiting > 0 && (
        <Button
          kind="bright"
          label="Start review"
          onPress={() => startReview() && navigation.navigate('Session')}
        />
      )}
    </LeadCard>
  );
}
