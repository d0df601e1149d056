import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';
import type { Calculator } from '@/hooks/tools/useCalculator';
import { useSubmit } from '@/hooks/useSubmit';
import { calculationDetailsSchema, MAX_CALCULATION_NAME_LENGTH, saveCalculation } from '@/lib/tools';
import { Button, FormTextField, Sheet, type SheetControl } from '../ui';

export function SaveCalculationSheet<Values>({
  calculator,
  ...control
}: SheetControl & { calculator: Calculator<Values> }): ReactElement {
  const { tool, values, saved, setSaved } = calculator;
  const store = useStore();
  const { translate } = useLocale();
  const { showToast } = useToast();
  const form = useForm<{ name: string }>({
    defaultValues: { name: saved?.name ?? '' },
    resolver: standardSchemaResolver(calculationDetailsSchema),
  });
  const { isDirty } = form.formState;
  const submit = useSubmit(form, 'paid', async ({ name }) => {
    setSaved(await saveCalculation(store, tool, { name, values }, saved));
    control.onClose();
    showToast({ message: translate('savedCalculations.saved', { name }) });
  });

  return (
    <Sheet {...control} title={translate('savedCalculations.save')} isDirty={isDirty}>
      <FormTextField
        control={form.control}
        name="name"
        label={translate('savedCalculations.name')}
        autoFocus={!saved}
        onSubmit={submit.run}
        hint={saved ? translate('savedCalculations.renameHint') : undefined}
        invalidMessage={translate('field.nameLength', { max: MAX_CALCULATION_NAME_LENGTH })}
      />
      <Button variant="primary" label={translate('common.save')} isBusy={submit.isPending} onPress={submit.run} />
    </Sheet>
  );
}
