import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Sideways } from '@/components/ui/Sideways';
import { codeSize, fonts, radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { CHARACTER_EM } from '@/study/diagram/layout';
import { clamp } from '@/study/units';

const HIGHLIGHTED =
  /(\/\/.*|\b(?:break|class|const|continue|else|false|for|function|if|let|new|null|of|return|this|true|while)\b)/;
const PADDING = space.md;
/** Borders, and room for rounding, so that the longest line never wraps. */
const SLACK = 4;

export function CodeBlock({ source }: { source: string }): ReactElement {
  const { colors, textScale, contentWidth } = useTheme();
  const ems = CHARACTER_EM * Math.max(...source.split('\n').map((line) => line.length));
  const room = contentWidth - 2 * PADDING - SLACK;
  const fontSize = clamp(Math.floor(room / ems), codeSize.least, codeSize.most) * textScale;
  const overflows = ems * fontSize > room;
  const text = { fontSize, lineHeight: fontSize * codeSize.lineHeight, color: colors.onLead };
  return (
    <View
      testID="code-block"
      style={[styles.block, { backgroundColor: colors.night, borderColor: colors.nightBorder }]}
    >
      <Sideways overflows={overflows}>
        <Text
          allowFontScaling={false}
          style={[styles.code, text, overflows && { width: (ems + 2) * fontSize + 2 * PADDING }]}
        >
          {source.split(HIGHLIGHTED).map((piece, index) =>
            index % 2 === 0 ? (
              piece
            ) : (
              <Text
                key={index}
                style={{ color: piece.startsWith('//') ? colors.leadLabel : colors.leadBar }}
              >
                {piece}
              </Text>
            ),
          )}
        </Text>
      </Sideways>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.button, borderWidth: 1, overflow: 'hidden' },
  code: { fontFamily: fonts.mono, padding: PADDING },
});
