import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Offstage } from '@/components/ui/Offstage';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { TapGuard } from '@/components/ui/TapGuard';
import { TopBar } from '@/components/ui/TopBar';
import { size, space } from '@/constants/theme';
import { useScrollToTop } from '@/hooks/useScrollToTop';
import { answerSheet, type Exam } from '@/study/exam';

import { ExamQuestion } from './ExamQuestion';
import { ExamTimer } from './ExamTimer';
import { QuestionGrid } from './QuestionGrid';
import { SubmitDialog } from './SubmitDialog';

export function ExamPaper({ exam }: { exam: Exam }): ReactElement {
  const sheet = answerSheet(exam);
  const [position, setPosition] = useState(() =>
    Math.max(
      0,
      sheet.findIndex(({ chosenIndex }) => chosenIndex === null),
    ),
  );
  const [isGridOpen, setGridOpen] = useState(false);
  /** The cell under the finger. Its question is built while the finger is still down. */
  const [aimedAt, setAimedAt] = useState(position);
  const built = isGridOpen ? aimedAt : position;
  const [isSubmitting, setSubmitting] = useState(false);
  const scrollRef = useScrollToTop(isGridOpen ? 'grid' : position);
  const goTo = (target: number): void => {
    setPosition(target);
    setGridOpen(false);
  };
  const toggleGrid = (): void => {
    setAimedAt(position);
    setGridOpen(!isGridOpen);
  };
  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <TopBar closeLabel="Leave exam">
          <View style={styles.timer}>
            <ExamTimer />
          </View>
          <Button
            kind="quiet"
            label="Submit"
            mostScale={1.4}
            onPress={() => setSubmitting(true)}
            style={styles.submit}
          />
        </TopBar>
      }
      footer={
        <Stepper position={position} total={sheet.length} onMove={goTo}>
          <IconButton
            icon={isGridOpen ? 'grid' : 'grid-outline'}
            label={isGridOpen ? 'Hide question grid' : 'Question grid'}
            onPress={toggleGrid}
          />
        </Stepper>
      }
    >
      <View>
        <Offstage isOff={!isGridOpen}>
          <QuestionGrid sheet={sheet} current={position} onAim={setAimedAt} onJump={goTo} />
        </Offstage>
        <Offstage isOff={isGridOpen}>
          {/* The second half of a double tap on Start or on the grid must not choose an option. */}
          <TapGuard isArmed={!isGridOpen} style={styles.question}>
            <ExamQuestion
              answer={sheet[built]}
              upcomingId={exam.attempt.questionIds[built + 1]}
              heading={`Question ${built + 1} of ${sheet.length}`}
              shuffleSeed={exam.attempt.startedAt}
            />
          </TapGuard>
        </Offstage>
      </View>
      {isSubmitting && <SubmitDialog sheet={sheet} onCancel={() => setSubmitting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  timer: { flex: 1, alignItems: 'center' },
  submit: { minHeight: size.target },
  question: { gap: space.row },
});
