import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import type { Bytes, FileStorage, OutgoingFile, PickedFile } from '../services';

function writeFile(file: File, bytes: Bytes): void {
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
}

export const documentFiles: FileStorage = {
  async write(path, bytes) {
    writeFile(new File(Paths.document, path), bytes);
  },
  async read(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.bytes() : null;
  },
  async remove(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
  async list(path) {
    const directory = new Directory(Paths.document, path);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => `${path}/${file.name}`);
  },
};

/** Mail, print and share take only file:// URIs. The system clears the cache when it needs the space. */
export function writeOutgoingFile({ name, bytes }: OutgoingFile): string {
  const file = new File(Paths.cache, 'outgoing', randomUUID(), name);
  writeFile(file, bytes);
  return file.uri;
}

export async function pickFile(): Promise<PickedFile | null> {
  // Any type: Android providers report CSV files and backups under many MIME types.
  const [asset] = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
}
