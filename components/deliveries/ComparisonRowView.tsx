import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import { getProfile } from '@/lib/profiles';
import {
  type Allocation,
  type ComparisonRow,
  type Difference,
  formatDifference,
  formatPieces,
  formatRowName,
  type Mismatch,
} from '@/lib/scan/deliveries';
import { SectionThumbnail } from '../library/ProfileRow';
import { PlateThumbnail } from '../plates/PlateRow';
import { createStyles, NO_VALUE, SPACE, Tag, Text, type Tone, TOUCH_TARGET, Touchable } from '../ui';

/** Red: the job lacks steel. Amber: there is too much. */
const DIFFERENCE_TONES: Record<Difference['kind'], Tone> = {
  missing: 'error',
  short: 'error',
  wrongLength: 'error',
  wrongGrade: 'error',
  over: 'warning',
  extra: 'warning',
};

type PiecesProps = { quantity: number; lengthMm: number | null; caption: string; mismatches?: Mismatch[] };

function Pieces({ quantity, lengthMm, caption, mismatches = [] }: PiecesProps): ReactElement {
  const { formatter } = useLocale();
  const isWrongLength = mismatches.includes('wrongLength');
  const isWrongGrade = mismatches.includes('wrongGrade');
  const styles = useStyles();
  return (
    <View style={styles.pieces}>
      <Text variant={isWrongLength ? 'strong' : 'body'} color={isWrongLength ? 'error' : 'text'}>
        {formatPieces(quantity, lengthMm, formatter)}
      </Text>
      {caption ? (
        <Text variant={isWrongGrade ? 'strong' : 'caption'} color={isWrongGrade ? 'error' : 'textMuted'}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

function StatusTags({ row: { differences, allocations } }: { row: ComparisonRow }): ReactElement {
  const { translate } = useLocale();
  const styles = useStyles();
  const isUncertain = allocations.some(({ line }) => line.isUncertain);
  return (
    <View style={styles.tags}>
      {differences.map((difference) => (
        <Tag
          key={difference.kind}
          tone={DIFFERENCE_TONES[difference.kind]}
          text={formatDifference(difference, translate)}
        />
      ))}
      {isUncertain ? <Tag tone="warning" text={translate('deliveries.uncertain')} /> : null}
      {differences.length === 0 && !isUncertain ? <Tag tone="success" text={translate('deliveries.correct')} /> : null}
    </View>
  );
}

type ComparisonRowViewProps = {
  row: ComparisonRow;
  /** If given, every other allocation is labelled as part of another delivery. */
  ownAllocations?: Allocation[];
  isStatusHidden?: boolean;
  /** A control of its own, in the top right corner. */
  accessory?: ReactNode;
  onPress?: () => void;
};

/** What was ordered beside what was delivered. */
export function ComparisonRowView(props: ComparisonRowViewProps): ReactElement {
  const { row, ownAllocations = row.allocations, isStatusHidden, accessory, onPress } = props;
  const { article, item, allocations } = row;
  const { translate, formatter } = useLocale();
  const styles = useStyles();
  const formatCaption = (allocation: Allocation): string => {
    const origin = ownAllocations.includes(allocation) ? '' : translate('deliveries.otherDelivery');
    return [allocation.line.gradeText, origin].filter(Boolean).join(' · ');
  };
  const content = (
    <>
      <View style={[styles.header, accessory ? styles.headerBeforeAccessory : null]}>
        {article.profileId ? <SectionThumbnail profile={getProfile(article.profileId)} /> : null}
        {item?.plate ? <PlateThumbnail geometry={item.plate.geometry} /> : null}
        <View style={styles.titles}>
          <Text variant="strong" style={styles.name}>
            {formatRowName(row, translate, formatter)}
          </Text>
          {isStatusHidden ? null : <StatusTags row={row} />}
        </View>
      </View>
      <View style={styles.columns}>
        <View style={styles.column}>
          <Text variant="label" color="textMuted">
            {translate('deliveries.ordered')}
          </Text>
          {item ? (
            <Pieces quantity={item.quantity} lengthMm={item.lengthMm} caption={item.gradeCode} />
          ) : (
            <Text>{NO_VALUE}</Text>
          )}
        </View>
        <View style={styles.column}>
          <Text variant="label" color="textMuted">
            {translate('deliveries.delivered')}
          </Text>
          {allocations.map((allocation) => (
            <Pieces
              key={allocation.line.id}
              quantity={allocation.quantity}
              lengthMm={allocation.line.lengthMm}
              caption={formatCaption(allocation)}
              mismatches={allocation.mismatches}
            />
          ))}
          {allocations.length === 0 ? <Text>{NO_VALUE}</Text> : null}
        </View>
      </View>
    </>
  );
  return (
    <View testID="comparison-row" style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.body}>
          {content}
        </View>
      )}
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.divider },
  body: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  header: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  headerBeforeAccessory: { paddingRight: TOUCH_TARGET - SPACE.md },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm, rowGap: 2 },
  name: { maxWidth: '100%' },
  tags: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  columns: { flexDirection: 'row', gap: SPACE.md },
  pieces: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  column: { flex: 1 },
  accessory: { position: 'absolute', top: 2, right: SPACE.xs },
}));
