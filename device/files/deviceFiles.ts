import type { Files } from '../../src/services/files';
import { clearCache } from './fileCache';
import { pickFile } from './pickFile';
import { saveFile, shareFile } from './sendFile';

export const deviceFiles: Files = { pickFile, saveFile, shareFile, clearCache };
