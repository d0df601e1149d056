import type { DeviceServices, Mail, MailOutcome, OutgoingFile } from '../services';
import { createFileName } from './fileName';

/** The share sheet takes one file, so several attachments become one ZIP archive. */
async function bundleAttachments({ subject, attachments }: Mail): Promise<OutgoingFile | undefined> {
  if (attachments.length <= 1) return attachments[0];
  const { zipSync } = await import('fflate');
  const archive = zipSync(Object.fromEntries(attachments.map(({ name, bytes }) => [name, bytes])), { level: 0 });
  return { name: createFileName([subject], 'zip'), mimeType: 'application/zip', bytes: new Uint8Array(archive) };
}

/** Opens the mail composer. With no mail account, the attachments go to the share sheet instead. */
export async function sendMail(
  { composeMail, shareFile }: DeviceServices,
  mail: Mail,
): Promise<Exclude<MailOutcome, 'unavailable'>> {
  const outcome = await composeMail(mail);
  if (outcome !== 'unavailable') return outcome;
  const file = await bundleAttachments(mail);
  if (file) await shareFile(file);
  return 'unknown';
}

/** Opens the print dialog. Where the device cannot print, the PDF goes to the share sheet instead. */
export async function printOrShare({ printer, shareFile }: DeviceServices, pdf: OutgoingFile): Promise<void> {
  if ((await printer.print(pdf)) === 'unavailable') await shareFile(pdf);
}

export function createMailtoUrl({ recipient = '', subject, body }: Omit<Mail, 'attachments'>): string {
  const address = encodeURIComponent(recipient).replace('%40', '@');
  return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}
