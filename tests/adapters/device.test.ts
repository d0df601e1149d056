import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { createDeviceServices } from '@/lib/adapters/device';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = new Uint8Array([1, 2, 3]);
const DXF = { name: 'plate.dxf', mimeType: 'application/dxf', bytes: BYTES };
const { files, openUrl, pickFile, shareFile } = createDeviceServices('reports@stalo.example');

describe('files', () => {
  test('a path is relative to the documents directory', async () => {
    await files.write('logos/a.png', BYTES);
    expect(new File(Paths.document, 'logos', 'a.png').exists).toBe(true);
    expect(await files.read('logos/a.png')).toEqual(BYTES);
  });

  test('a removed file reads as null, and can be removed again', async () => {
    await files.write('logos/b.png', BYTES);
    await files.remove('logos/b.png');
    await files.remove('logos/b.png');
    expect(await files.read('logos/b.png')).toBeNull();
  });

  test('a listing holds only the files directly in the directory', async () => {
    await files.write('scans/a.jpg', BYTES);
    await files.write('scans/nested/b.jpg', BYTES);
    expect(await files.list('scans')).toEqual(['scans/a.jpg']);
  });

  test('a missing directory lists as empty', async () => {
    expect(await files.list('missing')).toEqual([]);
  });
});

describe('shareFile', () => {
  test('shares a file URI with its MIME type', async () => {
    shareAsync.mockResolvedValue(undefined);
    await shareFile(DXF);
    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/^file:.*\/plate\.dxf$/),
      expect.objectContaining({ mimeType: 'application/dxf' }),
    );
  });

  test('a refused share is a user error', async () => {
    shareAsync.mockRejectedValue(new Error('Another share request is being processed now.'));
    await expect(shareFile(DXF)).rejects.toThrow('sharing.shareFailed');
  });
});

describe('pickFile', () => {
  test('gives the name, size and bytes', async () => {
    await files.write('picked', BYTES);
    const asset = { name: 'list.csv', uri: new File(Paths.document, 'picked').uri };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
    const picked = await pickFile();
    expect(picked).toMatchObject({ name: 'list.csv', sizeBytes: 3 });
    expect(await picked.readBytes()).toEqual(BYTES);
  });

  test('gives null when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickFile()).toBeNull();
  });
});

test('a link that no app opens is a user error that names its target', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));
  await expect(openUrl('mailto:sales@steel.example?subject=Quote')).rejects.toMatchObject({
    messageKey: 'sharing.noAppForLink',
    values: { target: 'sales@steel.example' },
  });
});
