/** `result` is `authenticated`, `cancelled`, `failed` or `noPasscode`. */
export function createFakeAppLock({result = 'authenticated'} = {}) {
  let nextResult = result;
  let isPrivacyScreenEnabled = false;

  return {
    authenticateOwner: async () => nextResult,
    setPrivacyScreen(isEnabled) {
      isPrivacyScreenEnabled = isEnabled;
    },

    isPrivacyScreenEnabled: () => isPrivacyScreenEnabled,
    setResult(newResult) {
      nextResult = newResult;
    },
  };
}
