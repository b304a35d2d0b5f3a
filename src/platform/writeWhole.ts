import type { File } from 'expo-file-system';

/** On a full disk Android writes what fits, and reports nothing. */
export async function writeWhole(file: File, content: Uint8Array | string): Promise<void> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  await file.write(bytes);
  if (file.size !== bytes.length) throw new Error('The disk is full');
}
