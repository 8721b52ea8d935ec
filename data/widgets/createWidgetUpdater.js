import {createTaskQueue} from '../storage/createTaskQueue';
import {updateWidgets} from './updateWidgets';

// Keeps updates off the launch path and merges consecutive edits.
const IDLE_DELAY_MS = 5000;

export function createWidgetUpdater({services, stores, getTheme}) {
  const enqueueTask = createTaskQueue();
  let isStale = false;
  let timeoutId;

  function cancelUpdate() {
    clearTimeout(timeoutId);
  }

  async function flushUpdate() {
    if (!isStale) {
      return;
    }
    isStale = false;
    try {
      await enqueueTask(() => updateWidgets({services, stores, getTheme}));
    } catch {
      // The widgets keep their last timeline, and the next flush tries again.
      isStale = true;
    }
  }

  function requestUpdate() {
    isStale = true;
    cancelUpdate();
    timeoutId = setTimeout(flushUpdate, IDLE_DELAY_MS);
  }

  return {requestUpdate, flushUpdate, cancelUpdate};
}
