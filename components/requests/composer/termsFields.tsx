import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useLocale } from '@/contexts/SettingsContext';
import { type ComposerValues, DELIVERY_METHODS, MAX_REMARK_LENGTH, suppliesMillTestReport } from '@/lib/requests';
import { CONTACT_LIMITS, type Supplier } from '@/lib/suppliers';
import { UNIT_SYSTEMS } from '@/lib/units';
import { getContactFieldOptions } from '../../suppliers/contactFields';
import { LanguageField } from '../../suppliers/LanguageField';
import { FormTextField, Row, Segmented, SwitchRow } from '../../ui';
import { RequestedDateField } from './RequestedDateField';

type TermsFieldsProps = { control: Control<ComposerValues> };

export function DocumentLocaleFields({ control }: TermsFieldsProps): ReactElement {
  const { translate } = useLocale();
  const language = useController({ control, name: 'terms.language' }).field;
  const units = useController({ control, name: 'terms.units' }).field;
  return (
    <Row minCellWidth={150}>
      <LanguageField value={language.value} onChange={language.onChange} />
      <Segmented
        label={translate('settings.units')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: translate(`settings.${value}`) }))}
        value={units.value}
        onChange={units.onChange}
      />
    </Row>
  );
}

export function OptionalTermsFields({ control, supplier }: TermsFieldsProps & { supplier?: Supplier }): ReactElement {
  const { translate } = useLocale();
  const deliveryMethod = useController({ control, name: 'terms.deliveryMethod' }).field;
  const requestedDate = useController({ control, name: 'terms.requestedDate' }).field;
  const needsCertificate = useController({ control, name: 'terms.needsCertificate' }).field;
  return (
    <>
      <Segmented
        label={translate('requestDocument.delivery')}
        options={DELIVERY_METHODS.map((value) => ({ value, label: translate(`deliveryMethod.${value}`) }))}
        value={deliveryMethod.value}
        onChange={deliveryMethod.onChange}
      />
      {deliveryMethod.value === 'delivery' ? (
        <FormTextField
          control={control}
          name="terms.deliveryAddress"
          {...getContactFieldOptions(translate).address}
          label={translate('requestDocument.deliveryAddress')}
          invalidMessage={translate('requests.deliveryAddressRequired', { max: CONTACT_LIMITS.maxAddressLength })}
        />
      ) : null}
      <RequestedDateField value={requestedDate.value} onChange={requestedDate.onChange} />
      <SwitchRow
        label={translate(
          supplier && suppliesMillTestReport(supplier) ? 'requests.millTestReport' : 'requests.certificate',
        )}
        value={needsCertificate.value}
        onChange={needsCertificate.onChange}
      />
      <FormTextField
        control={control}
        name="terms.remark"
        multiline
        label={translate('requestDocument.remark')}
        placeholder={translate('suppliers.optional')}
        invalidMessage={translate('field.tooLong', { max: MAX_REMARK_LENGTH })}
      />
    </>
  );
}
