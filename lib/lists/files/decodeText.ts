import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { analyse } from 'chardet';

/** Detection takes about 10 µs per byte on a phone, so it gets a sample, not the whole file. */
const SAMPLE_SIZE_BYTES = 2048;
/** Those of the five languages; a BOM overrides them. A short French list can score higher as ISO-8859-2. */
const ENCODINGS = ['UTF-8', 'ISO-8859-1', 'windows-1252'];

export function decodeText(bytes: Uint8Array): string {
  // Encodings differ only past ASCII, so the sample is centred on the first such byte.
  const index = latin1toString(bytes).search(/[\x80-\xff]/);
  const sample = bytes.subarray(Math.max(0, index - SAMPLE_SIZE_BYTES / 2), index + SAMPLE_SIZE_BYTES / 2);
  return legacyHookDecode(bytes, analyse(sample).find(({ name }) => ENCODINGS.includes(name))?.name ?? 'windows-1252');
}
