import type { Files, TextFile } from '../../src/services/files';
import { decodeUtf8 } from '../decodeUtf8';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function downloadFile({ name, text }: TextFile): Promise<boolean> {
  const url = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
  URL.revokeObjectURL(url);
  return true;
}

/** Stands in for the document dialog and the share sheet with uploads and downloads. */
export const browserFiles: Files = {
  async pickFile(maxBytes) {
    const file = await chooseFile();
    if (!file) return { status: 'cancelled' };
    const { name, size } = file;
    if (size > maxBytes) return { status: 'fileTooLarge', name };
    const text = decodeUtf8(await file.arrayBuffer());
    return text === undefined ? { status: 'notUtf8', name } : { status: 'read', name, text };
  },
  saveFile: downloadFile,
  shareFile: downloadFile,
  // A browser keeps no copies.
  clearCache: () => Promise.resolve(),
};
