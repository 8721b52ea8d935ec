const IDLE_DELAY_MS = 3000;
const MAX_DELAY_MS = 10000;

/** Calls `onTimeout` once changes pause, or after MAX_DELAY_MS if they do not. */
export function createAutosaveTimer(onTimeout) {
  let idleTimeoutId = null;
  let maxTimeoutId = null;

  function cancelAutosave() {
    clearTimeout(idleTimeoutId);
    clearTimeout(maxTimeoutId);
    maxTimeoutId = null;
  }

  function handleTimeout() {
    cancelAutosave();
    onTimeout();
  }

  function scheduleAutosave() {
    clearTimeout(idleTimeoutId);
    idleTimeoutId = setTimeout(handleTimeout, IDLE_DELAY_MS);
    maxTimeoutId ??= setTimeout(handleTimeout, MAX_DELAY_MS);
  }

  return {scheduleAutosave, cancelAutosave};
}
