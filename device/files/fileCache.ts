import RNFS from 'react-native-fs';
import type { TextFile } from '../../src/services/files';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The picker's `keepLocalCopy` puts each copy in a new directory named by a UUID. */
const IMPORT_DIRECTORY_NAME = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]?|[\udc00-\udfff]/g;

export async function clearCache(): Promise<void> {
  const entries = await RNFS.readDir(RNFS.CachesDirectoryPath);
  const ownEntries = entries.filter(
    ({ name }) => name === EXPORT_DIRECTORY_NAME || IMPORT_DIRECTORY_NAME.test(name),
  );
  await Promise.all(ownEntries.map(({ path }) => RNFS.unlink(path)));
}

/** Clears the cache around an operation whose outcome must not depend on the clean-up. */
export function tryClearCache(): Promise<void> {
  return clearCache().catch(() => undefined);
}

/** Writes `file` to the cache, the only directory that can be shared from, and returns its path. */
export async function writeToCache({ name, text }: TextFile): Promise<string> {
  const directory = `${RNFS.CachesDirectoryPath}/${EXPORT_DIRECTORY_NAME}`;
  const path = `${directory}/${name}`;
  // RNFS throws on a lone surrogate, so half an emoji in one note would block every export.
  const wellFormedText = text.replace(SURROGATES, (units) => (units.length > 1 ? units : '\ufffd'));
  await tryClearCache();
  await RNFS.mkdir(directory);
  await RNFS.writeFile(path, wellFormedText, 'utf8');
  return path;
}
