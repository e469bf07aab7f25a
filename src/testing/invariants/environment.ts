import { SimulatedTruckModule } from '@dev/standIns/nfc/simulatedTruckModule';

import { START_TIME } from '../fixtures';
import { createTestDevice } from '../testDevice';
import { ModelServer } from './modelServer';
import { Oracle } from './oracle';
import type { Fault, RequestFault, TruckIndex } from './scenario';

/** What outlives the app's process: the phone's hardware, the trucks and the server. */
export class Environment {
  private readonly timerStart = jest.now();
  readonly device = createTestDevice();
  readonly server = new ModelServer(this.device.api);
  readonly phoneClock = { getTime: () => this.device.clock.getTime() + this.getElapsedMs() };
  readonly oracle = new Oracle(this.phoneClock.getTime);
  readonly trucks = this.device.api.trucks.map((record) => ({
    record,
    truckModule: new SimulatedTruckModule({
      moduleId: record.nfcModuleId,
      clock: { getTime: () => START_TIME + this.getElapsedMs() },
    }),
  }));
  /** The truck that the driver stands at, and that faults affect. */
  truckIndex: TruckIndex = 0;
  responseDelaysMs: number[] = [];
  requestFaults: RequestFault[] = [];
  /** Storage writes that have ended, with or without success. */
  writeCount = 0;
  killAtWriteCount = Infinity;
  failingWrites = { start: 0, end: 0 };

  applyFault(fault: Fault, userId?: string) {
    const { api, clock } = this.device;
    const { record, truckModule } = this.trucks[this.truckIndex]!;
    switch (fault.type) {
      case 'jump_clock':
        return clock.advanceTime(fault.offsetMs);
      case 'kill_process':
        this.killAtWriteCount = this.writeCount + fault.afterWriteCount;
        return;
      case 'fail_writes': {
        const start = this.writeCount + fault.afterWriteCount;
        this.failingWrites = { start, end: start + fault.writeCount };
        return;
      }
      case 'delay_responses':
        this.responseDelaysMs = [...fault.delaysMs];
        return;
      case 'fail_requests':
        this.requestFaults = Array<RequestFault>(fault.requestCount).fill(fault.fault);
        return;
      case 'lock_out_truck':
        record.lockedOut = true;
        return;
      case 'delete_truck':
        this.server.deletedTruckIds.add(record.id);
        return;
      case 'deactivate_user':
        for (const { id, membership } of api.accounts) membership!.active &&= id !== userId;
        return;
      case 'unlock_from_other_phone':
        return truckModule.setStatus('unlocked');
      case 'turn_key_off':
        return truckModule.turnKeyOff();
      case 'go_offline':
        return this.device.setOnline(false);
      case 'revoke_tokens':
        return api.userIdsByToken.clear();
      case 'resolve_defects':
        for (const truck of api.trucks) truck.lockedOut = false;
        return;
      case 'recover':
        return this.stopFaults();
    }
  }

  stopFaults() {
    this.responseDelaysMs = [];
    this.requestFaults = [];
    this.killAtWriteCount = Infinity;
    this.failingWrites = { start: 0, end: 0 };
    this.server.deletedTruckIds.clear();
    for (const { membership } of this.device.api.accounts) membership!.active = true;
    this.device.setOnline(true);
  }

  private getElapsedMs() {
    return jest.now() - this.timerStart;
  }
}
