import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { CoreServices } from '../services';
import { sqliteStorage } from './sqlite';

export function createCoreServices(): CoreServices {
  const locales = getLocales();
  return {
    database: sqliteStorage,
    getTimeMs: () => Date.now(),
    createId: randomUUID,
    deviceLocale: {
      languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
      regionCode: locales[0].regionCode,
    },
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
