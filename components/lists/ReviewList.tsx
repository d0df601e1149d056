import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import type { ListReview } from '@/hooks/lists/useListReview';
import { isPlateRow } from '@/lib/lists/plateRows';
import { Banner, Button, Chips, type Option, SPACE, VirtualList, type VirtualListProps } from '../ui';
import { ReviewRow } from './ReviewRow';

type RowFilter = 'all' | 'problems' | 'skipped';
type ReviewListProps = {
  review: ListReview;
  header: ReactNode;
  onSelect: (index: number) => void;
  ref: VirtualListProps<number>['ref'];
};

export function ReviewList({ review, header, onSelect, ref }: ReviewListProps): ReactElement {
  const { translate } = useLocale();
  const { rows, summary } = review;
  const allIndexes = useMemo(() => rows.map((_, index) => index), [rows]);
  const indexesByFilter = { all: allIndexes, problems: summary.problemIndexes, skipped: summary.skippedIndexes };
  const [chosenFilter, setFilter] = useState<RowFilter>('all');
  const filter = indexesByFilter[chosenFilter].length > 0 ? chosenFilter : 'all';
  const allOptions: Option<RowFilter>[] = [
    { value: 'all', label: translate('common.all') },
    { value: 'problems', label: translate('lists.problemFilter', { number: summary.problemIndexes.length }) },
    { value: 'skipped', label: translate('lists.skippedFilter', { number: summary.skippedIndexes.length }) },
  ];
  const options = allOptions.filter(({ value }) => indexesByFilter[value].length > 0);

  return (
    <VirtualList
      ref={ref}
      data={indexesByFilter[filter]}
      keyExtractor={String}
      getItemType={(index) => (rows[index]?.skipReason ? 'skipped' : 'line')}
      renderItem={({ item: index }) => {
        const row = rows[index];
        return row ? (
          <ReviewRow
            row={row}
            index={index}
            isPlate={review.separatesPlates ? isPlateRow(row) : false}
            onSelect={onSelect}
          />
        ) : null;
      }}
      ListHeaderComponent={
        <View style={styles.margin}>
          {summary.skippedIndexes.length === rows.length ? (
            <Banner tone="warning" message={translate('lists.noLines')} />
          ) : null}
          {header}
          {options.length > 1 ? (
            <Chips label={translate('lists.filter')} options={options} value={filter} onChange={setFilter} />
          ) : null}
          {filter === 'problems' ? (
            <Button label={translate('lists.excludeAll')} onPress={() => review.excludeRows(summary.problemIndexes)} />
          ) : null}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ margin: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md } });
