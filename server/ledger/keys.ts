import { createHmac } from 'node:crypto';

/** Only the last of `parts` may contain a NUL byte, which separates them. */
export function deriveKey(secret: string, ...parts: (string | Uint8Array)[]): string {
  const hmac = createHmac('sha256', secret);
  for (const part of parts) hmac.update(part).update('\0');
  return hmac.digest('base64url');
}
