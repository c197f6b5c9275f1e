import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/app/routes';
import { Explanation } from '@/components/question/Explanation';
import { QuestionView } from '@/components/question/QuestionView';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { TopBar } from '@/components/ui/TopBar';
import { useScrollToTop } from '@/hooks/useScrollToTop';
import { questionById } from '@/services/bank';

/** Questions already answered, in a session or an exam, to read through. */
export function AnswerScreen({ route }: ScreenProps<'Answer'>): ReactElement {
  const { answers } = route.params;
  const [position, setPosition] = useState(route.params.position);
  const scrollRef = useScrollToTop(position);
  const { questionId, chosenIndex, shuffleSeed, flagged } = answers[position];
  const question = questionById(questionId);
  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <TopBar title={`${position + 1} of ${answers.length}`}>
          {flagged && <Badge text="Flagged" tone="flagged" />}
        </TopBar>
      }
      footer={<Stepper position={position} total={answers.length} onMove={setPosition} />}
    >
      {question ? (
        <>
          <QuestionView question={question} shuffleSeed={shuffleSeed} chosenIndex={chosenIndex} />
          <Explanation question={question} chosenIndex={chosenIndex} />
        </>
      ) : (
        <Notice
          icon="remove-circle-outline"
          title="Removed question"
          message="An update took this question out of the bank. Your score is unchanged."
        />
      )}
    </Screen>
  );
}
