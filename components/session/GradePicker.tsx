import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { regrade } from '@/stores/session';
import { type Answer, waitMsFor } from '@/study/answer';
import { type Grade, GRADES } from '@/study/fsrs';
import { waitInWords } from '@/study/wording';

const GRADE_NAMES: Record<Grade, string> = { 1: 'Again', 2: 'Hard', 3: 'Good', 4: 'Easy' };

export function GradePicker({ answer }: { answer: Answer }): ReactElement {
  const { colors, isLargeText } = useTheme();
  return (
    <View role="radiogroup" aria-label="How well did you know it?" style={styles.grades}>
      {GRADES.map((grade) => {
        const isChosen = grade === answer.grade;
        const isLocked = !answer.correct && !isChosen;
        const wait = waitInWords(waitMsFor(answer, grade));
        const surface = isChosen
          ? { borderWidth: 2.5, borderColor: colors.main, backgroundColor: colors.mainTint }
          : { borderColor: colors.outline };
        return (
          <Touchable
            key={grade}
            role="radio"
            label={`${GRADE_NAMES[grade]}, back in ${wait}`}
            checked={isChosen}
            disabled={isLocked}
            onPress={() => regrade(grade)}
            style={[styles.grade, isLargeText && styles.wide, surface, isLocked && styles.locked]}
          >
            <AppText variant="rowTitle" color={isChosen ? 'main' : 'text'}>
              {GRADE_NAMES[grade]}
            </AppText>
            <AppText variant="eyebrow" color="secondary">
              {wait.replace('minutes', 'min')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grades: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  grade: {
    flexGrow: 1,
    flexBasis: '20%',
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
  },
  wide: { flexBasis: '45%' },
  locked: { opacity: 0.4 },
});
