/** Returns a function that runs async tasks one at a time, in call order. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller receives a rejection; the next task runs regardless.
    lastTask = result.catch(() => null);
    return result;
  };
}
