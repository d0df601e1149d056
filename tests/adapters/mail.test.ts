import { File } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Platform } from 'react-native';
import { composeMail } from '@/lib/adapters/mail';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn(),
  isAvailableAsync: jest.fn(),
}));

const PDF = { name: 'Q-2027-0001.pdf', mimeType: 'application/pdf', bytes: new Uint8Array([1, 2, 3]) };
const MAIL = { recipient: 'sales@steel.example', subject: 'Quote', body: 'Hello', attachments: [PDF] };

beforeEach(() => {
  isAvailableAsync.mockResolvedValue(true);
  composeAsync.mockReset().mockResolvedValue({ status: 'sent' });
});

test('the composer gets the message, and the attachment as a file of its own name', async () => {
  await composeMail(MAIL);
  const [options] = composeAsync.mock.lastCall;
  expect(options).toEqual({
    recipients: ['sales@steel.example'],
    subject: 'Quote',
    body: 'Hello',
    attachments: [expect.stringMatching(/^file:.*\/Q-2027-0001\.pdf$/)],
  });
  expect(await new File(options.attachments[0]).bytes()).toEqual(PDF.bytes);
});

test.each([
  ['sent', 'sent'],
  ['saved', 'cancelled'],
  ['cancelled', 'cancelled'],
  ['undetermined', 'unknown'],
])('the status %s is %s on iOS, and unknown on Android', async (status, iosOutcome) => {
  composeAsync.mockResolvedValue({ status });
  expect(await composeMail(MAIL)).toBe(Platform.OS === 'ios' ? iosOutcome : 'unknown');
});

test('with no mail account the composer is not opened', async () => {
  isAvailableAsync.mockResolvedValue(false);
  expect(await composeMail(MAIL)).toBe('unavailable');
  expect(composeAsync).not.toHaveBeenCalled();
});

test('a failure to send is a user error', async () => {
  composeAsync.mockRejectedValue(new Error('Sending the mail failed'));
  await expect(composeMail(MAIL)).rejects.toThrow('sharing.mailFailed');
});
