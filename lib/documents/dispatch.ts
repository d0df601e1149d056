import type { DeviceServices, Mail, MailOutcome, OutgoingFile } from '../services';

/** Opens the mail composer. With no mail account, each attachment goes to the share sheet instead. */
export async function sendMail(
  { composeMail, shareFile }: DeviceServices,
  mail: Mail,
): Promise<Exclude<MailOutcome, 'unavailable'>> {
  const outcome = await composeMail(mail);
  if (outcome !== 'unavailable') return outcome;
  for (const attachment of mail.attachments) await shareFile(attachment);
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
