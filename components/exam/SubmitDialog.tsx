import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { submitExam } from '@/stores/exam';
import type { ExamAnswer } from '@/study/exam';

export function SubmitDialog({
  sheet,
  onCancel,
}: {
  sheet: readonly ExamAnswer[];
  onCancel: () => void;
}): ReactElement {
  const unanswered = sheet.filter(({ chosenIndex }) => chosenIndex === null).length;
  const flagged = sheet.filter((answer) => answer.flagged).length;
  const warning =
    unanswered > 0
      ? 'Unanswered questions count as wrong.'
      : 'You can’t change your answers afterwards.';
  return (
    <Dialog
      icon="checkmark"
      title="Submit the exam?"
      message={`${unanswered} unanswered, ${flagged} flagged. ${warning}`}
      cancelLabel="Keep going"
      confirmLabel="Submit"
      onCancel={onCancel}
      onConfirm={submitExam}
    />
  );
}
