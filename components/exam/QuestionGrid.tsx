import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ExamAnswer } from '@/study/exam';

const GAP = 11;

interface CellProps {
  position: number;
  isAnswered: boolean;
  isFlagged: boolean;
  isCurrent: boolean;
  onAim: (position: number) => void;
  onJump: (position: number) => void;
}

const Cell = memo(function Cell({
  position,
  isAnswered,
  isFlagged,
  isCurrent,
  onAim,
  onJump,
}: CellProps): ReactElement {
  const { colors, textScale, contentWidth } = useTheme();
  const states = [
    isAnswered ? 'answered' : 'unanswered',
    isFlagged && 'flagged',
    isCurrent && 'current',
  ];
  const side = size.target * Math.max(1, textScale * 0.7);
  const columns = Math.floor((contentWidth + GAP) / (side + GAP));
  const width = Math.floor((contentWidth + GAP) / columns) - GAP;
  const surface = isAnswered
    ? { backgroundColor: colors.main, borderColor: colors.main }
    : { backgroundColor: colors.card, borderColor: colors.outline };
  const ring = isCurrent && { boxShadow: `0 0 0 2px ${colors.page}, 0 0 0 5px ${colors.text}` };
  return (
    <Touchable
      label={[`Question ${position + 1}`, ...states.filter(Boolean)].join(', ')}
      onPressIn={() => onAim(position)}
      onPress={() => onJump(position)}
      style={[styles.cell, { width, height: side }, surface, ring]}
    >
      <AppText variant="rowTitle" color={isAnswered ? 'onMain' : 'text'}>
        {position + 1}
      </AppText>
      {isFlagged && (
        <View style={[styles.flag, { backgroundColor: colors.flaggedTint }]}>
          <Icon name="flag" color="flagged" size={12} />
        </View>
      )}
    </Touchable>
  );
});

interface Props {
  sheet: readonly ExamAnswer[];
  current: number;
  onAim: (position: number) => void;
  onJump: (position: number) => void;
}

export function QuestionGrid({ sheet, current, onAim, onJump }: Props): ReactElement {
  return (
    <View style={styles.panel}>
      <AppText variant="section" role="heading" aria-level={2}>
        All questions
      </AppText>
      <AppText variant="small" color="secondary">
        Filled is answered, outlined is unanswered, and the ring marks where you are.
      </AppText>
      <View style={styles.grid}>
        {sheet.map(({ questionId, chosenIndex, flagged }, position) => (
          <Cell
            key={questionId}
            position={position}
            isAnswered={chosenIndex !== null}
            isFlagged={flagged}
            isCurrent={position === current}
            onAim={onAim}
            onJump={onJump}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, marginTop: space.md },
  cell: {
    borderRadius: radius.tile,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  flag: { position: 'absolute', top: -6, right: -6, padding: 3, borderRadius: radius.round },
});
