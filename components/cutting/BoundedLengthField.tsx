import type { ComponentProps, ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useLocale } from '@/contexts/SettingsContext';
import { LengthField } from '../ui';

type BoundedLengthFieldProps<Values extends FieldValues> = Pick<
  ComponentProps<typeof LengthField>,
  'label' | 'hint' | 'kind' | 'emptyValue'
> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, number>;
  minMm: number;
  maxMm: number;
};

/** A length in a form, whose error names the allowed range. */
export function BoundedLengthField<Values extends FieldValues>({
  control,
  name,
  minMm,
  maxMm,
  ...props
}: BoundedLengthFieldProps<Values>): ReactElement {
  const { translate, formatter } = useLocale();
  const { field, fieldState } = useController({ control, name });
  const range = { min: formatter.formatLength(minMm), max: formatter.formatLength(maxMm) };
  return <LengthField {...props} {...field} error={fieldState.error ? translate('field.range', range) : undefined} />;
}
