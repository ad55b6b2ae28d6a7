import { saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type { TextFile } from '../../src/services/files';
import { tryClearCache, writeToCache } from './fileCache';
import { ignoreCancellation } from './ignoreCancellation';

const MIME_TYPE = 'text/csv';

function toFileUri(path: string): string {
  return encodeURI(`file://${path}`);
}

/**
 * The picker writes in mode "w", which since Android 10 need not truncate, so saving over a longer
 * export would keep its last rows. RNFS writes in a mode that does truncate.
 */
async function removeStaleTail(sourcePath: string, targetUri: string): Promise<void> {
  const source = await RNFS.readFile(sourcePath, 'base64');
  const target = await RNFS.readFile(targetUri, 'base64');
  if (target !== source) await RNFS.copyFile(sourcePath, targetUri);
}

export async function saveFile(file: TextFile): Promise<boolean> {
  try {
    const path = await writeToCache(file);
    const options = { sourceUris: [toFileUri(path)], fileName: file.name, mimeType: MIME_TYPE };
    const documents = await saveDocuments({ ...options, copy: true }).catch(ignoreCancellation);
    if (!documents) return false;
    const [{ uri, error }] = documents;
    if (error) throw new Error(`saveDocuments failed: ${error}`);
    if (Platform.OS === 'android') await removeStaleTail(path, uri);
    return true;
  } finally {
    await tryClearCache();
  }
}

/** The receiving app may read the file after this resolves, so it stays until the next clean-up. */
export async function shareFile(file: TextFile): Promise<boolean> {
  const url = toFileUri(await writeToCache(file));
  const { success } = await Share.open({ url, type: MIME_TYPE, failOnCancel: false });
  return success;
}
