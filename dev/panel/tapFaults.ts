import { create } from 'zustand';

import type { SimulatedDevice } from '@dev/simulator/simulatedDevice';
import type { ConnectionLossStep } from '@dev/standIns/nfc/simulatedConnection';
import type { AcknowledgeMode } from '@dev/standIns/nfc/simulatedTruckModule';

interface TapFaults {
  connectionLoss: ConnectionLossStep | 'none';
  acknowledgeMode: AcknowledgeMode;
}

const NO_FAULTS: TapFaults = { connectionLoss: 'none', acknowledgeMode: 'after_delay' };

export const useTapFaults = create(() => NO_FAULTS);

/** Taps a module with the selected faults, and clears them, so that a second tap can recover. */
export function tapModuleWithFaults(device: SimulatedDevice, moduleId: string): Promise<void> {
  const { connectionLoss, acknowledgeMode } = useTapFaults.getState();
  useTapFaults.setState(NO_FAULTS);
  device.setAcknowledgeMode(moduleId, acknowledgeMode);
  return device.tapModule(moduleId, connectionLoss === 'none' ? {} : { connectionLoss });
}
