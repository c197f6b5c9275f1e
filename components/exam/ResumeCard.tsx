import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { LeadCard } from '@/components/ui/LeadCard';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { examState } from '@/stores/exam';
import { answerSheet, remainingMs } from '@/study/exam';
import { countdownText } from '@/study/wording';

export function ResumeCard(): ReactElement | null {
  const navigation = useNavigation();
  const { running, clocked } = useWhileFocused(examState);
  if (!running || !clocked) return null;
  const sheet = answerSheet(running);
  const answered = sheet.filter(({ chosenIndex }) => chosenIndex !== null).length;
  return (
    <LeadCard
      label="Exam in progress"
      figure={`${countdownText(remainingMs(clocked))} left`}
      bar={{ label: 'Questions answered', value: answered, total: sheet.length }}
      note={`${answered} of ${sheet.length} answered. The clock is still running.`}
    >
      <Button kind="bright" label="Resume exam" onPress={() => navigation.navigate('Exam')} />
    </LeadCard>
  );
}
