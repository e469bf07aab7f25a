/** Runs `task` at once. Calls during a run cause one more, at least `intervalMs` after its start. */
export function coalesceCalls(task: () => Promise<unknown>, intervalMs: number): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await Promise.allSettled([task(), new Promise((resolve) => setTimeout(resolve, intervalMs))]);
    }
    isRunning = false;
  }

  return function requestRun() {
    isRequested = true;
    if (!isRunning) void runWhileRequested();
  };
}
