import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice, ReadFailure } from '@/components/ui/Notice';
import { useRead } from '@/hooks/useRead';
import { deleteAttempt, examState } from '@/stores/exam';
import { readPastAttempts } from '@/stores/history';
import type { ExamAttempt } from '@/study/exam';
import { scorePercent } from '@/study/examResult';

import { AttemptRow } from './AttemptRow';

/** About what a phone shows below the form. The rest of the page is drawn a moment later. */
const FIRST_DRAWN = 2;
const FIRST_PAGE = 5;
const LATER_PAGE = 20;

export function PastAttempts(): ReactElement | null {
  const [most, setMost] = useState(FIRST_PAGE);
  const [doomed, setDoomed] = useState<ExamAttempt | null>(null);
  const read = useCallback(() => readPastAttempts(most), [most]);
  const {
    value: past,
    failed,
    reread,
  } = useRead(
    read,
    useStore(examState, ({ pastVersion }) => pastVersion),
  );
  const isFirstDraw = useDeferredValue(past) === null;

  if (failed) return <ReadFailure subject="your past exams" onRetry={reread} />;
  if (!past) return null;
  if (past.total === 0) {
    return (
      <Notice
        icon="document-text-outline"
        testID="no-exams"
        title="No exams yet"
        message="Sit one to see how ready you are. Exams never change your review schedule."
      />
    );
  }
  return (
    <>
      {past.attempts.slice(0, isFirstDraw ? FIRST_DRAWN : most).map((attempt) => (
        <AttemptRow key={attempt.id} attempt={attempt} onDelete={setDoomed} />
      ))}
      {!isFirstDraw && past.total > most && (
        <Button
          kind="quiet"
          label={`Show older (${past.total - most})`}
          onPress={() => setMost(most + LATER_PAGE)}
        />
      )}
      {doomed && (
        <Dialog
          isDestructive
          icon="trash-outline"
          title="Delete this exam?"
          message={`Its score of ${scorePercent(doomed)}% and its answers will be gone for good.`}
          confirmLabel="Delete"
          onCancel={() => setDoomed(null)}
          onConfirm={() => {
            deleteAttempt(doomed.id);
            setDoomed(null);
          }}
        />
      )}
    </>
  );
}
