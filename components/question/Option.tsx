import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, tones } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { parseInline, plainText } from '@/study/markdown';

import { Inline } from './Inline';

const LOOKS = {
  open: { icon: 'ellipse-outline', tone: null, verdict: null },
  chosen: { icon: 'radio-button-on', tone: 'main', verdict: null },
  chosenRight: { icon: 'checkmark-circle', tone: 'right', verdict: 'Your answer, correct' },
  chosenWrong: { icon: 'close-circle', tone: 'wrong', verdict: 'Your answer, wrong' },
  right: { icon: 'checkmark-circle', tone: 'right', verdict: 'Right answer' },
} as const;

export type OptionLook = keyof typeof LOOKS;

interface Props {
  text: string;
  /** In the bank, not on the screen. */
  index: number;
  look: OptionLook;
  /** Absent once the answer is revealed. */
  onChoose?: (index: number) => void;
}

export function Option({ text, index, look, onChoose }: Props): ReactElement {
  const { colors } = useTheme();
  const { icon, tone, verdict } = LOOKS[look];
  const spans = parseInline(text);
  const surface = tone
    ? {
        backgroundColor: colors[verdict ? tones[tone].tint : 'card'],
        borderColor: colors[tones[tone].ink],
      }
    : { backgroundColor: colors.card, borderColor: colors.hairline };
  return (
    <Touchable
      testID={`option-${index}`}
      role="radio"
      label={verdict ? `${plainText(spans)}. ${verdict}` : plainText(spans)}
      checked={look.startsWith('chosen')}
      disabled={!onChoose}
      onPress={() => onChoose?.(index)}
      style={[styles.option, surface]}
    >
      <Icon name={icon} color={tone ? tones[tone].ink : 'outline'} size={22} />
      <View style={styles.words}>
        <Inline spans={spans} />
        {verdict && (
          <AppText variant="eyebrow" color={tones[tone].ink}>
            {verdict}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.row,
    padding: space.md,
    borderRadius: radius.row,
    borderWidth: 1.5,
  },
  words: { flex: 1 },
});
