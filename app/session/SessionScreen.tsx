import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/routes';
import { QuestionView } from '@/components/question/QuestionView';
import { Feedback } from '@/components/session/Feedback';
import { GradePicker } from '@/components/session/GradePicker';
import { SessionHeader } from '@/components/session/SessionHeader';
import { Button } from '@/components/ui/Button';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Screen } from '@/components/ui/Screen';
import { TapGuard } from '@/components/ui/TapGuard';
import { space } from '@/constants/theme';
import { useScrollToTop } from '@/hooks/useScrollToTop';
import { useTheme } from '@/hooks/useTheme';
import { questionById } from '@/services/bank';
import { feelVerdict } from '@/services/haptics';
import { progressState } from '@/stores/progress';
import {
  checkAnswer,
  chooseOption,
  endSession,
  isFinished,
  nextQuestion,
  useSession,
} from '@/stores/session';
import { summaryOf } from '@/stores/summary';

function check(): void {
  const answer = checkAnswer();
  if (answer && progressState.getState().settings.haptics) feelVerdict(answer.correct);
}

export function SessionScreen({ navigation }: ScreenProps<'Session'>): ReactElement {
  const { isLargeText } = useTheme();
  const session = useSession((state) => state.session);
  const scrollRef = useScrollToTop(session?.position);

  useEffect(() => endSession, []);
  useEffect(() => {
    // The browser's forward button can lead back here after the session has ended.
    if (!session) navigation.goBack();
    else if (isFinished(session)) navigation.replace('Summary', summaryOf(session));
  }, [navigation, session]);

  const question = session && questionById(session.questionIds[session.position]);
  if (!session || !question) return <Screen />;

  const { answer, chosenIndex, position } = session;
  const grades = answer && session.mode === 'review' && <GradePicker answer={answer} />;
  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <SessionHeader
          title={session.title}
          position={position}
          total={session.questionIds.length}
        />
      }
      footer={
        <TapGuard isArmed={answer !== null} style={styles.footer}>
          {!isLargeText && grades}
          <Button
            label={answer ? 'Next' : 'Check'}
            disabled={chosenIndex === null}
            onPress={answer ? nextQuestion : check}
          />
        </TapGuard>
      }
    >
      <QuestionView
        question={question}
        upcoming={questionById(session.questionIds[position + 1])}
        shuffleSeed={session.shuffleSeed}
        chosenIndex={chosenIndex}
        onChoose={answer ? undefined : chooseOption}
      />
      <Feedback
        question={question}
        chosenIndex={chosenIndex}
        isChecked={answer !== null}
        scrollRef={scrollRef}
      />
      {isLargeText && grades}
      <LeaveGuard title="Leave this session?" message="The answers you have checked are kept." />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.row },
});
