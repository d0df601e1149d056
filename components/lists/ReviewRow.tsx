import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import type { RowReading, SkipReason } from '@/lib/lists';
import { formatProfileName, listProfileQualifiers } from '@/lib/profiles';
import { hasMitre } from '@/lib/projects';
import { SectionThumbnail } from '../library/ProfileRow';
import { EndCutsSummary } from '../projects/LineRow';
import { createStyles, Icon, NO_VALUE, SPACE, Text, Touchable, TOUCH_TARGET } from '../ui';
import { describeProblem, truncateSourceText } from './describeProblem';

function SkippedContent({ row, reason }: { row: RowReading; reason: SkipReason }): ReactElement {
  const { translate } = useLocale();
  return (
    <>
      <Text variant="label" color="textMuted">
        {translate(`listSkip.${reason}`)}
      </Text>
      <SourceText row={row} />
    </>
  );
}

function SourceText({ row }: { row: RowReading }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.source}>
      <Text variant="caption" color="textMuted">
        {truncateSourceText(row.sourceText)}
      </Text>
    </View>
  );
}

function LineContent({ row, isPlate }: { row: RowReading; isPlate: boolean }): ReactElement {
  const locale = useLocale();
  const { translate, formatter } = locale;
  const styles = useStyles();
  const { profile, lengthMm, quantity, gradeCode, mark, endCuts, problems } = row;
  const profileName = profile ? formatProfileName(profile, translate) : translate('lists.whichProfile');
  const details = [
    truncateSourceText(mark),
    row.isGradeAssumed ? translate('lists.assumedGrade', { grade: gradeCode ?? '' }) : gradeCode,
    ...(profile && !isPlate ? listProfileQualifiers(profile, translate) : []),
    row.isQuantityAssumed ? translate('lists.assumedQuantity') : null,
  ].filter(Boolean);
  return (
    <>
      <View style={styles.headline}>
        <Text variant="strong" style={styles.name}>
          {isPlate ? `${translate('plates.plate')} · ${row.fields.designation}` : profileName}
        </Text>
        <Text variant="strong">{`${quantity ?? NO_VALUE} × ${lengthMm ? formatter.formatLength(lengthMm) : NO_VALUE}`}</Text>
      </View>
      {details.length > 0 ? <Text variant="caption">{details.join(' · ')}</Text> : null}
      {hasMitre(endCuts) ? <EndCutsSummary endCuts={endCuts} /> : null}
      <SourceText row={row} />
      {problems.map((problem, index) => (
        <Text key={index} variant="label" color="error">
          {describeProblem(problem, locale)}
        </Text>
      ))}
    </>
  );
}

function StatusSymbol({ row: { skipReason, problems, profile } }: { row: RowReading }): ReactElement {
  if (skipReason) return <Icon icon={CircleMinus} color="textMuted" />;
  return profile && problems.length === 0 ? (
    <SectionThumbnail profile={profile} />
  ) : (
    <Icon icon={CircleAlert} color="error" size={26} />
  );
}

type ReviewRowProps = { row: RowReading; index: number; isPlate: boolean; onSelect: (index: number) => void };

/** What was read from a row, with its source text and the cause of each problem. */
export const ReviewRow = memo(function ReviewRow({ row, index, isPlate, onSelect }: ReviewRowProps): ReactElement {
  const styles = useStyles();
  const { skipReason, problems } = row;
  return (
    <Touchable
      testID="review-row"
      onPress={() => onSelect(index)}
      style={[styles.row, skipReason ? styles.skipped : null, problems.length > 0 ? styles.invalid : null]}
    >
      <View style={styles.symbol}>
        <StatusSymbol row={row} />
      </View>
      <View style={styles.content}>
        {skipReason ? <SkippedContent row={row} reason={skipReason} /> : <LineContent row={row} isPlate={isPlate} />}
      </View>
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  skipped: { backgroundColor: colors.background },
  invalid: { backgroundColor: colors.errorSurface },
  symbol: { width: 36, alignItems: 'center' },
  content: { flex: 1, gap: 2 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md },
  name: { flexShrink: 1 },
  source: { paddingLeft: SPACE.sm, borderLeftWidth: 2, borderColor: colors.outline },
}));
