/**
 * Creates an in-memory keychain. `biometricResult` is the outcome of every prompt: 'success',
 * 'failure' or 'unavailable'. `isFailing` makes every access to the entries reject.
 */
export function createMemorySecrets({ biometricResult = 'success', biometryType = 'faceId' } = {}) {
  function getEntries() {
    if (secrets.isFailing) throw new Error('Simulated keychain failure');
    return secrets.entries;
  }

  async function showPrompt() {
    secrets.promptCount++;
    return secrets.biometricResult;
  }

  const secrets = {
    entries: new Map(),
    biometricResult,
    isFailing: false,
    promptCount: 0,
    read: async (name) => getEntries().get(name),
    write: async (name, value) => void getEntries().set(name, value),
    clear: async () => getEntries().clear(),
    getBiometryType: async () =>
      secrets.biometricResult === 'unavailable' ? undefined : biometryType,
    enrolBiometrics: showPrompt,
    authenticate: showPrompt,
  };
  return secrets;
}
