import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useSuppliers } from '@/hooks/suppliers/useSuppliers';
import { useSheet } from '@/hooks/useSheet';
import {
  MERCHANT_COUNTRY_CODES,
  MERCHANT_OFFERS,
  type MerchantFilter,
  searchMerchants,
  toSupplierDetails,
} from '@/lib/suppliers';
import {
  Banner,
  Button,
  EmptyState,
  navigateBack,
  Row,
  Screen,
  SearchField,
  SelectField,
  SPACE,
  VirtualList,
} from '../ui';
import { MerchantRow } from './MerchantRow';
import { SupplierSheet, type SupplierSubject } from './SupplierSheet';

type GuideFilter = Required<MerchantFilter>;

const EMPTY_FILTER: GuideFilter = { query: '', countryCode: null, offer: null };

function GuideFilters({
  filter,
  onChange,
}: {
  filter: GuideFilter;
  onChange: (filter: GuideFilter) => void;
}): ReactElement {
  const { translate } = useLocale();
  const allOption = { value: null, label: translate('common.all') };
  return (
    <View style={styles.inset}>
      <SearchField
        label={translate('guide.search')}
        placeholder={translate('guide.search')}
        value={filter.query}
        onChange={(query) => onChange({ ...filter, query })}
      />
      <Row>
        <SelectField
          label={translate('suppliers.country')}
          options={[
            allOption,
            ...MERCHANT_COUNTRY_CODES.map((value) => ({ value, label: translate(`country.${value}`) })),
          ]}
          value={filter.countryCode}
          onChange={(countryCode) => onChange({ ...filter, countryCode })}
        />
        <SelectField
          label={translate('guide.offer')}
          options={[
            allOption,
            ...MERCHANT_OFFERS.map((value) => ({ value, label: translate(`merchantOffer.${value}`) })),
          ]}
          value={filter.offer}
          onChange={(offer) => onChange({ ...filter, offer })}
        />
      </Row>
    </View>
  );
}

/** With the `pick` parameter, the screen closes once a merchant has been copied. */
export function GuideScreen(): ReactElement {
  const { pick } = useLocalSearchParams<{ pick?: string }>();
  const { translate } = useLocale();
  const { deviceLocale } = useServices();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const suppliers = useSuppliers().data ?? [];
  const sheet = useSheet<SupplierSubject>();
  const merchants = searchMerchants(filter, deviceLocale.regionCode);
  return (
    <Screen
      layout="fill"
      title={translate('guide.title')}
      subtitle={translate('guide.count', { count: merchants.length })}
      pinned={<GuideFilters filter={filter} onChange={setFilter} />}
    >
      <VirtualList
        // A new filter starts at the top of the list.
        key={JSON.stringify(filter)}
        data={merchants}
        keyExtractor={({ name, countryCode }) => `${name} ${countryCode}`}
        renderItem={({ item }) => (
          <MerchantRow
            merchant={item}
            isCopied={suppliers.some(({ name, countryCode }) => name === item.name && countryCode === item.countryCode)}
            onCopy={() => sheet.open({ guideDetails: toSupplierDetails(item) })}
          />
        )}
        ListHeaderComponent={
          <View style={styles.inset}>
            <Banner tone="warning" message={translate('guide.warning')} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={translate('guide.noMatchTitle')}
            message={translate('guide.noMatchMessage')}
          >
            <Button label={translate('guide.clearFilters')} onPress={() => setFilter(EMPTY_FILTER)} />
          </EmptyState>
        }
      />
      <SupplierSheet sheet={sheet} onSaved={pick ? navigateBack : undefined} />
    </Screen>
  );
}

const styles = StyleSheet.create({ inset: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md } });
