import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useSheet } from '@/hooks/useSheet';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useSubmit } from '@/hooks/useSubmit';
import {
  createNextNumbersSchema,
  type CurrentCounters,
  loadCurrentCounters,
  MAX_NEXT_NUMBER,
  type NextNumbers,
  raiseCounters,
} from '@/lib/backup';
import { formatReference } from '@/lib/requests/references';
import { Button, Card, CountField, QueryView, Section, Sheet, type SheetControl, Text, ValueRow } from '../ui';

function RaiseSheet({ counters, ...control }: SheetControl & { counters: CurrentCounters }): ReactElement {
  const store = useStore();
  const { translate } = useLocale();
  const form = useForm<NextNumbers>({
    defaultValues: { quote: counters.quote.nextNumber, order: counters.order.nextNumber },
    resolver: standardSchemaResolver(createNextNumbersSchema(counters)),
  });
  const submit = useSubmit(form, 'free', async (nextNumbers) => {
    await raiseCounters(store, counters, nextNumbers);
    control.onClose();
  });
  return (
    <Sheet
      {...control}
      title={translate('backup.raise')}
      subtitle={translate('backup.raiseWarning')}
      isDirty={form.formState.isDirty}
    >
      {Object.values(counters).map((counter) => (
        <Controller
          key={counter.kind}
          control={form.control}
          name={counter.kind}
          render={({ field, fieldState }) => (
            <CountField
              {...field}
              label={translate(`backup.${counter.kind}Reference`)}
              hint={field.value > 0 ? formatReference({ ...counter, nextNumber: field.value }) : undefined}
              error={
                fieldState.error
                  ? translate('field.wholeRange', { min: counter.nextNumber, max: MAX_NEXT_NUMBER })
                  : undefined
              }
            />
          )}
        />
      ))}
      <Button variant="primary" label={translate('common.save')} isBusy={submit.isPending} onPress={submit.run} />
    </Sheet>
  );
}

/** A backup may predate requests that were sent, so the user can raise the numbers past them. */
export function NextReferences(): ReactElement {
  const { translate } = useLocale();
  const query = useStoreQuery(['currentCounters'], loadCurrentCounters);
  const sheet = useSheet();
  return (
    <QueryView query={query}>
      {(counters) => (
        <Section title={translate('backup.references')}>
          <Card>
            {Object.values(counters).map((counter) => (
              <ValueRow
                key={counter.kind}
                testID={`next-${counter.kind}`}
                label={translate(`backup.${counter.kind}Reference`)}
                value={formatReference(counter)}
              />
            ))}
          </Card>
          <Text variant="caption" color="textMuted">
            {translate('backup.referencesHint')}
          </Text>
          <Button label={translate('backup.raise')} onPress={() => sheet.open()} />
          <RaiseSheet key={sheet.openCount} counters={counters} isOpen={sheet.isOpen} onClose={sheet.close} />
        </Section>
      )}
    </QueryView>
  );
}
