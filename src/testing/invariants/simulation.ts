import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { ApiError, NetworkError } from '@/api/apiError';
import { getTapFailureReason } from '@/workflows/moduleTap';
import { type Runtime, synchronizeWithServer } from '@/workflows/runtime';

import { MINUTE_MS } from '../fixtures';
import { waitForTimer } from '../testRuntime';
import { AppProcess } from './appProcess';
import { Environment } from './environment';
import type { Fault } from './scenario';

const OPERATION_TIMEOUT_MS = 15 * MINUTE_MS;

function isHandledByScreens(error: unknown) {
  const isRequestError = error instanceof ApiError || error instanceof NetworkError;
  return isRequestError || getTapFailureReason(error) !== 'unexpected';
}

/** Runs the app timer by timer, and starts it again after each kill. Requires fake timers. */
export class Simulation {
  readonly environment = new Environment();
  appProcess!: AppProcess;
  killCount = 0;
  private readonly faultTimers: ReturnType<typeof setTimeout>[] = [];

  constructor(private readonly writeDelaysMs: number[]) {}

  get runtime() {
    return this.appProcess.runtime!;
  }

  async startApp() {
    this.appProcess = new AppProcess(this.environment, this.writeDelaysMs);
    await this.runOperation(() => this.appProcess.startProcess());
  }

  /** Resolves whether `operation` succeeded. It did not if it failed or the app was killed. */
  async runOperation(operation: (runtime: Runtime) => Promise<unknown>): Promise<boolean> {
    const { appProcess, environment } = this;
    const deadline = jest.now() + OPERATION_TIMEOUT_MS;
    let outcome: PromiseSettledResult<unknown> | undefined;
    void Promise.allSettled([operation(this.runtime)]).then(([result]) => (outcome = result));
    while (jest.now() < deadline) {
      await flushMicrotasks();
      if (appProcess.isKilled) {
        this.killCount += 1;
        await this.startApp();
        return false;
      }
      if (appProcess.runtime) environment.oracle.observeClock();
      if (appProcess.isStorageSettled()) environment.oracle.markDurable();
      if (outcome?.status === 'rejected' && !isHandledByScreens(outcome.reason))
        throw outcome.reason;
      if (outcome) return outcome.status === 'fulfilled';
      jest.advanceTimersToNextTimer();
    }
    throw new Error(`The operation did not end within ${OPERATION_TIMEOUT_MS} ms`);
  }

  advanceTime(durationMs: number) {
    return this.runOperation(() => waitForTimer(durationMs));
  }

  scheduleFault(fault: Fault, delayMs: number) {
    this.faultTimers.push(setTimeout(() => this.applyFault(fault), delayMs));
  }

  stopFaults() {
    this.faultTimers.forEach((timer) => clearTimeout(timer));
    this.writeDelaysMs.fill(0);
    this.environment.stopFaults();
  }

  private applyFault(fault: Fault) {
    const { appProcess } = this;
    this.environment.applyFault(fault, appProcess.userId);
    appProcess.killIfDue();
    // A live event and a return to the foreground both start a synchronization.
    const isSynchronizing = fault.type === 'synchronize' || ('isPushed' in fault && fault.isPushed);
    if (isSynchronizing && appProcess.runtime) void synchronizeWithServer(appProcess.runtime);
  }
}
