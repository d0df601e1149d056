import { memo, type ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import {
  formatLengths,
  formatStock,
  listBarsToBuy,
  listUnplacedWarnings,
  type PlanSettings,
  type ProfilePlan,
} from '@/lib/cutting';
import { formatProfileName, getProfile, listProfileQualifiers } from '@/lib/profiles';
import { computeLineMassKg } from '@/lib/projects';
import { SectionThumbnail } from '../library/ProfileRow';
import { ListRow, Text, useIsWide } from '../ui';

type PurchaseRowProps = {
  profilePlan: ProfilePlan;
  /** Set if the profile does not follow the stock of the plan. */
  ownStock: PlanSettings['stock'] | undefined;
  onSelect: (profilePlan: ProfilePlan) => void;
};

/** The bars to buy for one profile, and its lines that no bar covers. */
export const PurchaseRow = memo(function PurchaseRow({
  profilePlan,
  ownStock,
  onSelect,
}: PurchaseRowProps): ReactElement {
  const locale = useLocale();
  const { translate, formatter } = locale;
  const isWide = useIsWide();
  const profile = getProfile(profilePlan.profileId);
  const barTexts = listBarsToBuy(profilePlan).map(
    (bars) => `${formatLengths(bars, locale)} · ${formatter.formatQuantity(computeLineMassKg(bars), 'kg')}`,
  );
  const warnings = listUnplacedWarnings(profilePlan, locale);

  return (
    <ListRow
      testID="purchase-row"
      hasChevron={isWide}
      leading={<SectionThumbnail profile={profile} />}
      title={formatProfileName(profile, translate)}
      subtitle={[profilePlan.gradeCode, ...listProfileQualifiers(profile, translate)].join(' · ')}
      onPress={() => onSelect(profilePlan)}
    >
      {barTexts.length > 0 ? <Text>{barTexts.join('\n')}</Text> : null}
      {ownStock ? (
        <Text variant="caption" color="textMuted">
          {translate('cutting.ownStock', { stock: formatStock(ownStock, locale) })}
        </Text>
      ) : null}
      {barTexts.length + warnings.length === 0 ? (
        <Text variant="label" color="success">
          {translate('cutting.allFromOffcuts')}
        </Text>
      ) : null}
      {warnings.length > 0 ? (
        <Text variant="label" color="warning">
          {warnings.join('\n')}
        </Text>
      ) : null}
    </ListRow>
  );
});
