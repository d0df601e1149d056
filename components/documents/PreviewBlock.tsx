import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Block, Fact, Party, TableBlock } from '@/lib/documents';
import type { Drawing } from '@/lib/drawing';
import { DrawingSvg } from '../drawing/DrawingView';
import { Banner, Column, Row, SPACE, Text } from '../ui';

export type PlainBlock = Exclude<Block, TableBlock>;

function renderFact({ label, value }: Fact, index: number): ReactElement {
  return (
    <View key={index} accessible style={styles.fact}>
      <Text variant="caption" color="textMuted" style={styles.factLabel}>
        {label}
      </Text>
      <Text variant="caption" style={styles.factValue}>
        {value}
      </Text>
    </View>
  );
}

function renderParty({ heading, name, lines }: Party): ReactElement {
  return (
    <View key={heading} accessible>
      <Text variant="caption" color="textMuted">
        {heading}
      </Text>
      <Text variant="strong">{name}</Text>
      <Text variant="caption">{lines.join('\n')}</Text>
    </View>
  );
}

/** A document's drawing has a fixed size, so it is scaled down to fit the screen. */
function FittedDrawing({ drawing }: { drawing: Drawing }): ReactElement {
  const scale = Math.min(1, (useWindowDimensions().width - 2 * SPACE.lg) / drawing.widthPx);
  return (
    <View style={[styles.drawing, { height: drawing.heightPx * scale }]}>
      <View style={{ transform: [{ scale }] }}>
        <DrawingSvg drawing={drawing} />
      </View>
    </View>
  );
}

function renderBlockContent(block: PlainBlock): ReactElement {
  switch (block.kind) {
    case 'heading':
      return (
        <Text role="heading" variant="strong">
          {block.text}
        </Text>
      );
    case 'paragraph':
      return <Text variant="caption">{block.text}</Text>;
    case 'note':
      return (
        <Text variant="caption" color="textMuted">
          {block.text}
        </Text>
      );
    case 'warning':
      return <Banner tone="warning" message={block.text} />;
    case 'facts':
      return <Column gap="xs">{block.facts.map(renderFact)}</Column>;
    case 'parties':
      return <Row minCellWidth={220}>{block.parties.map(renderParty)}</Row>;
    case 'drawing':
      return (
        <>
          <Text variant="label">{block.caption}</Text>
          <FittedDrawing drawing={block.drawing} />
        </>
      );
  }
}

export function PreviewBlock({ block }: { block: PlainBlock }): ReactElement {
  return <View style={styles.block}>{renderBlockContent(block)}</View>;
}

const styles = StyleSheet.create({
  block: { paddingBottom: SPACE.md },
  fact: { flexDirection: 'row', gap: SPACE.sm },
  factLabel: { flex: 2 },
  factValue: { flex: 3 },
  drawing: { alignItems: 'center', justifyContent: 'center' },
});
