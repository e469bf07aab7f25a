import { useStore } from 'zustand';

import type { Truck } from '@/api/schema';
import type { SimulatedDevice } from '@dev/simulator/simulatedDevice';

/** One line on what to do next. */
export function useHint(device: SimulatedDevice, trucks: Truck[]): string {
  const { hasToken } = useStore(device.store);
  const { isWaiting } = useStore(device.nfcReader.store);
  const { isScanning } = useStore(device.camera.store);
  const { isConnected } = useStore(device.connectivity.store);
  const moduleStates = useStore(device.moduleStates);
  const unlockedTruck = trucks.find(
    (truck) => moduleStates[truck.nfcModuleId]?.status === 'unlocked',
  );

  if (isWaiting)
    return 'The phone is waiting for a truck. Press Tap beside one; FL-01 has the shortest check.';
  if (isScanning)
    return 'The camera is looking for a code. Press Scan beside Quick shift check, which FL-01 uses.';
  if (!isConnected)
    return 'The phone is offline. Checks still work, and are sent when you press Online.';
  if (!hasToken) return 'Sign in on the phone with a test login. Start as the driver.';
  if (unlockedTruck)
    return `${unlockedTruck.fleetNumber} is unlocked. Press Key off to lock it again.`;
  return 'As a driver: scan a checklist, start a check, answer the questions, then unlock the truck.';
}
