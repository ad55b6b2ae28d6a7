/** A Files stand-in. Set `pickResult`, `isCancelling` or `isFailing` to script the dialogs. */
export function createMemoryFiles() {
  const files = {
    pickResult: { status: 'cancelled' },
    isCancelling: false,
    isFailing: false,
    sentFiles: [],
    cacheClearCount: 0,
    async pickFile() {
      if (files.isFailing) throw new Error('Simulated read failure');
      return files.pickResult;
    },
    saveFile: (file) => sendFile('save', file),
    shareFile: (file) => sendFile('share', file),
    async clearCache() {
      files.cacheClearCount++;
    },
  };

  async function sendFile(method, file) {
    if (files.isFailing) throw new Error('Simulated write failure');
    if (!files.isCancelling) files.sentFiles.push({ method, ...file });
    return !files.isCancelling;
  }

  return files;
}
