import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { type Palette, radius } from '@/constants/theme';
import type { Mark } from '@/study/diagram/parse';

interface Props extends PropsWithChildren {
  mark: Mark | null;
  highlighted?: boolean;
  /** Holds several keys or a note. */
  isBoxy?: boolean;
  frame: ViewStyle;
  colors: Palette;
  testID?: string;
}

function markStyle(mark: Mark | null, colors: Palette): ViewStyle | null {
  switch (mark) {
    case 'red':
      return { borderRadius: 2, borderColor: colors.redNode, backgroundColor: colors.redNode };
    case 'black':
      return {
        borderRadius: radius.round,
        borderColor: colors.outline,
        backgroundColor: colors.blackNode,
      };
    case 'subtree':
      return { borderRadius: radius.badge, borderStyle: 'dashed', backgroundColor: colors.card };
    default:
      return null;
  }
}

/** Each mark has its own shape or outline, and a highlight is thick, so none needs colour. */
export function NodeShape({
  mark,
  highlighted,
  isBoxy,
  frame,
  colors,
  children,
  testID,
}: Props): ReactElement {
  const ink = highlighted ? colors.highlight : colors.main;
  const outline = { borderRadius: isBoxy ? radius.badge : radius.round, borderColor: ink };
  const fill = { backgroundColor: highlighted ? colors.flaggedTint : colors.mainTint };
  // On a solid node the ring would merge with the fill, so a gap parts them.
  const isSolid = mark === 'red' || mark === 'black';
  const halo = highlighted && {
    borderColor: isSolid ? colors.card : ink,
    boxShadow: `0 0 0 ${isSolid ? 2.5 : 2}px ${ink}`,
  };
  return (
    <View
      testID={testID}
      style={[styles.node, outline, fill, markStyle(mark, colors), halo, frame]}
    >
      {mark === 'end' && <View style={[styles.innerRing, outline]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  node: { borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' },
  innerRing: { position: 'absolute', top: 2, right: 2, bottom: 2, left: 2, borderWidth: 1.5 },
});
