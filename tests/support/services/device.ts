import type { Bytes, DeviceServices, FileStorage } from '@/lib/services';

export function createTestFiles(contents = new Map<string, Bytes>()): FileStorage {
  return {
    write: async (path, bytes) => void contents.set(path, bytes),
    read: async (path) => contents.get(path) ?? null,
    remove: async (path) => void contents.delete(path),
    list: async (directory) =>
      [...contents.keys()].filter((path) => path.slice(0, path.lastIndexOf('/')) === directory),
  };
}

/** Every function is a mock that succeeds. The bytes of a "PDF" are its HTML. */
export function createTestDeviceServices(): DeviceServices {
  return {
    files: createTestFiles(),
    printer: {
      createPdf: jest.fn(async (html) => new Uint8Array(Buffer.from(html))),
      print: jest.fn(async () => 'printed' as const),
    },
    images: {
      pick: jest.fn(async () => 'file:///photo.jpg'),
      encode: jest.fn(async () => new Uint8Array([0xff, 0xd8, 0xff])),
    },
    composeMail: jest.fn(async () => 'sent' as const),
    shareFile: jest.fn(async () => undefined),
    pickFile: jest.fn(async () => null),
    openUrl: jest.fn(async () => undefined),
    reportAddress: 'reports@stalo.example',
  };
}
