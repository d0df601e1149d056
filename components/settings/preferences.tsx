import type { ReactElement } from 'react';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { useSaveSettings } from '@/hooks/useSaveSettings';
import { SIZINGS } from '@/lib/profiles';
import { TRADE_DENSITY_KG_M3 } from '@/lib/projects';
import { CURRENCY_CODES, DISPLAY_MODES } from '@/lib/settings';
import { UNIT_SYSTEMS } from '@/lib/units';
import { LanguageField } from '../suppliers/LanguageField';
import { Card, Section, Segmented, SelectField, SwitchRow } from '../ui';

export function MeasuringSettings(): ReactElement {
  const settings = useSettings();
  const { translate, formatter } = useLocale();
  const save = useSaveSettings();
  return (
    <Section title={translate('settings.measuring')}>
      <Card isPadded>
        <Segmented
          label={translate('settings.units')}
          options={UNIT_SYSTEMS.map((value) => ({ value, label: translate(`settings.${value}`) }))}
          value={settings.units}
          onChange={(units) => save.run({ units })}
        />
        <Segmented
          label={translate('settings.sizing')}
          options={SIZINGS.map((value) => ({ value, label: translate(`settings.${value}`) }))}
          value={settings.sizing}
          onChange={(sizing) => save.run({ sizing })}
        />
        <SelectField
          label={translate('settings.currency')}
          options={CURRENCY_CODES.map((value) => ({ value, label: value }))}
          value={settings.currencyCode}
          onChange={(currencyCode) => save.run({ currencyCode })}
        />
        <SwitchRow
          label={translate('settings.tradeWeight')}
          hint={translate('settings.tradeWeightHint', {
            density: formatter.formatQuantity(TRADE_DENSITY_KG_M3, 'kg/m3'),
          })}
          value={settings.showsTradeWeight}
          onChange={(showsTradeWeight) => save.run({ showsTradeWeight })}
        />
      </Card>
    </Section>
  );
}

export function DisplaySettings(): ReactElement {
  const settings = useSettings();
  const { translate } = useLocale();
  const save = useSaveSettings();
  return (
    <Section title={translate('settings.display')}>
      <Card isPadded>
        <LanguageField value={settings.language} onChange={(language) => save.run({ language })} />
        <Segmented
          label={translate('settings.displayMode')}
          options={DISPLAY_MODES.map((value) => ({ value, label: translate(`settings.${value}`) }))}
          value={settings.displayMode}
          onChange={(displayMode) => save.run({ displayMode })}
        />
      </Card>
    </Section>
  );
}
