import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';
import type { AppDriver } from './appDriver';

/** Reads the mail, share, print or link that the app has opened, and then confirms or cancels it. */
export async function takeOutboxEntry({ page }: AppDriver, answer: 'Confirm' | 'Cancel' = 'Confirm') {
  const readField = (name: string) => page.getByTestId(`outbox-${name}`).textContent({ timeout: 60_000 });
  const [kind, recipient, subject, body] = await Promise.all(['kind', 'recipient', 'subject', 'body'].map(readField));
  const files: { name: string; bytes: Buffer }[] = [];
  for (const button of await page.getByTestId('outbox-files').getByRole('button').all()) {
    const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
    files.push({ name: await button.textContent(), bytes: await readFile(await download.path()) });
  }
  await page.getByRole('button', { name: `${answer} in outbox` }).click();
  return { kind, recipient, subject, body, files };
}

/** The text of each page, with whitespace collapsed. */
export async function readPdfPages(bytes: Uint8Array) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
