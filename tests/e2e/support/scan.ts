import type { ScanMode } from '../../../dev/scan/fakeScanService';
import type { AppDriver } from './appDriver';

export function setScanMode(app: AppDriver, mode: ScanMode) {
  return app.withDevPanel(() => app.pickRadio(`Scan: ${mode}`));
}

/** On the capture screen. `fixtureName` is a photo in tests/fixtures/scans. */
export async function scanPhoto(app: AppDriver, fixtureName = '01-nl-cutlist-clean') {
  const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press('Choose photo')]);
  await fileChooser.setFiles(`tests/fixtures/scans/${fixtureName}.jpg`);
  await app.press('Scan photo');
}

export async function scanFirstPhoto(app: AppDriver, fixtureName?: string) {
  await scanPhoto(app, fixtureName);
  await app.answerDialog('Agree and send');
}

/** Creates the project "Gate" and ends on its capture screen. */
export async function openDrawingScan(app: AppDriver) {
  await app.open();
  await app.createProject('Gate');
  await app.press('Scan drawing');
}
