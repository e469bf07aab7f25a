import type { Account, AnswerValue, SnapshotQuestion } from '@/api/schema';
import type { CheckSession } from '@/domain/checkSession';
import { downloadChecklist } from '@/sync/checklistDownloads';
import { signIn } from '@/workflows/authentication';
import { addDefectPhoto, dispatchRunnerEvent } from '@/workflows/checkProgress';
import { getTruckReadiness, startCheck } from '@/workflows/checkStart';
import { unlockTruck } from '@/workflows/interlock';
import { getTapFailureReason, type TapOptions } from '@/workflows/moduleTap';
import { loadRuntime, type Runtime, startRuntime } from '@/workflows/runtime';
import type { TapOptions as TapFaults } from '@dev/standIns/nfc/simulatedConnection';
import type { SimulatedTag } from '@dev/standIns/nfc/simulatedTag';

import { brakeQuestion, mirrorQuestion, tyreQuestion } from './fixtures';
import { createTestDevice, type TestDevice } from './testDevice';

/** Longer than the polling for a module's acknowledgement. */
export const TAP_DURATION_MS = 3_500;

export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

export function waitForTimer(durationMs: number) {
  return new Promise<void>((resolve) => setTimeout(resolve, durationMs));
}

export function buildTapOptions(): TapOptions {
  return {
    prompt: 'Tap the truck',
    signal: new AbortController().signal,
    describeFailure: (reason) => reason,
    onPhaseChange: () => undefined,
  };
}

interface TapScenario extends TapFaults {
  tag?: SimulatedTag;
  /** Runs while the reader waits for the tag. */
  beforeTap?: () => unknown;
}

/** Drives the workflows without screens. Requires Jest's fake timers. */
export class TestRuntime {
  runtime!: Runtime;
  stopRuntime = (): void => undefined;

  constructor(readonly device: TestDevice) {}

  /** A running app whose driver is signed in and has downloaded the checklist. */
  static async createSignedIn(device = createTestDevice()) {
    const app = new TestRuntime(device);
    await app.restartApp();
    await app.signIn(device.driver);
    await downloadChecklist(app.runtime, device.snapshot.qrToken);
    return app;
  }

  async restartApp() {
    this.stopRuntime();
    this.runtime = await loadRuntime(this.device.services);
    this.stopRuntime = startRuntime(this.runtime);
    await flushPromises();
  }

  async signIn({ email }: Account) {
    await signIn(this.runtime, { email, password: 'any password' });
    await flushPromises();
  }

  /** Each later write to the key-value storage ends after `delayMs`. */
  delayWrites(delayMs: number) {
    const storage = this.device.keyValueStorage;
    const setItem = storage.setItem.bind(storage);
    storage.setItem = (key, value) => waitForTimer(delayMs).then(() => setItem(key, value));
  }

  getSession(sessionId: string): CheckSession {
    const session = this.runtime.stores.sessions.getRecord(sessionId);
    if (!session) throw new Error(`Session "${sessionId}" is not stored`);
    return session;
  }

  startCheck(truck = this.device.truck) {
    const readiness = getTruckReadiness(this.runtime, truck.nfcModuleId);
    if (!('snapshot' in readiness)) throw new Error(`Truck readiness is "${readiness.kind}"`);
    return startCheck(this.runtime, readiness, 'en');
  }

  answerQuestion(
    sessionId: string,
    question: SnapshotQuestion,
    value: AnswerValue = question.okAnswer,
  ) {
    return dispatchRunnerEvent(this.runtime, sessionId, {
      type: 'answer',
      questionId: question.id,
      value,
    });
  }

  async reportDefect(sessionId: string, question: SnapshotQuestion, photoCount: number) {
    await this.answerQuestion(sessionId, question, question.okAnswer === 'yes' ? 'no' : 'yes');
    for (let index = 0; index < photoCount; index += 1) {
      await addDefectPhoto(this.runtime, sessionId, question, `file:///cache/${index}.jpg`);
    }
    await dispatchRunnerEvent(this.runtime, sessionId, {
      type: 'finish_report',
      questionId: question.id,
      isPhotoUnavailable: false,
    });
  }

  /** With a `photoCount`, the check reports a tyre defect. */
  async passCheck({ truck = this.device.truck, photoCount = 0 } = {}) {
    const sessionId = await this.startCheck(truck);
    await this.answerQuestion(sessionId, brakeQuestion);
    if (photoCount > 0) await this.reportDefect(sessionId, tyreQuestion, photoCount);
    else await this.answerQuestion(sessionId, tyreQuestion);
    await this.answerQuestion(sessionId, mirrorQuestion);
    await dispatchRunnerEvent(this.runtime, sessionId, { type: 'submit' });
    await flushPromises();
    return sessionId;
  }

  async reportShutdown(truck = this.device.truck) {
    const sessionId = await this.startCheck(truck);
    await this.answerQuestion(sessionId, brakeQuestion, 'no');
    await flushPromises();
    return sessionId;
  }

  /** Resolves the operation's result, or the reason of its failure. */
  async runTap<Result>(
    operation: (options: TapOptions) => Promise<Result>,
    { tag = this.device.truckModule, beforeTap, ...faults }: TapScenario = {},
  ) {
    const { nfcReader, api } = this.device;
    const outcome = operation(buildTapOptions()).catch(getTapFailureReason);
    await jest.advanceTimersByTimeAsync(api.responseDelayMs);
    await beforeTap?.();
    if (nfcReader.isWaiting) void nfcReader.tap(tag, faults);
    await jest.advanceTimersByTimeAsync(TAP_DURATION_MS);
    return outcome;
  }

  unlockTruck(sessionId: string, scenario?: TapScenario) {
    return this.runTap(async (options) => {
      await unlockTruck(this.runtime, sessionId, options);
      return 'unlocked' as const;
    }, scenario);
  }
}
