import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** At most 750 kB of UTF-8, well under the 2 MB that Android can read from one row. */
export const MAX_CHUNK_LENGTH = 250_000;

const CHUNK_KEY_PATTERN = /^chunk:(\d+):/;

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Splits `text` between code points: half of a surrogate pair cannot be stored as UTF-8. */
function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    const limit = start + MAX_CHUNK_LENGTH;
    const end = isHighSurrogate(text.charCodeAt(limit - 1)) ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Returns the storage entries that hold `text`, in order, under the keys of one commit. */
export function createChunkEntries(
  commitNumber: number,
  name: string,
  text: string,
): Record<string, string> {
  return Object.fromEntries(
    splitIntoChunks(text).map((chunk, index) => [`chunk:${commitNumber}:${name}:${index}`, chunk]),
  );
}

export async function listStoredChunkKeys(storage: AsyncStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => CHUNK_KEY_PATTERN.test(key));
}

/** Returns a commit number that none of `usedKeys` contains. */
export function getNextCommitNumber(usedKeys: readonly string[]): number {
  const commitNumbers = usedKeys.map((key) => Number(CHUNK_KEY_PATTERN.exec(key)?.[1] ?? 0));
  return Math.max(0, ...commitNumbers) + 1;
}
