import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ExamSetupForm } from '@/components/exam/ExamSetupForm';
import { PastAttempts } from '@/components/exam/PastAttempts';
import { ResumeCard } from '@/components/exam/ResumeCard';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { examState } from '@/stores/exam';

export function ExamsScreen(): ReactElement {
  const isRunning = useStore(examState, ({ running }) => running !== null);
  return (
    <Screen>
      <PageHeader eyebrow="Against the clock" title="Exams" />
      {isRunning ? <ResumeCard /> : <ExamSetupForm />}
      <SectionTitle>Past attempts</SectionTitle>
      <PastAttempts />
    </Screen>
  );
}
