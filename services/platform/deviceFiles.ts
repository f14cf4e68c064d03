import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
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
  // Android reads the original in place, so that an oversized file is refused without a copy.
  const isCopied = Platform.OS === 'ios';
  // Android can label JSON as application/octet-stream, so every type is accepted.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: isCopied });
  if (!assets?.[0]) return null;

  const file = new File(assets[0].uri);
  try {
    return await readFile({ byteCount: file.size, readBytes: () => file.bytes() });
  } finally {
    if (isCopied) file.delete();
  }
}
