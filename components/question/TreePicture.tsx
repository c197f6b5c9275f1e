import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle, View, type ViewStyle } from 'react-native';

import { fonts, type Palette } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { type Edge, edgesOf } from '@/study/diagram/edges';
import { LABEL_SIZE, type Layout, NOTE_SIZE, type PlacedNode } from '@/study/diagram/layout';

import { NodeShape } from './NodeShape';

const EDGE_WIDTH = 1.5;
const LINE_HEIGHT = 1.2;

function edgeFrame({ from, to }: Edge, scale: number): ViewStyle {
  const length = Math.hypot(to.x - from.x, to.y - from.y) * scale;
  return {
    left: ((from.x + to.x) * scale - length) / 2,
    top: ((from.y + to.y) * scale - EDGE_WIDTH) / 2,
    width: length,
    transform: [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` }],
  };
}

function drawNode(
  { node, x, y, width, height }: PlacedNode,
  key: number,
  scale: number,
  colors: Palette,
): ReactElement {
  const color = node.mark === 'red' || node.mark === 'black' ? colors.onLead : colors.text;
  const line = (words: string, size: number, index?: number, style?: TextStyle): ReactElement => (
    <Text
      key={index}
      allowFontScaling={false}
      style={[
        styles.label,
        { color, fontSize: size * scale, lineHeight: size * scale * LINE_HEIGHT },
        style,
      ]}
    >
      {words}
    </Text>
  );
  const keyCell = (index: number): TextStyle => ({
    flexGrow: 1,
    borderLeftWidth: index ? 1 : 0,
    borderColor: colors.outline,
  });
  return (
    <NodeShape
      key={key}
      testID="tree-node"
      mark={node.mark}
      highlighted={node.highlighted}
      isBoxy={node.keys.length > 1 || node.note !== null}
      colors={colors}
      frame={{
        position: 'absolute',
        left: (x - width / 2) * scale,
        top: (y - height / 2) * scale,
        width: width * scale,
        height: height * scale,
      }}
    >
      {node.keys.length === 1 ? (
        line(node.keys[0], LABEL_SIZE)
      ) : (
        <View style={styles.keys}>
          {node.keys.map((label, index) => line(label, LABEL_SIZE, index, keyCell(index)))}
        </View>
      )}
      {node.note !== null && line(node.note, NOTE_SIZE)}
    </NodeShape>
  );
}

/** Plain views, so that a question never waits for Skia. */
export function TreePicture({ layout, scale }: { layout: Layout; scale: number }): ReactElement {
  const { colors } = useTheme();
  const ink = { backgroundColor: colors.outline };
  return (
    <View aria-hidden style={{ width: layout.width * scale, height: layout.height * scale }}>
      {edgesOf(layout).map((edge, index) => (
        <View key={index} style={[styles.edge, ink, edgeFrame(edge, scale)]} />
      ))}
      {layout.nodes.map((placed, index) => drawNode(placed, index, scale, colors))}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', height: EDGE_WIDTH },
  label: { fontFamily: fonts.mono, textAlign: 'center' },
  keys: { flexDirection: 'row', alignSelf: 'stretch' },
});
