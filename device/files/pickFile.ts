import { isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import type { PickResult } from '../../src/services/files';
import { tryClearCache } from './fileCache';
import { ignoreCancellation } from './ignoreCancellation';

const COPY_NAME = 'import.csv';

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  // RNFS strips the scheme but does not decode the path.
  return decodeURIComponent(copy.localUri);
}

async function readCopy(path: string, name: string, maxBytes: number): Promise<PickResult> {
  // An Android document provider need not report a size, so the copy is measured too.
  const { size } = await RNFS.stat(path);
  if (size > maxBytes) return { status: 'fileTooLarge', name };
  try {
    return { status: 'read', name, text: await RNFS.readFile(path, 'utf8') };
  } catch (error) {
    // Native I/O errors carry a code. The decoder runs in JavaScript, and its errors have none.
    if (isErrorWithCode(error)) throw error;
    return { status: 'notUtf8', name };
  }
}

export async function pickFile(maxBytes: number): Promise<PickResult> {
  // No type filter: apps label CSV with many MIME types, and a filter would grey those files out.
  // On iOS, "import" mode returns a temporary copy, which is ours to move or delete.
  const documents = await pick({ mode: 'import' }).catch(ignoreCancellation);
  if (!documents) return { status: 'cancelled' };
  const [{ uri, size, name: documentName }] = documents;
  const name = documentName ?? COPY_NAME;
  // An oversized iOS copy goes on to the cache, where it is refused and deleted.
  if (size !== null && size > maxBytes && Platform.OS === 'android') {
    return { status: 'fileTooLarge', name };
  }
  try {
    return await readCopy(await copyToCache(uri), name, maxBytes);
  } catch (error) {
    // On Android, copying an empty file fails.
    if (size === 0) return { status: 'read', name, text: '' };
    throw error;
  } finally {
    await tryClearCache();
  }
}
