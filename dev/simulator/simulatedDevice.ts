import { Asset } from 'expo-asset';
import { createStore } from 'zustand/vanilla';

import { AdjustableClock } from '@dev/standIns/adjustableClock';
import { type CameraPermission, createSimulatedCamera } from '@dev/standIns/camera/simulatedCamera';
import type { ModuleCommand, ModuleStatus } from '@dev/standIns/nfc/moduleFirmware';
import type { TapOptions } from '@dev/standIns/nfc/simulatedConnection';
import { type NfcAvailability, SimulatedNfcReader } from '@dev/standIns/nfc/simulatedNfcReader';
import {
  createBlankTag,
  createForeignTag,
  type SimulatedTag,
} from '@dev/standIns/nfc/simulatedTag';
import {
  type AcknowledgeMode,
  SimulatedTruckModule,
  type TruckModuleState,
} from '@dev/standIns/nfc/simulatedTruckModule';
import { SwitchableConnectivity } from '@dev/standIns/switchableConnectivity';
import { waitForState } from '@dev/standIns/waitForState';

import { persistStore } from './persistStore';

declare global {
  interface Window {
    /** Set in the window that runs the app, once the stored state is restored. */
    simulatedDevice?: SimulatedDevice;
  }
}

export interface ExportedDocument {
  action: 'sharePdf' | 'printPdf' | 'shareCsv';
  title: string;
  /** The HTML of a PDF, or the text of a CSV file. */
  content: string;
}

/**
 * One phone and the truck modules around it. Playwright calls the public methods across a process
 * boundary, so their parameters and results are plain data.
 */
export class SimulatedDevice {
  readonly clock = new AdjustableClock();
  readonly connectivity = new SwitchableConnectivity();
  readonly nfcReader = new SimulatedNfcReader();
  readonly camera = createSimulatedCamera(async (photo) => {
    const asset = await Asset.fromModule(photo.asset).downloadAsync();
    return asset.localUri ?? asset.uri;
  });
  readonly store = createStore(() => ({ hasToken: false, usesPassiveTag: false }));
  readonly moduleStates = createStore<Record<string, TruckModuleState>>(() => ({}));
  lastDocument: ExportedDocument | null = null;
  private readonly modules = new Map<string, SimulatedTruckModule>();

  /** Creates the device in the state that it had before the last reload. */
  static async restoreDevice(): Promise<SimulatedDevice> {
    const device = new SimulatedDevice();
    await Promise.all([
      persistStore('device', device.store),
      persistStore('modules', device.moduleStates),
      persistStore('clock', device.clock.store),
      persistStore('connectivity', device.connectivity.store),
      persistStore('nfc', device.nfcReader.store, ({ availability }) => ({ availability })),
      persistStore('camera', device.camera.store, ({ permission, isFailing }) => ({
        permission,
        isFailing,
      })),
    ]);
    for (const [moduleId, state] of Object.entries(device.moduleStates.getState())) {
      device.getModule(moduleId).restoreState(state);
    }
    return device;
  }

  /** Waits until the app asks for a tag, and resolves when it closes the connection. */
  tapModule(moduleId: string, options?: TapOptions): Promise<void> {
    return this.tapTag(this.getModule(moduleId), options);
  }

  tapBlankTag(): Promise<void> {
    return this.tapTag(createBlankTag());
  }

  tapForeignTag(): Promise<void> {
    return this.tapTag(createForeignTag());
  }

  isWaitingForTag(): boolean {
    return this.nfcReader.isWaiting;
  }

  /** The text that a phone would read from the module, or null while it is blank. */
  getModuleRecord(moduleId: string): string | null {
    const content = this.getModule(moduleId).readContent();
    return content.kind === 'text' ? content.text : null;
  }

  getModuleStatus(moduleId: string): ModuleStatus {
    return this.getModule(moduleId).status;
  }

  getReceivedCommands(moduleId: string): ModuleCommand[] {
    return this.getModule(moduleId).receivedCommands;
  }

  setModuleStatus(moduleId: string, status: ModuleStatus): void {
    this.getModule(moduleId).setStatus(status);
  }

  setAcknowledgeMode(moduleId: string, mode: AcknowledgeMode): void {
    this.getModule(moduleId).setAcknowledgeMode(mode);
  }

  turnKeyOff(moduleId: string): void {
    this.getModule(moduleId).turnKeyOff();
  }

  /** Waits until the app shows the scanner. */
  async scanCode(content: string): Promise<void> {
    await waitForState(this.camera.store, (state) => state.isScanning);
    this.camera.scan(content);
  }

  setOnline(isOnline: boolean): void {
    this.connectivity.setConnected(isOnline);
  }

  advanceClock(durationMs: number): void {
    this.clock.advanceTime(durationMs);
  }

  resetClock(): void {
    this.clock.resetTime();
  }

  setNfcAvailability(availability: NfcAvailability): void {
    this.nfcReader.setAvailability(availability);
  }

  setCameraPermission(permission: CameraPermission): void {
    this.camera.setPermission(permission);
  }

  setCameraFailing(isFailing: boolean): void {
    this.camera.setFailing(isFailing);
  }

  getLastDocument(): ExportedDocument | null {
    return this.lastDocument;
  }

  private async tapTag(tag: SimulatedTag, options?: TapOptions): Promise<void> {
    await this.nfcReader.waitForRequest();
    await this.nfcReader.tap(tag, options);
  }

  /** A module exists from its first use, and starts locked. */
  private getModule(moduleId: string): SimulatedTruckModule {
    let truckModule = this.modules.get(moduleId);
    if (!truckModule) {
      truckModule = new SimulatedTruckModule({ moduleId, clock: this.clock });
      truckModule.store.subscribe((state) => this.moduleStates.setState({ [moduleId]: state }));
      this.modules.set(moduleId, truckModule);
    }
    return truckModule;
  }
}
