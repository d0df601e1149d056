import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import type { Translate } from '@/lib/i18n';
import { CONTACT_LIMITS } from '@/lib/suppliers';
import { TextField, type TextFieldProps } from '../ui';

type FieldOptions = Omit<TextFieldProps, 'value' | 'onChange' | 'error'> & { invalidMessage: string };
type FormTextFieldProps<Values extends FieldValues> = FieldOptions & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
};

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  invalidMessage,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return <TextField {...props} {...field} error={fieldState.invalid ? invalidMessage : undefined} />;
}

/** The fields that a supplier and the company share. */
export function getContactFieldOptions(translate: Translate): Record<'email' | 'phone' | 'address', FieldOptions> {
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
