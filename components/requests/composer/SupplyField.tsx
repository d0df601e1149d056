import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { Supply } from '@/hooks/requests/useSupply';
import type { PurchaseList } from '@/lib/cutting';
import { formatProfileName, getProfile } from '@/lib/profiles';
import type { LineInput } from '@/lib/projects';
import { sumItems, SUPPLY_MODES } from '@/lib/requests';
import { Banner, Button, Column, QueryView, Segmented, Text } from '../../ui';

/** The preview lists them all. */
const MAX_LISTED_LINE_COUNT = 5;

function UncoveredLinesBanner({ lines }: { lines: LineInput[] }): ReactElement {
  const { translate, formatter } = useLocale();
  const lineTexts = lines.slice(0, MAX_LISTED_LINE_COUNT).map(({ quantity, profileId, lengthMm }) => {
    return `${quantity} × ${formatProfileName(getProfile(profileId), translate)}, ${formatter.formatLength(lengthMm)}`;
  });
  if (lines.length > MAX_LISTED_LINE_COUNT) lineTexts.push('…');
  return (
    <Banner
      tone="warning"
      message={translate('requests.uncovered', { count: sumItems({ lines, plates: [] }).pieceCount })}
    >
      <Text variant="caption">{lineTexts.join('\n')}</Text>
    </Banner>
  );
}

function PlanNotices({ wasReplanned, offcutPieceCount, uncoveredLines }: PurchaseList): ReactElement {
  const { translate } = useLocale();
  return (
    <>
      {wasReplanned ? <Banner message={translate('requests.replanned')} /> : null}
      {offcutPieceCount > 0 ? (
        <Banner message={translate('requests.fromOffcuts', { count: offcutPieceCount })} />
      ) : null}
      {uncoveredLines.length > 0 ? <UncoveredLinesBanner lines={uncoveredLines} /> : null}
    </>
  );
}

export function SupplyField({ projectId, supply }: { projectId: string; supply: Supply }): ReactElement {
  const { translate } = useLocale();
  const noPlanBanner = (
    <Banner tone="warning" message={translate('requests.noPlan')}>
      <Button label={translate('projects.cuttingPlan')} onPress={() => router.push(`/project/${projectId}/plan`)} />
    </Banner>
  );
  return (
    <Column gap="sm">
      <Segmented
        label={translate('requests.supply')}
        options={SUPPLY_MODES.map((value) => ({ value, label: translate(`requestDocument.${value}`) }))}
        value={supply.mode}
        onChange={supply.setMode}
      />
      {supply.mode === 'wholeBars' ? (
        <QueryView query={supply.purchaseList}>
          {(purchaseList) => (purchaseList ? <PlanNotices {...purchaseList} /> : noPlanBanner)}
        </QueryView>
      ) : null}
    </Column>
  );
}
