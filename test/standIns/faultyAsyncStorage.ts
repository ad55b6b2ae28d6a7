const MAX_READABLE_BYTES = 2 * 1024 * 1024;
const MAX_INLINE_LENGTH = 1024;

/**
 * Creates an in-memory AsyncStorage with the weakest guarantees of both platforms: values are
 * stored as UTF-8, one over 2 MB cannot be read (Android), and `setMany`, `removeMany` and the
 * replacement of a long value by a short one are not atomic (iOS).
 *
 * Tests inject faults through `beforeRead`, `beforeWrite` and `afterWrite`.
 */
export function createFaultyAsyncStorage(initialEntries = {}) {
  const values = new Map(Object.entries(initialEntries));

  async function readValue(key) {
    const value = values.get(key) ?? null;
    await storage.beforeRead?.(key);
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
      throw new Error(`The value of ${key} exceeds ${MAX_READABLE_BYTES} bytes`);
    }
    return value;
  }

  /** Sets `key`, or removes it if `value` is undefined. */
  async function writeValue(key, value) {
    if (values.get(key)?.length > MAX_INLINE_LENGTH && value?.length <= MAX_INLINE_LENGTH) {
      await writeValue(key, undefined);
    }
    await storage.beforeWrite?.(key);
    if (value === undefined) values.delete(key);
    else values.set(key, Buffer.from(value).toString());
    storage.writeCount++;
    await storage.afterWrite?.(key);
  }

  const storage = {
    beforeRead: undefined,
    beforeWrite: undefined,
    afterWrite: undefined,
    writeCount: 0,
    getEntries: () => Object.fromEntries(values),
    /** Lets `allowedCount` more writes succeed and fails the rest, as process termination does. */
    failWritesAfter(allowedCount) {
      const limit = storage.writeCount + allowedCount;
      storage.beforeWrite = () => {
        if (storage.writeCount >= limit) throw new Error('Simulated write failure');
      };
    },
    failReads() {
      storage.beforeRead = () => Promise.reject(new Error('Simulated read failure'));
    },
    clearFaults() {
      storage.beforeRead = storage.beforeWrite = storage.afterWrite = undefined;
    },

    getItem: readValue,
    setItem: writeValue,
    removeItem: (key) => writeValue(key, undefined),
    clear: () => storage.removeMany([...values.keys()]),
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) =>
      Object.fromEntries(await Promise.all(keys.map(async (key) => [key, await readValue(key)]))),
    async setMany(entries) {
      for (const [key, value] of Object.entries(entries)) await writeValue(key, value);
    },
    async removeMany(keys) {
      for (const key of keys) await writeValue(key, undefined);
    },
  };
  return storage;
}
