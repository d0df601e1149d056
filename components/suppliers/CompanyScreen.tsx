import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useCompany } from '@/hooks/suppliers/useSuppliers';
import { useSubmit } from '@/hooks/useSubmit';
import { type Company, companySchema, CONTACT_LIMITS, saveCompany } from '@/lib/suppliers';
import { Button, FormTextField, navigateBack, QueryScreen, Screen, useLeaveGuard } from '../ui';
import { getContactFieldOptions } from './contactFields';
import { LogoEditor } from './LogoEditor';

function CompanyForm({ company }: { company: Company }): ReactElement {
  const store = useStore();
  const { translate } = useLocale();
  const form = useForm<Company>({ defaultValues: company, resolver: standardSchemaResolver(companySchema) });
  const { allowLeaving } = useLeaveGuard(form.formState.isDirty);
  const submit = useSubmit(form, 'free', async (values) => {
    await saveCompany(store, values);
    allowLeaving();
    navigateBack('/settings');
  });
  const { control } = form;
  const contactOptions = getContactFieldOptions(translate);
  return (
    <Screen
      title={translate('company.title')}
      subtitle={translate('company.purpose')}
      footer={
        <Button variant="primary" label={translate('common.save')} isBusy={submit.isPending} onPress={submit.run} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={translate('company.name')}
        invalidMessage={translate('field.tooLong', { max: CONTACT_LIMITS.maxNameLength })}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="address"
        {...contactOptions.address}
        hint={translate('company.addressHint')}
      />
      <FormTextField control={control} name="phone" {...contactOptions.phone} autoComplete="tel" />
      <FormTextField control={control} name="email" {...contactOptions.email} autoComplete="email" />
      <FormTextField
        control={control}
        name="vatId"
        label={translate('company.vatId')}
        invalidMessage={translate('field.tooLong', { max: CONTACT_LIMITS.maxCodeLength })}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <LogoEditor />
    </Screen>
  );
}

export function CompanyScreen(): ReactElement {
  const { translate } = useLocale();
  const query = useCompany();
  return (
    <QueryScreen title={translate('company.title')} query={query}>
      {(company) => <CompanyForm company={company} />}
    </QueryScreen>
  );
}
