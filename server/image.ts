import sharp, { type Sharp } from 'sharp';
import { SCAN_LIMITS } from '../lib/scan/contract';
import { ScanError } from './errors';

/** The app sends this size, and the hosted model takes it without resizing. */
const MAX_SIDE_PX = 2000;
const MIN_SIDE_PX = 32;

// The cache would keep photos in memory, and no other decoder may see untrusted bytes.
sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });

/** One byte per pixel, in row-major order. */
export type GrayscaleImage = { width: number; height: number; data: Uint8Array };

function throwBadImage(): never {
  throw new ScanError('bad_image');
}

/** Checks the format and size from the header alone, without decoding pixels. */
export async function validateImage(image: Buffer): Promise<void> {
  if (image.length > SCAN_LIMITS.maxImageBytes) throw new ScanError('too_large');
  if (image.length === 0) throwBadImage();
  const { width, height } = await sharp(image, { limitInputPixels: false }).metadata().catch(throwBadImage);
  if (width * height > SCAN_LIMITS.maxImagePixels) throw new ScanError('too_large');
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(width, height));
  if (scale * Math.min(width, height) < MIN_SIDE_PX) throwBadImage();
}

function normalizeImage(image: Buffer): Sharp {
  return sharp(image, { autoOrient: true })
    .resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
}

/** The result has no metadata. */
export function convertToJpeg(image: Buffer): Promise<Buffer> {
  return normalizeImage(image).jpeg({ quality: 90 }).toBuffer().catch(throwBadImage);
}

export async function convertToGrayscale(image: Buffer): Promise<GrayscaleImage> {
  const pipeline = normalizeImage(image).grayscale().raw();
  const { data, info } = await pipeline.toBuffer({ resolveWithObject: true }).catch(throwBadImage);
  return { width: info.width, height: info.height, data };
}
