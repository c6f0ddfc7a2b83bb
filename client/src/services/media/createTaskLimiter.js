/** Returns `runLimited(task)`. The newest waiting task runs first: it is the one on screen. */
export function createTaskLimiter(maxConcurrency) {
  const waitingResolvers = [];
  let runningCount = 0;

  return async function runLimited(runTask) {
    if (runningCount < maxConcurrency) runningCount += 1;
    else await new Promise((resolve) => waitingResolvers.push(resolve));
    try {
      return await runTask();
    } finally {
      if (waitingResolvers.length > 0) waitingResolvers.pop()();
      else runningCount -= 1;
    }
  };
}
