import { fromBase64 } from '@exodus/bytes/base64.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { UserError } from '../i18n';
import type { Images } from '../services';

const JPEG_QUALITY = 0.85;

export const deviceImages: Images = {
  async pick() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0]?.uri ?? null;
  },
  async encode(uri, { maxSidePx, format }) {
    const context = ImageManipulator.manipulate(uri);
    const { width, height } = await context.renderAsync().catch(() => {
      throw new UserError('sharing.unreadableImage');
    });
    if (Math.max(width, height) > maxSidePx)
      context.resize(width > height ? { width: maxSidePx } : { height: maxSidePx });
    const image = await context.renderAsync();
    const { base64 = '' } = await image.saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    return fromBase64(base64);
  },
};
