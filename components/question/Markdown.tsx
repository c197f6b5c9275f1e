import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { space, type TextVariantName } from '@/constants/theme';
import { type Block, parseMarkdown } from '@/study/markdown';

import { CodeBlock } from './CodeBlock';
import { Inline } from './Inline';
import { TreeDiagram } from './TreeDiagram';

function drawBlock(block: Block, key: number, variant: TextVariantName): ReactElement {
  switch (block.kind) {
    case 'paragraph':
      return <Inline key={key} spans={block.spans} variant={variant} />;
    case 'list':
      return (
        <View key={key} role="list" style={styles.list}>
          {block.items.map((spans, index) => (
            <View key={index} role="listitem" style={styles.item}>
              <AppText aria-hidden={!block.ordered} variant={variant} color="secondary">
                {block.ordered ? `${index + 1}.` : '•'}
              </AppText>
              <Inline spans={spans} variant={variant} style={styles.itemText} />
            </View>
          ))}
        </View>
      );
    case 'fence':
      return block.language === 'tree' ? (
        <TreeDiagram key={key} source={block.source} />
      ) : (
        <CodeBlock key={key} source={block.source} />
      );
  }
}

export function Markdown({
  source,
  variant,
}: {
  source: string;
  variant: TextVariantName;
}): ReactElement {
  return (
    <View style={styles.blocks}>
      {parseMarkdown(source).map((block, index) => drawBlock(block, index, variant))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: space.md },
  list: { gap: space.sm },
  item: { flexDirection: 'row', gap: space.sm },
  itemText: { flex: 1 },
});
