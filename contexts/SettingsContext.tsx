import { createContext, type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { getTranslator, type Translate } from '@/lib/i18n';
import type { Settings } from '@/lib/settings';
import { createFormatter, type Formatter } from '@/lib/units';
import { useRequiredContext } from './useRequiredContext';

export type Locale = { translate: Translate; formatter: Formatter };
export type ThemeName = 'light' | 'dark';

const SettingsContext = createContext<Settings | null>(null);
const LocaleContext = createContext<Locale | null>(null);
const ThemeNameContext = createContext<ThemeName | null>(null);

export function SettingsProvider({ settings, children }: { settings: Settings; children: ReactNode }): ReactElement {
  const { language, units, displayMode } = settings;
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const locale = useMemo(
    () => ({ translate: getTranslator(language), formatter: createFormatter(language, units) }),
    [language, units],
  );
  return (
    <SettingsContext value={settings}>
      <LocaleContext value={locale}>
        <ThemeNameContext value={displayMode === 'system' ? systemThemeName : displayMode}>{children}</ThemeNameContext>
      </LocaleContext>
    </SettingsContext>
  );
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

/** Text and numbers in the user's language and units. */
export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}

export function useThemeName(): ThemeName {
  return useRequiredContext(ThemeNameContext, 'ThemeNameContext');
}
