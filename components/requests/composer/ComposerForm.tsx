import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import type { Supply } from '@/hooks/requests/useSupply';
import {
  type ComposerContext,
  type ComposerSource,
  type ComposerValues,
  getSupplierLocale,
  sumItems,
} from '@/lib/requests';
import type { Supplier } from '@/lib/suppliers';
import { Banner, Button, NO_VALUE, Readout, Screen } from '../../ui';
import { SupplierField } from './SupplierField';
import { SupplyField } from './SupplyField';
import { DocumentLocaleFields, OptionalTermsFields } from './termsFields';

type ComposerFormProps = {
  source: ComposerSource;
  context: ComposerContext;
  form: UseFormReturn<ComposerValues>;
  supply: Supply;
  header?: ReactNode;
  onPreview: () => void;
};

export function ComposerForm({ source, context, form, supply, header, onPreview }: ComposerFormProps): ReactElement {
  const { translate, formatter } = useLocale();
  const { units } = useSettings();
  const supplierId = useController({ control: form.control, name: 'supplierId' });
  const totals = useMemo(() => supply.items && sumItems(supply.items), [supply.items]);
  const selectSupplier = (supplier: Supplier): void => {
    const locale = getSupplierLocale(supplier, units);
    supplierId.field.onChange(supplier.id);
    form.setValue('terms.language', locale.language);
    form.setValue('terms.units', locale.units);
  };
  return (
    <Screen
      title={translate(`requests.${source.kind}`)}
      subtitle={source.title}
      pinned={
        <Readout
          testID="request-mass"
          label={translate('projects.totalWeight')}
          value={totals ? formatter.formatQuantity(totals.massKg, 'kg') : NO_VALUE}
          details={[{ label: translate('projects.pieceCount'), value: String(totals?.pieceCount ?? NO_VALUE) }]}
        />
      }
      footer={
        <Button
          variant="primary"
          icon={Eye}
          label={translate('requests.preview')}
          isDisabled={!totals?.pieceCount}
          onPress={onPreview}
        />
      }
    >
      {header}
      <SupplierField
        suppliers={context.suppliers}
        selectedId={supplierId.field.value}
        isInvalid={supplierId.fieldState.invalid}
        onSelect={selectSupplier}
      />
      <DocumentLocaleFields control={form.control} />
      {context.company.name === '' ? (
        <Banner tone="warning" message={translate('company.missing')}>
          <Button label={translate('company.add')} onPress={() => router.navigate('/company')} />
        </Banner>
      ) : null}
      {source.isProjectList && source.projectId !== null && source.lines.length > 0 ? (
        <SupplyField projectId={source.projectId} supply={supply} />
      ) : null}
      <OptionalTermsFields control={form.control} />
    </Screen>
  );
}
