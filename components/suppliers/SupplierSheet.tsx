import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useAction } from '@/hooks/useAction';
import type { SheetState } from '@/hooks/useSheet';
import { useSubmit } from '@/hooks/useSubmit';
import {
  CONTACT_LIMITS,
  COUNTRY_CODES,
  createSupplierDefaults,
  deleteSupplier,
  getCountryLanguage,
  saveSupplier,
  type Supplier,
  type SupplierDetails,
  supplierDetailsSchema,
} from '@/lib/suppliers';
import { Button, FormTextField, Row, SelectField, Sheet, type SheetControl, useConfirm } from '../ui';
import { getContactFieldOptions } from './contactFields';
import { LanguageField } from './LanguageField';

/** `supplier` is edited, and `guideDetails` prefill a new one. With neither, the form starts empty. */
export type SupplierSubject = { supplier?: Supplier; guideDetails?: SupplierDetails };
type SupplierFormProps = SheetControl & SupplierSubject & { onSaved?: () => void };

function DeleteSupplierButton({ supplier, onDeleted }: { supplier: Supplier; onDeleted: () => void }): ReactElement {
  const store = useStore();
  const confirm = useConfirm();
  const { translate } = useLocale();
  const deletion = useAction('free', async () => {
    const isConfirmed = await confirm({
      title: translate('projects.deleteTitle', { name: supplier.name }),
      message: translate('suppliers.deleteMessage'),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteSupplier(store, supplier.id);
    onDeleted();
  });
  return <Button variant="danger" label={translate('common.delete')} onPress={deletion.run} />;
}

function SupplierForm({ supplier, guideDetails, onSaved, ...sheetControl }: SupplierFormProps): ReactElement {
  const store = useStore();
  const { deviceLocale } = useServices();
  const { translate } = useLocale();
  const { language } = useSettings();
  const form = useForm<SupplierDetails>({
    defaultValues: supplier ?? guideDetails ?? createSupplierDefaults(deviceLocale.regionCode, language),
    resolver: standardSchemaResolver(supplierDetailsSchema),
  });
  const submit = useSubmit(form, 'paid', async (details) => {
    await saveSupplier(store, details, supplier?.id);
    sheetControl.onClose();
    onSaved?.();
  });
  const { control } = form;
  const contactOptions = getContactFieldOptions(translate);
  const optionalText = translate('suppliers.optional');

  return (
    <Sheet
      {...sheetControl}
      title={translate(supplier ? 'suppliers.supplier' : 'suppliers.new')}
      isDirty={form.formState.isDirty}
    >
      <FormTextField
        control={control}
        name="name"
        label={translate('suppliers.name')}
        invalidMessage={translate('field.nameLength', { max: CONTACT_LIMITS.maxNameLength })}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="email"
        {...contactOptions.email}
        hint={guideDetails?.email === '' ? translate('guide.emailMissing') : undefined}
      />
      <Row minCellWidth={160}>
        <Controller
          control={control}
          name="countryCode"
          render={({ field }) => (
            <SelectField
              label={translate('suppliers.country')}
              options={COUNTRY_CODES.map((value) => ({ value, label: translate(`country.${value}`) }))}
              value={field.value}
              onChange={(countryCode) => {
                field.onChange(countryCode);
                form.setValue('language', getCountryLanguage(countryCode, form.getValues('language')));
              }}
            />
          )}
        />
        <Controller
          control={control}
          name="language"
          render={({ field }) => <LanguageField value={field.value} onChange={field.onChange} />}
        />
      </Row>
      <Row minCellWidth={160}>
        <FormTextField control={control} name="phone" {...contactOptions.phone} placeholder={optionalText} />
        <FormTextField
          control={control}
          name="customerNumber"
          label={translate('suppliers.customerNumber')}
          invalidMessage={translate('field.tooLong', { max: CONTACT_LIMITS.maxCodeLength })}
          placeholder={optionalText}
          autoCorrect={false}
        />
      </Row>
      <FormTextField control={control} name="address" {...contactOptions.address} placeholder={optionalText} />
      <Row>
        {supplier ? <DeleteSupplierButton supplier={supplier} onDeleted={sheetControl.onClose} /> : null}
        <Button variant="primary" label={translate('common.save')} isBusy={submit.isPending} onPress={submit.run} />
      </Row>
    </Sheet>
  );
}

export function SupplierSheet({
  sheet,
  onSaved,
}: {
  sheet: SheetState<SupplierSubject>;
  onSaved?: () => void;
}): ReactNode {
  if (!sheet.subject) return null;
  return (
    <SupplierForm
      key={sheet.openCount}
      {...sheet.subject}
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      onSaved={onSaved}
    />
  );
}
