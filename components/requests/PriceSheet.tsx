import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useSubmit } from '@/hooks/useSubmit';
import { MAX_PRICE_AMOUNT, priceSchema, type RequestSummary, setRequestPrice } from '@/lib/requests';
import { CURRENCY_CODES } from '@/lib/settings';
import { Button, DecimalField, SelectField, Sheet, type SheetControl } from '../ui';

/** An empty amount removes the price. */
const priceFormSchema = z.extend(priceSchema, { amount: z.nullable(priceSchema.shape.amount) });

export function PriceSheet({ request, ...control }: SheetControl & { request: RequestSummary }): ReactElement {
  const store = useStore();
  const settings = useSettings();
  const { translate } = useLocale();
  const form = useForm<z.infer<typeof priceFormSchema>>({
    defaultValues: request.price ?? { amount: null, currencyCode: settings.currencyCode },
    resolver: standardSchemaResolver(priceFormSchema),
  });
  const submit = useSubmit(form, 'paid', async ({ amount, currencyCode }) => {
    await setRequestPrice(store, request, amount === null ? null : { amount, currencyCode });
    control.onClose();
  });
  return (
    <Sheet {...control} title={request.supplier.name} subtitle={request.reference} isDirty={form.formState.isDirty}>
      <Controller
        control={form.control}
        name="amount"
        render={({ field, fieldState }) => (
          <DecimalField
            {...field}
            autoFocus
            allowsThousands
            label={translate('requests.price')}
            hint={translate('requests.priceHint')}
            error={fieldState.invalid ? translate('projects.priceRange', { max: MAX_PRICE_AMOUNT }) : undefined}
            onSubmit={submit.run}
          />
        )}
      />
      <Controller
        control={form.control}
        name="currencyCode"
        render={({ field }) => (
          <SelectField
            label={translate('settings.currency')}
            options={CURRENCY_CODES.map((value) => ({ value, label: value }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Button variant="primary" label={translate('common.save')} isBusy={submit.isPending} onPress={submit.run} />
    </Sheet>
  );
}
