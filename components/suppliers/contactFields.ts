import type { Translate } from '@/lib/i18n';
import { CONTACT_LIMITS } from '@/lib/suppliers';
import type { FormTextOptions } from '../ui';

/** The fields that a supplier and the company share. */
export function getContactFieldOptions(translate: Translate): Record<'email' | 'phone' | 'address', FormTextOptions> {
  return {
    email: {
      label: translate('suppliers.email'),
      invalidMessage: translate('suppliers.invalidEmail'),
      inputMode: 'email',
      autoCapitalize: 'none',
      autoCorrect: false,
    },
    phone: {
      label: translate('suppliers.phone'),
      invalidMessage: translate('suppliers.invalidPhone'),
      inputMode: 'tel',
    },
    address: {
      label: translate('suppliers.address'),
      invalidMessage: translate('field.tooLong', { max: CONTACT_LIMITS.maxAddressLength }),
      multiline: true,
      autoCorrect: false,
    },
  };
}
