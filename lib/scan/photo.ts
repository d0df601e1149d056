import { toBase64 } from '@exodus/bytes/base64.js';
import type { Bytes, ImageOptions } from '../services';

export const SCAN_IMAGE_OPTIONS: ImageOptions = { maxSidePx: 2000, format: 'jpeg' };

export function createPhotoUri(jpeg: Bytes): string {
  return `data:image/jpeg;base64,${toBase64(jpeg)}`;
}
