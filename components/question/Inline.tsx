import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { codeSize, fonts, textVariants } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Span } from '@/study/markdown';

interface Props extends ComponentProps<typeof AppText> {
  spans: readonly Span[];
}

export function Inline({ spans, variant = 'body', ...props }: Props): ReactElement {
  const { colors, textScale } = useTheme();
  const code = {
    fontSize: textVariants[variant].fontSize * codeSize.inline * textScale,
    backgroundColor: colors.codeTint,
  };
  return (
    <AppText {...props} variant={variant}>
      {spans.map((span, index) =>
        span.code || span.bold ? (
          <Text key={index} style={[span.bold && styles.bold, span.code && [styles.code, code]]}>
            {span.text}
          </Text>
        ) : (
          span.text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  code: { fontFamily: fonts.mono, borderRadius: 4 },
});
