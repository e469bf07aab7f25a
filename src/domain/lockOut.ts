import type { Truck } from '@/api/schema';

import type { CheckSession } from './checkSession';

/** Whether the server, or a shutdown by any user of this phone, has locked the truck out. */
export function isTruckLockedOut(truck: Truck, sessions: readonly CheckSession[]): boolean {
  return (
    truck.lockedOut ||
    sessions.some(
      (session) =>
        session.isLockOutActive &&
        (session.truck.id === truck.id || session.truck.nfcModuleId === truck.nfcModuleId),
    )
  );
}

/**
 * The truck whose status can end the session's lock-out: the one that was checked or, if that was
 * deleted, the one registered anew with its module.
 */
export function findLockedOutTruck(
  session: CheckSession,
  trucks: readonly Truck[],
): Truck | undefined {
  return (
    trucks.find((truck) => truck.id === session.truck.id) ??
    trucks.find((truck) => truck.nfcModuleId === session.truck.nfcModuleId)
  );
}
