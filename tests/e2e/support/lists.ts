import type { FileChooser } from '@playwright/test';
import type { AppDriver } from './appDriver';

/** From the import screen. */
export async function reviewListText(app: AppDriver, text: string) {
  await app.fillFields({ 'Or paste or type the list': text });
  await app.press('Review list');
}

/** From the import screen. */
export async function chooseListFile(app: AppDriver, file: Parameters<FileChooser['setFiles']>[0]) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press(/^Choose a file/)]);
  await chooser.setFiles(file);
}
