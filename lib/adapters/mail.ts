import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';
import { UserError } from '../i18n';
import type { Mail, MailOutcome } from '../services';
import { writeOutgoingFile } from './files';

const IOS_OUTCOMES: Record<MailComposerStatus, MailOutcome> = {
  [MailComposerStatus.SENT]: 'sent',
  [MailComposerStatus.SAVED]: 'cancelled',
  [MailComposerStatus.CANCELLED]: 'cancelled',
  [MailComposerStatus.UNDETERMINED]: 'unknown',
};

export async function composeMail({ recipient, subject, body, attachments }: Mail): Promise<MailOutcome> {
  if (!(await isAvailableAsync())) return 'unavailable';
  const { status } = await composeAsync({
    recipients: recipient ? [recipient] : [],
    subject,
    body,
    attachments: attachments.map(writeOutgoingFile),
  }).catch(() => {
    throw new UserError('sharing.mailFailed');
  });
  // Android reports "sent" even when the user cancels.
  return Platform.OS === 'ios' ? IOS_OUTCOMES[status] : 'unknown';
}
