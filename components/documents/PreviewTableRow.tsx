import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { estimateColumnWidths, type TableBlock, type TableCell, toRichCell } from '@/lib/documents';
import { DrawingSvg } from '../drawing/DrawingView';
import { createStyles, SPACE, Text } from '../ui';

type PreviewColumn = { widthPx: number; isNumeric?: boolean };
export type TableRowItem = {
  kind: 'tableRow';
  part: 'header' | 'body' | 'totals';
  cells: TableCell[];
  columns: PreviewColumn[];
};

/** The screen's font is wider than the document's. */
const TEXT_WIDTH_SCALE = 1.18;
const MAX_TEXT_COLUMN_WIDTH_PX = 100;

export function listTableRowItems(table: TableBlock): TableRowItem[] {
  const columns = estimateColumnWidths(table).map(({ minPx, maxPx }, index) => ({
    widthPx: TEXT_WIDTH_SCALE * Math.max(minPx, Math.min(maxPx, MAX_TEXT_COLUMN_WIDTH_PX)) + SPACE.xs,
    isNumeric: table.columns[index]?.isNumeric,
  }));
  const createItem = (part: TableRowItem['part'], cells: TableCell[]): TableRowItem => ({
    kind: 'tableRow',
    part,
    cells,
    columns,
  });
  const headings = table.columns.map(({ heading }) => heading);
  return [
    createItem('header', headings),
    ...table.rows.map((cells) => createItem('body', cells)),
    ...(table.totals ? [createItem('totals', table.totals)] : []),
  ];
}

/** Every row of a table has the same cell widths, so on a narrow screen all wrap at the same column. */
export function PreviewTableRow({ part, cells, columns }: TableRowItem): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible testID={`preview-${part}-row`} style={[styles.row, styles[part]]}>
      {columns.map(({ widthPx, isNumeric }, index) => {
        const { text, note, sketch } = toRichCell(cells[index] ?? '');
        const textStyle = [isNumeric ? styles.number : null, part === 'header' ? styles.smallText : null];
        return (
          <View key={index} style={{ flexGrow: widthPx, flexShrink: 1, flexBasis: widthPx * fontScale }}>
            {sketch ? <DrawingSvg drawing={sketch} /> : null}
            <Text variant={part === 'body' ? 'caption' : 'label'} style={textStyle}>
              {text}
            </Text>
            {note ? (
              <Text variant="caption" color="textMuted" style={[textStyle, styles.smallText]}>
                {note}
              </Text>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: 2, padding: SPACE.sm },
  header: { backgroundColor: colors.pressed, borderBottomWidth: 1, borderColor: colors.text },
  body: { borderBottomWidth: 1, borderColor: colors.divider },
  totals: { marginBottom: SPACE.sm, borderTopWidth: 2, borderColor: colors.text },
  number: { textAlign: 'right' },
  smallText: { fontSize: 12, lineHeight: 16 },
}));
