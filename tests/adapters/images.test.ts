import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { deviceImages } from '@/lib/adapters/images';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const IMAGE_URI = 'file:///photo.heic';
const OPTIONS = { maxSidePx: 600, format: 'png' };

function mockImage(size) {
  const saveAsync = jest.fn(async () => ({ base64: 'AQID' }));
  const context = { resize: jest.fn(), renderAsync: jest.fn(async () => ({ ...size, saveAsync })) };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { ...context, saveAsync };
}

test.each([
  [{ canceled: false, assets: [{ uri: IMAGE_URI }] }, IMAGE_URI],
  [{ canceled: true, assets: null }, null],
])('the picker result %j gives %s', async (result, expected) => {
  launchImageLibraryAsync.mockResolvedValue(result);
  expect(await deviceImages.pick()).toBe(expected);
});

test.each([
  [{ width: 4000, height: 3000 }, [{ width: 600 }]],
  [{ width: 3000, height: 4000 }, [{ height: 600 }]],
  [{ width: 600, height: 200 }, []],
])('an image of %j is resized with %j', async (size, expectedResizes) => {
  const { resize } = mockImage(size);
  await deviceImages.encode(IMAGE_URI, OPTIONS);
  expect(resize.mock.calls.flat()).toEqual(expectedResizes);
});

test.each(['png', 'jpeg'])('an image is re-encoded as %s', async (format) => {
  const { saveAsync } = mockImage({ width: 10, height: 10 });
  expect([...(await deviceImages.encode(IMAGE_URI, { ...OPTIONS, format }))]).toEqual([1, 2, 3]);
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
});

test('an unreadable image is a user error', async () => {
  mockImage({}).renderAsync.mockRejectedValue(new Error('Could not load the image'));
  await expect(deviceImages.encode(IMAGE_URI, OPTIONS)).rejects.toThrow('sharing.unreadableImage');
});
