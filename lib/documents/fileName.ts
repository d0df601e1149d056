import sanitizeFileName from 'sanitize-filename';

const MAX_PART_LENGTH = 40;

/** Joins `parts`, which may be users' text, into a name that is safe on every file system and in a file:// URI. */
export function createFileName(parts: string[], extension: string): string {
  const safeParts = parts.map((part) => {
    const shortened = Array.from(part.trim()).slice(0, MAX_PART_LENGTH).join('');
    return sanitizeFileName(shortened, { replacement: '-' })
      .replace(/[\s#%[\]{}^`-]+/g, '-')
      .replace(/^[.-]+|-$/g, '');
  });
  return `${safeParts.filter(Boolean).join('_') || 'Stalo'}.${extension}`;
}
