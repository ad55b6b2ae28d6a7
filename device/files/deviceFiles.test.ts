import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { NativeModules, Platform } from 'react-native';
import Share from 'react-native-share';
import { deviceFiles } from './deviceFiles';

// The JavaScript of react-native-fs, which does the UTF-8 coding, runs over a mock native module.
jest.mock('react-native', () => ({
  Platform: {},
  NativeEventEmitter: class {},
  NativeModules: { RNFSManager: { RNFSCachesDirectoryPath: '/app cache' } },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
}));

const DOCUMENT_URI = 'content://documents/1';
const COPY_PATH = '/app cache/0f8fad5b-d9cb-469f-a165-70867728950e/import.csv';
const CANCELLATION = Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });
const FILE = { name: 'plan.csv', text: '\ufeffCafé 🌊' };
const MAX_BYTES = 100;

const disk = new Map();
const listCachedPaths = () => [...disk.keys()].filter((path) => path.startsWith('/app cache/'));
const readFileUri = (uri) => disk.get(decodeURI(new URL(uri).pathname));

function mockPickedDocument(bytes, size = bytes.length) {
  disk.set(DOCUMENT_URI, bytes);
  pick.mockResolvedValue([{ uri: DOCUMENT_URI, name: FILE.name, size }]);
}

beforeEach(() => {
  jest.resetAllMocks();
  disk.clear();
  Platform.OS = 'android';
  Object.assign(NativeModules.RNFSManager, {
    mkdir: async () => {},
    stat: async (path) => ({ size: disk.get(path).length }),
    readFile: jest.fn(async (path) => disk.get(path).toString('base64')),
    writeFile: async (path, base64) => disk.set(path, Buffer.from(base64, 'base64')),
    copyFile: async (source, target) => disk.set(target, disk.get(source)),
    readDir: async (directory) =>
      listCachedPaths()
        .map((path) => path.split('/')[2])
        .map((name) => ({ name, path: `${directory}/${name}` })),
    unlink: async (directory) =>
      listCachedPaths().forEach((path) => path.startsWith(directory) && disk.delete(path)),
  });
  keepLocalCopy.mockImplementation(async ({ files: [{ uri }] }) => {
    if (disk.get(uri).length === 0) return [{ status: 'error', copyError: 'No data was copied' }];
    disk.set(COPY_PATH, disk.get(uri));
    return [{ status: 'success', localUri: encodeURI(`file://${COPY_PATH}`) }];
  });
  saveDocuments.mockImplementation(async ({ sourceUris }) => {
    const bytes = readFileUri(sourceUris[0]);
    const untruncatedTail = disk.get(DOCUMENT_URI)?.subarray(bytes.length) ?? Buffer.alloc(0);
    disk.set(DOCUMENT_URI, Buffer.concat([bytes, untruncatedTail]));
    return [{ uri: DOCUMENT_URI, error: null }];
  });
});

describe('pickFile', () => {
  it('reads UTF-8 and leaves no copy', async () => {
    mockPickedDocument(Buffer.from(FILE.text));
    expect(await deviceFiles.pickFile(MAX_BYTES)).toEqual({ status: 'read', ...FILE });
    expect(listCachedPaths()).toEqual([]);
  });

  it.each(['latin1', 'utf16le'])('refuses %s', async (encoding) => {
    mockPickedDocument(Buffer.from('Café,£5', encoding));
    expect(await deviceFiles.pickFile(MAX_BYTES)).toEqual({ status: 'notUtf8', name: FILE.name });
  });

  it.each([
    ['android', MAX_BYTES + 1],
    ['android', null],
    ['ios', MAX_BYTES + 1],
  ])('does not read or keep an oversized file on %s, reported as %s bytes', async (os, size) => {
    Platform.OS = os;
    mockPickedDocument(Buffer.alloc(MAX_BYTES + 1), size);
    expect(await deviceFiles.pickFile(MAX_BYTES)).toMatchObject({ status: 'fileTooLarge' });
    expect(NativeModules.RNFSManager.readFile).not.toHaveBeenCalled();
    expect(listCachedPaths()).toEqual([]);
  });

  it('reads an empty file as empty text', async () => {
    mockPickedDocument(Buffer.alloc(0));
    expect(await deviceFiles.pickFile(MAX_BYTES)).toMatchObject({ status: 'read', text: '' });
  });

  it('does not mistake an I/O error for another encoding', async () => {
    mockPickedDocument(Buffer.from(FILE.text));
    NativeModules.RNFSManager.readFile.mockRejectedValue({ code: 'ENOENT' });
    await expect(deviceFiles.pickFile(MAX_BYTES)).rejects.toEqual({ code: 'ENOENT' });
  });

  it('reports cancellation', async () => {
    pick.mockRejectedValue(CANCELLATION);
    expect(await deviceFiles.pickFile(MAX_BYTES)).toEqual({ status: 'cancelled' });
  });
});

describe('saveFile', () => {
  it('writes UTF-8 and leaves no copy', async () => {
    expect(await deviceFiles.saveFile(FILE)).toBe(true);
    expect(disk).toEqual(new Map([[DOCUMENT_URI, Buffer.from(FILE.text)]]));
  });

  it('leaves nothing of a longer file that it overwrites', async () => {
    disk.set(DOCUMENT_URI, Buffer.from('an older and much longer export'));
    await deviceFiles.saveFile(FILE);
    expect(disk.get(DOCUMENT_URI)).toEqual(Buffer.from(FILE.text));
  });

  it('writes a lone surrogate as the replacement character', async () => {
    await deviceFiles.saveFile({ ...FILE, text: 'a\ud83cb' });
    expect(disk.get(DOCUMENT_URI).toString()).toBe('a\ufffdb');
  });

  it('rejects if the dialog reports a write error', async () => {
    saveDocuments.mockResolvedValue([{ uri: DOCUMENT_URI, error: 'Disk full' }]);
    await expect(deviceFiles.saveFile(FILE)).rejects.toThrow('Disk full');
  });

  it('reports cancellation', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);
    expect(await deviceFiles.saveFile(FILE)).toBe(false);
  });
});

describe('shareFile', () => {
  it('keeps the file for the receiving app', async () => {
    Share.open.mockResolvedValue({ success: true });
    expect(await deviceFiles.shareFile(FILE)).toBe(true);
    expect(readFileUri(Share.open.mock.calls[0][0].url)).toEqual(Buffer.from(FILE.text));
  });

  it('reports cancellation', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });
    expect(await deviceFiles.shareFile(FILE)).toBe(false);
  });
});

it('clearCache deletes exports and imported copies, and nothing else', async () => {
  for (const path of [COPY_PATH, '/app cache/exports/plan.csv', '/app cache/shaders/1']) {
    disk.set(path, Buffer.from('x'));
  }
  await deviceFiles.clearCache();
  expect(listCachedPaths()).toEqual(['/app cache/shaders/1']);
});
