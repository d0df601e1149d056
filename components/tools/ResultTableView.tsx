import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import type { ResultTable } from '@/lib/tools';
import { Button, createStyles, SPACE, Text } from '../ui';

const PAGE_ROW_COUNT = 50;
const MAX_LARGE_TEXT_COLUMN_COUNT = 3;

function TableRow({ cells, isHeading }: { cells: string[]; isHeading?: boolean }): ReactElement {
  const styles = useStyles();
  const { formatter } = useLocale();
  const isDense = cells.length > MAX_LARGE_TEXT_COLUMN_COUNT;
  // Inches with a fraction must fit on one line on a small phone.
  const nameStyle = isDense && formatter.units === 'imperial' ? styles.narrowName : styles.name;
  return (
    <View accessible testID={isHeading ? undefined : 'result-row'} style={styles.row}>
      {cells.map((cell, index) => {
        const isFigure = !isHeading && index > 0;
        return (
          <Text
            key={index}
            variant={isFigure && !isDense ? 'strong' : 'label'}
            color={isFigure ? 'text' : 'textMuted'}
            style={index > 0 ? styles.figure : nameStyle}
          >
            {cell}
          </Text>
        );
      })}
    </View>
  );
}

export function ResultTableView({ table }: { table: ResultTable }): ReactElement {
  const { translate } = useLocale();
  const [rowLimit, setRowLimit] = useState(PAGE_ROW_COUNT);
  const remainingCount = table.rowCount - rowLimit;
  return (
    <>
      <TableRow isHeading cells={table.headings} />
      {Array.from({ length: Math.min(table.rowCount, rowLimit) }, (_, index) => (
        <TableRow key={index} cells={table.formatRow(index)} />
      ))}
      {remainingCount > 0 ? (
        <Button
          variant="quiet"
          label={translate('tools.showMoreRows', { remaining: remainingCount })}
          onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
        />
      ) : null}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  name: { flex: 1 },
  narrowName: { flex: 0.55 },
  figure: { flex: 1, textAlign: 'right' },
}));
