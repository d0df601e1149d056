import { getDefaultSettings, loadSettings, saveSettings } from '@/lib/settings';
import { createTestStore } from '../../support/database';

test.each([
  [
    { languageCodes: ['fr'], regionCode: 'BE' },
    { language: 'fr', units: 'metric', sizing: 'EN' },
  ],
  [
    { languageCodes: ['es'], regionCode: 'US' },
    { language: 'es', units: 'imperial', sizing: 'US' },
  ],
  [
    { languageCodes: ['ja'], regionCode: null },
    { language: 'en', units: 'metric', sizing: 'EN' },
  ],
])('the device locale %j starts with %j', (deviceLocale, expected) => {
  expect(getDefaultSettings(deviceLocale)).toMatchObject(expected);
});

test('a saved choice wins over the device, and the rest still follows it', async () => {
  const store = await createTestStore();
  await saveSettings(store, { units: 'metric' });
  expect(await loadSettings(store, { languageCodes: ['en'], regionCode: 'US' })).toMatchObject({
    units: 'metric',
    sizing: 'US',
  });
});
