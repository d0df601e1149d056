import { useLocalSearchParams } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useAction } from '@/hooks/useAction';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { createPlateDxfFile, findPlate, type SavedPlate } from '@/lib/plates';
import { formatMerchantLocation, searchMerchants } from '@/lib/suppliers';
import { Card, ListRow, QueryScreen, useChoose } from '../../ui';
import { Composer } from './Composer';

/** A website cannot be handed a file, so the DXF goes to the share sheet first, for the user to save. */
function OnlinePriceCard({ plate }: { plate: SavedPlate }): ReactElement {
  const { shareFile, openUrl, deviceLocale } = useServices();
  const { translate } = useLocale();
  const choose = useChoose();
  const uploadDxf = useAction('paid', async () => {
    const website = await choose({
      title: translate('requests.onlinePrice'),
      options: searchMerchants({ offer: 'dxfUpload' }, deviceLocale.regionCode).map((merchant) => ({
        value: merchant.website,
        label: merchant.name,
        description: formatMerchantLocation(merchant, translate),
      })),
    });
    if (website === undefined) return;
    await shareFile(createPlateDxfFile(plate));
    await openUrl(website);
  });
  return (
    <Card>
      <ListRow
        icon={Globe}
        hasChevron
        title={translate('requests.onlinePrice')}
        subtitle={translate('requests.onlinePriceHint')}
        onPress={uploadDxf.run}
      />
    </Card>
  );
}

/** A price request for the plate that the route's `plateId` names. */
export function PlateComposer(): ReactElement {
  const { plateId = '' } = useLocalSearchParams<{ plateId?: string }>();
  const { translate } = useLocale();
  const query = useStoreQuery(['requestedPlate', plateId], (store) => findPlate(store, plateId));
  return (
    <QueryScreen title={translate('requests.quote')} query={query}>
      {(plate) => (
        <Composer
          source={{ kind: 'quote', projectId: plate.projectId, title: plate.name, lines: [], plates: [plate] }}
          header={<OnlinePriceCard plate={plate} />}
        />
      )}
    </QueryScreen>
  );
}
