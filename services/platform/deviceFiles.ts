import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile, SharedFile } from './PlatformServices';

/**
 * Keeps only the latest export in the cache. It is deleted by the next export and not after
 * `shareAsync`, because the receiving app may read it after the share sheet closes.
 */
export async function shareFile({
  name,
  mimeType,
  uniformTypeIdentifier,
  bytes,
}: SharedFile): Promise<void> {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  if (exportDirectory.exists) exportDirectory.delete();
  exportDirectory.create();

  const file = new File(exportDirectory, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, UTI: uniformTypeIdentifier, dialogTitle: name });
}

export async function pickFile<Result>(
  readFile: (file: PickedFile) => Promise<Result>,
): Promise<Result | null> {
  // Android can label JSON as application/octet-stream, so every type is accepted.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets?.[0]) return null;

  const cachedCopy = new File(assets[0].uri);
  try {
    return await readFile({ byteCount: cachedCopy.size, readBytes: () => cachedCopy.bytes() });
  } finally {
    cachedCopy.delete();
  }
}
