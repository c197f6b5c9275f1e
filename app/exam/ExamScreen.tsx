import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import type { ScreenProps } from '@/app/routes';
import { ExamPaper } from '@/components/exam/ExamPaper';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Screen } from '@/components/ui/Screen';
import { examState } from '@/stores/exam';

export function ExamScreen({ navigation }: ScreenProps<'Exam'>): ReactElement {
  const exam = useStore(examState, ({ running }) => running);

  useEffect(() => {
    if (exam) return;
    const { ended } = examState.getState();
    if (ended) navigation.replace('Result', ended);
    else navigation.goBack();
  }, [exam, navigation]);

  if (!exam) return <Screen />;
  return (
    <>
      <ExamPaper exam={exam} />
      <LeaveGuard
        title="Leave the exam?"
        message="The clock keeps running. Your answers are kept, and you can resume from Exams."
      />
    </>
  );
}
