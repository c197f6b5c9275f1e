import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/routes';
import { AnswerList } from '@/components/question/AnswerList';
import { Button } from '@/components/ui/Button';
import { type FigureTile, FigureTiles } from '@/components/ui/FigureTiles';
import { LeadCard } from '@/components/ui/LeadCard';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TapGuard } from '@/components/ui/TapGuard';
import { TopBar } from '@/components/ui/TopBar';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { progressState } from '@/stores/progress';
import { countCorrect } from '@/study/answer';
import { idsOf } from '@/study/deck';
import { nextDueMs } from '@/study/reviewQueue';
import { counted, dueText, durationText } from '@/study/wording';

export function SummaryScreen({ navigation, route }: ScreenProps<'Summary'>): ReactElement {
  const { title, answers, timeTakenMs } = route.params;
  const { deck, now } = useWhileFocused(progressState);
  const isRecap = timeTakenMs === null;
  const right = countCorrect(answers);
  const missed = answers.filter(({ correct }) => !correct);
  const listed = isRecap ? answers : missed;

  const askedIds = idsOf(answers);
  const dueMs = nextDueMs(
    deck.filter(({ questionId }) => askedIds.includes(questionId)),
    now.day.rule,
  );
  const tiles: FigureTile[] = [];
  if (!isRecap)
    tiles.push({ icon: 'time-outline', value: durationText(timeTakenMs), label: 'Time taken' });
  if (dueMs !== null)
    tiles.push({
      icon: 'calendar-outline',
      value: dueText(dueMs, now.ms, now.day.rule.zone),
      label: 'Next due',
    });

  return (
    <Screen
      header={<TopBar title="Summary" />}
      footer={
        <TapGuard>
          <Button label="Done" onPress={() => navigation.goBack()} />
        </TapGuard>
      }
    >
      <LeadCard
        label={title}
        figure={`${right} of ${answers.length} right`}
        bar={{ label: 'Score', value: right, total: answers.length }}
        note={
          missed.length > 0
            ? `${counted(missed.length, 'question')} to look at again.`
            : 'Nothing missed.'
        }
      />
      <FigureTiles tiles={tiles} />
      {listed.length > 0 && (
        <SectionTitle>{isRecap ? 'Your answers' : 'Missed questions'}</SectionTitle>
      )}
      <AnswerList answers={listed} />
    </Screen>
  );
}
