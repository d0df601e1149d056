import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { type LineInput, lineInputSchema, type Weight, weighLine } from '@/lib/projects';

export type LineForm = {
  form: UseFormReturn<LineInput>;
  /** The line and its weight, while every field is valid. */
  line: LineInput | undefined;
  weight: Weight | undefined;
};

export function useLineForm(defaultValues: LineInput): LineForm {
  const form = useForm<LineInput>({
    defaultValues,
    resolver: standardSchemaResolver(lineInputSchema),
    mode: 'onTouched',
  });
  const line = lineInputSchema.safeParse(useWatch({ control: form.control })).data;
  return { form, line, weight: line && weighLine(line) };
}
