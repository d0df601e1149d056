import * as z from 'zod/mini';
import { type SawSettings, sawSettingsSchema } from '../cutting/planSettings';
import type { Store } from '../db';
import { isLanguage, LANGUAGES } from '../i18n';
import { SIZINGS } from '../profiles';
import { UNIT_SYSTEMS, type UnitSystem } from '../units';

export const DISPLAY_MODES = ['dark', 'light', 'system'] as const;
export const CURRENCY_CODES = ['EUR', 'GBP', 'CHF', 'USD', 'CAD', 'MXN'] as const;

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  units: z.enum(UNIT_SYSTEMS),
  sizing: z.enum(SIZINGS),
  displayMode: z.enum(DISPLAY_MODES),
  currencyCode: z.enum(CURRENCY_CODES),
  showsTradeWeight: z.boolean(),
  ...sawSettingsSchema.shape,
});

export type Settings = z.infer<typeof settingsSchema>;
/** `languageCodes` are in the user's order of preference. */
export type DeviceLocale = { languageCodes: string[]; regionCode: string | null };

const REGION_DEFAULTS: Record<string, Partial<Settings>> = {
  US: { units: 'imperial', sizing: 'US', currencyCode: 'USD' },
  CA: { units: 'imperial', sizing: 'US', currencyCode: 'CAD' },
  MX: { sizing: 'US', currencyCode: 'MXN' },
  GB: { currencyCode: 'GBP' },
  CH: { currencyCode: 'CHF' },
};

const SAW_DEFAULTS: Record<UnitSystem, SawSettings> = {
  metric: { defaultKerfMm: 3, defaultStockMm: 6000, minOffcutMm: 500 },
  // 1/8 in, 20 ft and 2 ft.
  imperial: { defaultKerfMm: 3.175, defaultStockMm: 6096, minOffcutMm: 609.6 },
};

export function getDefaultSettings({ languageCodes, regionCode }: DeviceLocale): Settings {
  const regionDefaults = REGION_DEFAULTS[regionCode ?? ''];
  return {
    language: languageCodes.find(isLanguage) ?? 'en',
    units: 'metric',
    sizing: 'EN',
    displayMode: 'system',
    currencyCode: 'EUR',
    showsTradeWeight: false,
    // Merchants sell the region's lengths, whichever units the user displays.
    ...SAW_DEFAULTS[regionDefaults?.units ?? 'metric'],
    ...regionDefaults,
  };
}

/** Only what the user chose is stored; the rest keeps following the device. */
export async function loadSettings({ db }: Store, deviceLocale: DeviceLocale): Promise<Settings> {
  const rows = await db.selectFrom('setting').selectAll().execute();
  const chosen = Object.fromEntries(rows.map(({ key, valueJson }) => [key, JSON.parse(valueJson) as unknown]));
  return settingsSchema.parse({ ...getDefaultSettings(deviceLocale), ...chosen });
}

export async function saveSettings({ db }: Store, changes: Partial<Settings>): Promise<void> {
  const entries = Object.entries(z.partial(settingsSchema).parse(changes));
  await db
    .replaceInto('setting')
    .values(entries.map(([key, value]) => ({ key, valueJson: JSON.stringify(value) })))
    .execute();
}
