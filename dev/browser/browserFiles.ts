import type { PickedFile, SharedFile } from '@/services/platform/PlatformServices';

export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function pickFile<Result>(
  readFile: (file: PickedFile) => Promise<Result>,
): Promise<Result | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  return readFile({
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  });
}
