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
import { SupplierSheet } from '../../suppliers/SupplierSheet';
import { Banner, Button, Column, NO_VALUE, PickerField, Readout, Screen, Text } from '../../ui';
import { SupplyField } from './SupplyField';
import { DocumentLocaleFields, OptionalTermsFields } from './termsFields';
import { useSupplierPicker } from './useSupplierPicker';

type ComposerFormProps = {
  source: ComposerSource;
  context: ComposerContext;
  form: UseFormReturn<ComposerValues>;
  supply: Supply;
  header?: ReactNode;
  onPreview: (supplier: Supplier) => void;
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
  const supplierPicker = useSupplierPicker(context.suppliers, selectSupplier);
  const selectedSupplier = context.suppliers.find(({ id }) => id === supplierId.field.value);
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
        selectedSupplier ? (
          <Button
            variant="primary"
            icon={Eye}
            label={translate('requests.preview')}
            isDisabled={!totals?.pieceCount}
            onPress={() => onPreview(selectedSupplier)}
          />
        ) : (
          <Button variant="primary" label={translate('requests.chooseSupplier')} onPress={supplierPicker.open} />
        )
      }
    >
      {header}
      <Column gap="xs">
        <PickerField
          label={translate('suppliers.supplier')}
          text={selectedSupplier?.name ?? translate('requests.chooseSupplier')}
          onPress={supplierPicker.open}
        />
        {selectedSupplier ? (
          <Text variant="caption" color="textMuted">
            {selectedSupplier.email}
          </Text>
        ) : null}
      </Column>
      <DocumentLocaleFields control={form.control} />
      {context.company.name === '' ? (
        <Banner tone="warning" message={translate('company.missing')}>
          <Button label={translate('company.add')} onPress={() => router.navigate('/company')} />
        </Banner>
      ) : null}
      {source.isProjectList && source.projectId !== null && source.lines.length > 0 ? (
        <SupplyField projectId={source.projectId} supply={supply} />
      ) : null}
      <OptionalTermsFields control={form.control} supplier={selectedSupplier} />
      <SupplierSheet sheet={supplierPicker.newSupplierSheet} />
    </Screen>
  );
}
