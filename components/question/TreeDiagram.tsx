import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Sideways } from '@/components/ui/Sideways';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { describeFigure, MARK_NAMES } from '@/study/diagram/describe';
import { layOut } from '@/study/diagram/layout';
import { type Figure, MARKS, nodesOf, parseDiagram } from '@/study/diagram/parse';

import { NodeShape } from './NodeShape';
import { TreePicture } from './TreePicture';

/** Room around a picture for a highlight's ring. */
const MARGIN = 3;
const PADDING = space.xs;
const LEGEND_FRAME = { width: 16, height: 16 };
const LEAST_CAPTION_WIDTH = 136;

function FigureView({ figure, isAlone }: { figure: Figure; isAlone: boolean }): ReactElement {
  const { contentWidth, textScale } = useTheme();
  const layout = layOut(figure.root);
  const room = contentWidth - 2 * (PADDING + MARGIN + 1);
  const scale = Math.min(1, room / layout.width) * textScale;
  const width = layout.width * scale;
  const captionWidth = isAlone
    ? room
    : Math.min(room, Math.max(width, LEAST_CAPTION_WIDTH * textScale));
  return (
    <View style={styles.figure}>
      {figure.caption !== null && (
        <AppText
          aria-hidden
          variant="eyebrow"
          color="secondary"
          style={[styles.caption, { maxWidth: captionWidth }]}
        >
          {figure.caption}
        </AppText>
      )}
      <Sideways overflows={width > room + 1}>
        <View accessible role="img" aria-label={describeFigure(figure)} style={styles.picture}>
          <TreePicture layout={layout} scale={scale} />
        </View>
      </Sideways>
    </View>
  );
}

export function TreeDiagram({ source }: { source: string }): ReactElement {
  const { colors } = useTheme();
  const figures = parseDiagram(source);
  const nodes = figures.flatMap(({ root }) => nodesOf(root));
  const marks = MARKS.filter((mark) => nodes.some((node) => node.mark === mark));
  return (
    <View
      testID="tree-diagram"
      style={[styles.panel, { backgroundColor: colors.card, borderColor: colors.hairline }]}
    >
      {figures.map((figure, index) => (
        <FigureView key={index} figure={figure} isAlone={figures.length === 1} />
      ))}
      {marks.length > 0 && (
        <View aria-hidden style={styles.legend}>
          {marks.map((mark) => (
            <View key={mark} style={styles.legendItem}>
              <NodeShape mark={mark} colors={colors} frame={LEGEND_FRAME} />
              <AppText variant="small" color="secondary">
                {MARK_NAMES[mark]}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: space.md,
    paddingHorizontal: PADDING,
    paddingVertical: space.md,
    borderRadius: radius.row,
    borderWidth: 1,
  },
  figure: { maxWidth: '100%', gap: space.xs },
  caption: { alignSelf: 'center', textAlign: 'center' },
  picture: { alignSelf: 'center', padding: MARGIN },
  legend: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.lg,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
