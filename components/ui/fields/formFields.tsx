import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useLocale } from '@/contexts/SettingsContext';
import { TextField, type TextFieldProps } from './TextField';
import { CountField } from './unitFields';

type Binding<Values extends FieldValues, Value> = { control: Control<Values>; name: FieldPathByValue<Values, Value> };

export type FormTextOptions = Omit<TextFieldProps, 'value' | 'onChange' | 'error'> & { invalidMessage: string };

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  invalidMessage,
  ...props
}: Binding<Values, string> & FormTextOptions): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return <TextField {...props} {...field} error={fieldState.invalid ? invalidMessage : undefined} />;
}

type QuantityOptions = { min?: number; max: number; onSubmit?: () => void };

export function FormQuantityField<Values extends FieldValues>({
  control,
  name,
  min = 1,
  max,
  onSubmit,
}: Binding<Values, number> & QuantityOptions): ReactElement {
  const { translate } = useLocale();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.invalid ? translate('field.wholeRange', { min, max }) : undefined;
  return <CountField {...field} label={translate('common.quantity')} onSubmit={onSubmit} error={error} />;
}
