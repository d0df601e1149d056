import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { estimateColumnWidths, type RichTableCell, type TableBlock, type TableCell, toRichCell } from '@/lib/documents';
import { DrawingSvg } from '../drawing/DrawingView';
import { createStyles, LAYOUT, SPACE, Text } from '../ui';

type TablePart = 'header' | 'body' | 'totals';
type PreviewColumn = { flex: number; isNumeric?: boolean };
export type TableRowItem = { kind: 'tableRow'; part: TablePart; cells: TableCell[]; columns: PreviewColumn[] };

/** The screen's digits are wider than the document's. */
const DIGIT_WIDTH_SCALE = 1.2;
const MAX_TEXT_COLUMN_WIDTH_PX = 150;
const MIN_FULL_TABLE_WIDTH = 680;

export function listTableRowItems(table: TableBlock): TableRowItem[] {
  const columns = estimateColumnWidths(table).map(({ minPx, maxPx }, index) => {
    const isNumeric = table.columns[index]?.isNumeric;
    const widthPx = isNumeric ? DIGIT_WIDTH_SCALE * minPx : Math.min(maxPx, MAX_TEXT_COLUMN_WIDTH_PX, 2 * minPx);
    return { flex: widthPx + SPACE.sm, isNumeric };
  });
  const createItem = (part: TablePart, cells: TableCell[]): TableRowItem => ({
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

type PreviewCellProps = RichTableCell & { part: TablePart; flex: number; isRightAligned: boolean };

function PreviewCell({ text, note, sketch, part, flex, isRightAligned }: PreviewCellProps): ReactElement {
  const styles = useStyles();
  const alignment = isRightAligned ? styles.rightAligned : null;
  return (
    <View style={{ flex }}>
      {sketch ? <DrawingSvg drawing={sketch} /> : null}
      <Text
        variant={part === 'body' ? 'caption' : 'label'}
        style={[alignment, part === 'header' ? styles.smallText : null]}
      >
        {text}
      </Text>
      {note ? (
        <Text variant="caption" color="textMuted" style={[alignment, styles.smallText]}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

function RowTitle({ cells }: { cells: RichTableCell[] }): ReactElement {
  const texts = cells.map(({ text }) => text).filter(Boolean);
  return (
    <Text variant="label">
      {texts.join(' · ')}
      <Text variant="caption" color="textMuted">
        {cells.map(({ note }) => (note ? ` · ${note}` : '')).join('')}
      </Text>
    </Text>
  );
}

/** On a narrow screen, the cells before the first numeric column become a title above the other cells. */
export function PreviewTableRow({ part, cells, columns }: TableRowItem): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = Math.min(width, LAYOUT.contentWidth) < MIN_FULL_TABLE_WIDTH * fontScale;
  const firstNumericIndex = columns.findIndex(({ isNumeric }) => isNumeric);
  const titleCellCount = isNarrow ? Math.max(0, firstNumericIndex) : 0;
  const columnCells = columns.map((column, index) => ({ ...column, ...toRichCell(cells[index] ?? '') }));
  return (
    <View accessible testID={`preview-${part}-row`} style={[styles.row, styles[part]]}>
      {titleCellCount > 0 && part !== 'header' ? <RowTitle cells={columnCells.slice(0, titleCellCount)} /> : null}
      <View style={styles.cells}>
        {columnCells.slice(titleCellCount).map(({ isNumeric = false, ...cell }, index) => (
          <PreviewCell key={index} {...cell} part={part} isRightAligned={index > 0 && isNumeric} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { gap: SPACE.xs, paddingVertical: SPACE.sm },
  cells: { flexDirection: 'row', gap: SPACE.sm },
  header: { paddingTop: 0, borderBottomWidth: 1, borderColor: colors.text },
  body: { borderBottomWidth: 1, borderColor: colors.divider },
  totals: { marginBottom: SPACE.sm, borderTopWidth: 2, borderColor: colors.text },
  rightAligned: { textAlign: 'right' },
  smallText: { fontSize: 12, lineHeight: 16 },
}));
