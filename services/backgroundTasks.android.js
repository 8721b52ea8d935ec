import BackgroundFetch from 'react-native-background-fetch';

const PERIOD_MINUTES = 12 * 60;
const TIME_SLOT_MS = 15 * 60 * 1000;
const TASK_OPTIONS = {
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

function finishTask(taskId) {
  BackgroundFetch.finish(taskId);
}

export function createBackgroundTasks() {
  let taskHandler;

  async function runTask(taskId) {
    try {
      await taskHandler();
    } finally {
      finishTask(taskId);
    }
  }

  /** `handler` runs for every task, whether the app is open or closed. */
  function registerTaskHandler(handler) {
    taskHandler = handler;
    BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );
  }

  /** Call this from the open app only: it replaces a periodic task that is running. */
  function startPeriodicTask() {
    return BackgroundFetch.configure(
      {...TASK_OPTIONS, minimumFetchInterval: PERIOD_MINUTES},
      runTask,
      finishTask,
    );
  }

  // A task replaces another with the same id, even a running one. An id per
  // time slot merges repeated requests and lets a task schedule its successor.
  function scheduleTask(timestamp) {
    return BackgroundFetch.scheduleTask({
      ...TASK_OPTIONS,
      taskId: `refresh-${Math.floor(timestamp / TIME_SLOT_MS)}`,
      delay: Math.max(0, timestamp - Date.now()),
      periodic: false,
    });
  }

  return {registerTaskHandler, startPeriodicTask, scheduleTask};
}
