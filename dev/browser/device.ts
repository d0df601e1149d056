import { getDocumentAsync } from 'expo-document-picker';
import { del, get, keys, set } from 'idb-keyval';
import type { Bytes, DeviceServices, FileStorage, PickedFile, Printer } from '@/lib/services';
import { createStoredDevState } from '../devState';
import { showInOutbox } from './outbox';

export const deviceSwitches = createStoredDevState('device', {
  hasMailAccount: true,
  hasPrinter: true,
  canCreatePdf: true,
  reportsMailOutcome: true,
  needsExplicitPages: false,
});

const files: FileStorage = {
  write: set,
  read: async (path) => (await get<Bytes>(path)) ?? null,
  remove: del,
  list: async (directory) =>
    (await keys<string>()).filter((path) => path.slice(0, path.lastIndexOf('/')) === directory),
};

const printer: Printer = {
  get needsExplicitPages() {
    return deviceSwitches.get().needsExplicitPages;
  },
  async createPdf(html) {
    if (!deviceSwitches.get().canCreatePdf) throw new Error('PDF creation is switched off in the dev panel');
    const response = await fetch('/__dev/pdf', {
      method: 'POST',
      headers: { 'content-type': 'text/html' },
      body: html,
    });
    if (!response.ok) throw new Error(`POST /__dev/pdf returned ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  },
  async print(pdf) {
    if (!deviceSwitches.get().hasPrinter) return 'unavailable';
    return (await showInOutbox({ kind: 'print', attachments: [pdf] })) ? 'printed' : 'cancelled';
  },
};

async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file
    ? { name: file.name, sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) }
    : null;
}

async function openUrl(url: string): Promise<void> {
  const { searchParams } = new URL(url);
  const [subject, body] = [searchParams.get('subject') ?? '', searchParams.get('body') ?? ''];
  await showInOutbox({ kind: 'link', recipient: url.split('?')[0], subject, body, attachments: [] });
}

/** Stand-ins for the device services that have no working web version. */
export const browserDevice: Omit<DeviceServices, 'images' | 'reportAddress'> = {
  files,
  printer,
  pickFile,
  openUrl,
  async composeMail(mail) {
    if (!deviceSwitches.get().hasMailAccount) return 'unavailable';
    const isSent = await showInOutbox({ kind: 'mail', ...mail });
    if (!deviceSwitches.get().reportsMailOutcome) return 'unknown';
    return isSent ? 'sent' : 'cancelled';
  },
  async shareFile(file) {
    await showInOutbox({ kind: 'share', attachments: [file] });
  },
};
