import { loadSampleWorkshop } from '../../dev/samples';
import { purchaseProduct, saveScanBalance } from '../../lib/billing';
import { setFavouriteProfile } from '../../lib/profiles';
import type { Bytes, DeviceServices } from '../../lib/services';
import { saveFormMemory, saveSettings } from '../../lib/settings';
import { createTestStorage, createTestStore } from './database';
import { createTestBilling } from './services/billing';
import { createTestFiles } from './services/device';

/** A fresh install: its database and its files. */
export async function createInstallation(storage = createTestStorage()) {
  const fileContents = new Map<string, Bytes>();
  return { storage, fileContents, store: await createTestStore(storage), files: createTestFiles(fileContents) };
}

export type Installation = Awaited<ReturnType<typeof createInstallation>>;

/** The sample workshop of a paying user, with a row in every table that a backup holds. */
export async function createWorkshop(storage = createTestStorage()) {
  const installation = await createInstallation(storage);
  const { store, files } = installation;
  await loadSampleWorkshop(store, { files } as DeviceServices);
  await saveSettings(store, { language: 'nl', defaultKerfMm: 2.4 });
  await setFavouriteProfile(store, 'en-ipe-200', true);
  await saveFormMemory(store, 'sample', { lengthMm: 1200.5 });
  await purchaseProduct(store, createTestBilling(), 'app.stalo.unlock');
  await saveScanBalance(store, { freeScansLeft: 4, packScansLeft: 0, packTier: null, packRenewsAt: null });
  return installation;
}
