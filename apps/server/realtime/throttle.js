/**
 * Returns a function that requests a run of the async `task`, which must not reject. The first run
 * starts at once. Later runs never overlap and start at least `intervalMs` apart.
 */
export function throttleTask(task, intervalMs) {
  let isRequested = false;
  let isRunning = false;

  return async function requestRun() {
    isRequested = true;
    if (isRunning) {
      return;
    }

    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await task();
      await new Promise((resolve) => {
        setTimeout(resolve, intervalMs).unref();
      });
    }
    isRunning = false;
  };
}
