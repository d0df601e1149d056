import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useSubmit } from '@/hooks/useSubmit';
import { PLAN_LIMITS, type SawSettings, sawSettingsSchema } from '@/lib/cutting';
import { saveSettings } from '@/lib/settings';
import { Button, navigateBack, Screen, Text, useLeaveGuard } from '../ui';
import { BoundedLengthField } from './BoundedLengthField';

export function SawSettingsScreen(): ReactElement {
  const store = useStore();
  const { translate } = useLocale();
  const { defaultKerfMm, defaultStockMm, minOffcutMm } = useSettings();
  const form = useForm<SawSettings>({
    defaultValues: { defaultKerfMm, defaultStockMm, minOffcutMm },
    resolver: standardSchemaResolver(sawSettingsSchema),
    mode: 'onTouched',
  });
  const { control } = form;
  const { maxKerfMm, minStockMm, maxStockMm } = PLAN_LIMITS;
  const { allowLeaving } = useLeaveGuard(form.formState.isDirty);
  const submit = useSubmit(form, 'free', async (values) => {
    await saveSettings(store, values);
    allowLeaving();
    navigateBack('/settings');
  });
  return (
    <Screen
      title={translate('sawSettings.title')}
      footer={
        <Button variant="primary" label={translate('common.save')} isBusy={submit.isPending} onPress={submit.run} />
      }
    >
      <Text color="textMuted">{translate('sawSettings.intro')}</Text>
      <BoundedLengthField
        control={control}
        name="defaultStockMm"
        label={translate('cutting.stockLength')}
        minMm={minStockMm}
        maxMm={maxStockMm}
      />
      <BoundedLengthField
        control={control}
        name="defaultKerfMm"
        kind="size"
        label={translate('cutting.kerf')}
        hint={translate('sawSettings.kerfHint')}
        minMm={0}
        maxMm={maxKerfMm}
      />
      <BoundedLengthField
        control={control}
        name="minOffcutMm"
        label={translate('sawSettings.minOffcut')}
        hint={translate('sawSettings.minOffcutHint')}
        minMm={0}
        maxMm={maxStockMm}
      />
    </Screen>
  );
}
