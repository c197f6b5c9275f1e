import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import type { ScreenProps } from '@/app/routes';
import { ExamPaper } from '@/components/exam/ExamPaper';
import { Dialog } from '@/components/ui/Dialog';
import { Screen } from '@/components/ui/Screen';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { examState } from '@/stores/exam';

export function ExamScreen({ navigation }: ScreenProps<'Exam'>): ReactElement {
  const exam = useStore(examState, ({ running }) => running);
  const guard = useLeaveGuard(exam !== null);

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
      {guard.isAsking && (
        <Dialog
          icon="exit-outline"
          title="Leave the exam?"
          message="The clock keeps running. Your answers are kept, and you can resume from Exams."
          cancelLabel="Stay"
          confirmLabel="Leave"
          onCancel={guard.stay}
          onConfirm={guard.leave}
        />
      )}
    </>
  );
}
