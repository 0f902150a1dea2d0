/**
 * Returns `run(task)`, which runs one task at a time. Calls made during a run share a single
 * follow-up run, so each promise settles after a run that started later than its call.
 */
export function createCoalescingRunner() {
  let currentRun = null;
  let nextRun = null;

  return function run(task) {
    if (!currentRun) {
      currentRun = Promise.resolve()
        .then(task)
        .finally(() => {
          currentRun = null;
        });
      return currentRun;
    }
    const startNextRun = () => {
      nextRun = null;
      return run(task);
    };
    nextRun ??= currentRun.then(startNextRun, startNextRun);
    return nextRun;
  };
}
