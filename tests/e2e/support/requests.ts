import type { AppDriver } from './appDriver';
import { readPdfPages, takeOutboxEntry } from './outbox';

/** From the composer's form, with a supplier chosen. */
export async function previewAndSend(app: AppDriver, answer: 'Confirm' | 'Cancel' = 'Confirm') {
  await app.press('Preview');
  await app.press('Send');
  return takeOutboxEntry(app, answer);
}

/** The text of an outbox entry's first file. */
export async function readPdfText({ files }) {
  return (await readPdfPages(files[0].bytes)).join(' ');
}

export function toggleDeviceSwitch(app: AppDriver, name: string) {
  return app.withDevPanel((panel) => panel.getByRole('switch', { name, exact: true }).click());
}
