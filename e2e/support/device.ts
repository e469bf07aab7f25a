import type { Page } from '@playwright/test';

import type { SimulatedDevice } from '@dev/simulator/simulatedDevice';

type Method = (...args: never[]) => unknown;

/** The public methods of `window.simulatedDevice`, each returning a promise. */
type RemoteControls = {
  [
    Name in keyof SimulatedDevice as SimulatedDevice[Name] extends Method ? Name : never
  ]: SimulatedDevice[Name] extends (...args: infer Arguments) => infer Result
    ? (...args: Arguments) => Promise<Awaited<Result>>
    : never;
};

export interface Device extends RemoteControls {
  page: Page;
  /** Opens the app without the control panel. A `path` other than "/" acts as a deep link. */
  openApp(path?: string): Promise<void>;
  /** Reloads the page, which keeps what a killed app keeps. */
  restartApp(): Promise<void>;
}

export function createDevice(page: Page): Device {
  function bindControl<Name extends keyof RemoteControls>(name: Name): RemoteControls[Name] {
    const callControl = async (...args: unknown[]) => {
      const deviceHandle = await page.waitForFunction(() => window.simulatedDevice);
      return deviceHandle.evaluate(
        (device, call): unknown => Reflect.apply(device![call.name], device, call.args),
        { name, args },
      );
    };
    return callControl as RemoteControls[Name];
  }

  async function openApp(path = '/') {
    await page.goto(`${path}?panel=hidden`);
  }

  return {
    page,
    openApp,
    restartApp: () => openApp(),
    tapModule: bindControl('tapModule'),
    tapBlankTag: bindControl('tapBlankTag'),
    tapForeignTag: bindControl('tapForeignTag'),
    isWaitingForTag: bindControl('isWaitingForTag'),
    getModuleRecord: bindControl('getModuleRecord'),
    getModuleStatus: bindControl('getModuleStatus'),
    getReceivedCommands: bindControl('getReceivedCommands'),
    setModuleStatus: bindControl('setModuleStatus'),
    setAcknowledgeMode: bindControl('setAcknowledgeMode'),
    turnKeyOff: bindControl('turnKeyOff'),
    scanCode: bindControl('scanCode'),
    setOnline: bindControl('setOnline'),
    advanceClock: bindControl('advanceClock'),
    resetClock: bindControl('resetClock'),
    setNfcAvailability: bindControl('setNfcAvailability'),
    setCameraPermission: bindControl('setCameraPermission'),
    setCameraFailing: bindControl('setCameraFailing'),
    getLastDocument: bindControl('getLastDocument'),
  };
}
