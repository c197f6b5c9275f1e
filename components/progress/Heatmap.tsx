import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Sideways } from '@/components/ui/Sideways';
import { Touchable } from '@/components/ui/Touchable';
import { type ColorName, heatScale, size, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { catalog } from '@/services/catalog';
import { startPractice } from '@/stores/starters';
import { cardsWhere, type Deck } from '@/study/deck';
import { mastery } from '@/study/mastery';
import { cellSession } from '@/study/practice';
import { type Subtopic, SUBTOPICS, type Topic, TOPICS } from '@/study/question';
import { SUBTOPIC_NAMES, TOPIC_NAMES } from '@/study/wording';

import { Backdrop } from './Backdrop';

const TILE_INSET = 1.5;
const TOPIC_LINE = 28;
const COLUMN_LINE = 16;

interface Cell {
  topic: Topic;
  subtopic: Subtopic;
  value: number | null;
  left: number;
  top: number;
}

function heatOf(value: number | null): ColorName {
  if (value === null) return 'neutralTint';
  return heatScale[Math.min(heatScale.length - 1, Math.floor((value * heatScale.length) / 100))];
}

function CellButton({
  topic,
  subtopic,
  value,
  left,
  top,
  width,
  height,
}: Cell & { width: number; height: number }): ReactElement {
  const navigation = useNavigation();
  const practise = (): void => {
    const started = startPractice(SUBTOPIC_NAMES[subtopic], (deck, now) =>
      cellSession(deck, catalog, { topic, subtopic }, now),
    );
    if (started) navigation.navigate('Session');
  };
  return (
    <Touchable
      testID={`cell-${topic}-${subtopic}`}
      label={`${TOPIC_NAMES[topic]}, ${SUBTOPIC_NAMES[subtopic]}, ${value === null ? 'not started' : `mastery ${value}`}`}
      onPress={practise}
      style={[styles.cell, { left, top, width, height }]}
    >
      <AppText
        variant={value === null ? 'tiny' : 'rowTitle'}
        color={value === null ? 'secondary' : 'text'}
        style={styles.centred}
      >
        {value ?? 'not started'}
      </AppText>
    </Touchable>
  );
}

/** Eight 44 pt columns need the gutters too, so topics are named above their rows. */
export function Heatmap({ deck, nowMs }: { deck: Deck; nowMs: number }): ReactElement {
  const { colors, contentWidth, textScale } = useTheme();
  const room = contentWidth + 2 * (space.gutter - space.xs);
  const cellHeight = size.target * Math.max(1, textScale);
  const cellWidth = Math.max(cellHeight, room / SUBTOPICS.length);
  const rowTop = (row: number): number =>
    2 * COLUMN_LINE * textScale + row * (TOPIC_LINE * textScale + cellHeight);
  const frame = { width: cellWidth * SUBTOPICS.length, height: rowTop(TOPICS.length) };

  const cells = TOPICS.flatMap((topic, row) =>
    SUBTOPICS.map((subtopic, column): Cell => {
      const cards = cardsWhere(
        deck,
        catalog,
        (entry) => entry.topic === topic && entry.subtopic === subtopic,
      );
      return {
        topic,
        subtopic,
        value: mastery(cards, nowMs),
        left: column * cellWidth,
        top: rowTop(row + 1) - cellHeight,
      };
    }),
  );
  const tiles = cells.map(({ left, top, value }) => ({
    x: left + TILE_INSET,
    y: top + TILE_INSET,
    width: cellWidth - 2 * TILE_INSET,
    height: cellHeight - 2 * TILE_INSET,
    color: colors[heatOf(value)],
  }));

  return (
    <Card testID="heatmap" style={styles.card}>
      <Sideways overflows={frame.width > room}>
        <View style={frame}>
          <Backdrop {...frame} tiles={tiles} />
          {SUBTOPICS.map((subtopic, column) => {
            // Names are wider than columns, so they alternate between two lines.
            const overhang = column === 0 || column === SUBTOPICS.length - 1 ? 0 : cellWidth / 2;
            const place = {
              left: column * cellWidth - overhang,
              width: cellWidth + 2 * overhang,
              top: (column % 2) * COLUMN_LINE * textScale,
            };
            return (
              <AppText
                key={subtopic}
                aria-hidden
                variant="tiny"
                style={[styles.placed, styles.centred, place]}
              >
                {SUBTOPIC_NAMES[subtopic]}
              </AppText>
            );
          })}
          {TOPICS.map((topic, row) => (
            <AppText
              key={topic}
              aria-hidden
              variant="eyebrow"
              style={[styles.placed, { left: space.sm, top: rowTop(row) + space.row * textScale }]}
            >
              {TOPIC_NAMES[topic]}
            </AppText>
          ))}
          {cells.map((cell) => (
            <CellButton
              key={cell.topic + cell.subtopic}
              {...cell}
              width={cellWidth}
              height={cellHeight}
            />
          ))}
        </View>
      </Sideways>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: -space.gutter, paddingHorizontal: space.xs },
  placed: { position: 'absolute' },
  cell: { position: 'absolute', justifyContent: 'center' },
  centred: { textAlign: 'center' },
});
