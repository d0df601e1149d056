import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import {
  formatBarNumbers,
  formatBarWaste,
  formatLeftover,
  formatLengths,
  formatPieces,
  formatProfileAndGrade,
  listProfileWarnings,
  type NumberedBar,
  type ProfilePlan,
} from '@/lib/cutting';
import { getProfile } from '@/lib/profiles';
import { SectionThumbnail } from '../library/ProfileRow';
import { Banner, createStyles, SPACE, Tag, Text } from '../ui';
import { BarDrawing } from './BarDrawing';

export function WarningList({ warnings }: { warnings: string[] }): ReactNode {
  return warnings.length > 0 ? <Banner testID="plan-warning" tone="warning" message={warnings.join('\n')} /> : null;
}

export function ProfileHeading({ profile }: { profile: ProfilePlan }): ReactElement {
  const locale = useLocale();
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.headingTitle}>
        <SectionThumbnail profile={getProfile(profile.profileId)} />
        <Text role="heading" variant="strong" style={styles.fill}>
          {formatProfileAndGrade(profile, locale)}
        </Text>
      </View>
      <WarningList warnings={listProfileWarnings(profile, locale)} />
    </View>
  );
}

/** `isKept` marks a bar that a draft keeps from the saved plan. */
export const BarRow = memo(function BarRow({ row, isKept }: { row: NumberedBar; isKept: boolean }): ReactElement {
  const { bar, fullWidthMm } = row;
  const locale = useLocale();
  const styles = useStyles();
  return (
    <View testID="plan-bar" style={styles.bar}>
      <View style={styles.line}>
        <Text variant="heading">{formatLengths({ quantity: bar.count, lengthMm: bar.stockMm }, locale)}</Text>
        {bar.sourceOffcutId === null ? null : <Tag tone="success" text={locale.translate('cutting.offcut')} />}
        {isKept ? <Tag text={locale.translate('cutting.kept')} /> : null}
        <Text variant="caption" color="textMuted" style={styles.trailing}>
          {formatBarNumbers(row, locale)}
        </Text>
      </View>
      <BarDrawing bar={bar} fullWidthMm={fullWidthMm} />
      <Text>{bar.pieces.map((pieces) => formatPieces(pieces, locale)).join('\n')}</Text>
      <View style={styles.line}>
        <Text variant="label" color={bar.isLeftoverReusable ? 'accentText' : 'textMuted'} style={styles.leading}>
          {formatLeftover(bar, locale)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatBarWaste(bar, locale)}
        </Text>
      </View>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  heading: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  headingTitle: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fill: { flex: 1 },
  bar: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  leading: { flexGrow: 1 },
  trailing: { marginLeft: 'auto' },
}));
