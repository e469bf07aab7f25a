import type { Account } from '@/api/schema';
import { signIn, signOut } from '@/workflows/authentication';
import { leaveCheck } from '@/workflows/checkProgress';
import { getTruckReadiness, identifyTruck, startCheck } from '@/workflows/checkStart';
import { lockTruck, unlockTruck } from '@/workflows/interlock';
import { sendSessions } from '@/workflows/uploads';

import { buildTapOptions } from '../testRuntime';
import { CLEAN_TAP } from './appProcess';
import { CheckActions } from './checkActions';
import type { Action, Tap, TruckIndex } from './scenario';
import type { Simulation } from './simulation';

export async function changeUser(simulation: Simulation, { id, email }: Account) {
  const { oracle } = simulation.environment;
  const previousId = simulation.appProcess.userId;
  if (previousId) {
    if (!(await simulation.runOperation(signOut))) return;
    oracle.addRestriction(previousId, 'signed_out');
  }
  await simulation.runOperation((runtime) => signIn(runtime, { email, password: 'any password' }));
  if (simulation.appProcess.userId === id) oracle.removeRestriction(id, 'signed_out');
}

/** Presses every button that Settings shows for unsent results. */
export function sendResults(simulation: Simulation) {
  const { userId } = simulation.appProcess;
  const { oracle, device } = simulation.environment;
  const checkIds = oracle.checks
    .filter(({ driverId }) => userId === driverId || userId === device.manager.id)
    .map(({ id }) => id);
  return simulation.runOperation((runtime) => sendSessions(runtime, checkIds));
}

async function startCheckAtTruck(simulation: Simulation, truckIndex: TruckIndex) {
  const { environment } = simulation;
  const { oracle, device, trucks } = environment;
  if (!simulation.appProcess.userId) await changeUser(simulation, device.otherDriver);
  const driverId = simulation.appProcess.userId;
  if (!driverId) return;
  const { record } = trucks[truckIndex]!;
  environment.truckIndex = truckIndex;
  simulation.appProcess.nextTap = CLEAN_TAP;
  await simulation.runOperation(async (runtime) => {
    let result = await identifyTruck(runtime, buildTapOptions());
    if (result.kind === 'already_unlocked') {
      await lockTruck(runtime, record.nfcModuleId, buildTapOptions());
      result = getTruckReadiness(runtime, record.nfcModuleId);
    }
    if ('snapshot' in result) await startCheck(runtime, result, 'en');
  });
  const newSession = simulation.runtime.stores.sessions
    .listRecords()
    .find((session) => !oracle.checks.some(({ id }) => id === session.id));
  if (newSession) oracle.recordCheckStart(newSession.id, driverId, record);
}

async function tapToUnlock(simulation: Simulation, tap: Tap, checkAge: number) {
  const { environment } = simulation;
  const check = environment.oracle.checks.at(-1 - checkAge) ?? environment.oracle.checks[0];
  if (!check) return;
  check.hasUnlockTap = true;
  environment.truckIndex = check.truck === environment.device.truck ? 0 : 1;
  simulation.appProcess.nextTap = tap;
  await simulation.runOperation(async (runtime) => {
    await unlockTruck(runtime, check.id, buildTapOptions());
    environment.oracle.recordConfirmation(check.id);
  });
}

export async function performAction(simulation: Simulation, action: Action): Promise<unknown> {
  const { oracle, device } = simulation.environment;
  if (action.type === 'wait') return simulation.advanceTime(action.durationMs);
  if (action.type === 'start_check') return startCheckAtTruck(simulation, action.truckIndex);
  if (action.type === 'unlock') return tapToUnlock(simulation, action.tap, action.checkAge);
  if (action.type === 'send_now') return sendResults(simulation);
  if (action.type === 'change_user')
    return changeUser(simulation, device.api.accounts[action.userIndex]!);

  const check = oracle.checks.findLast(({ driverId }) => driverId === simulation.appProcess.userId);
  if (!check) return;
  const checkActions = new CheckActions(simulation, check);
  switch (action.type) {
    case 'answer':
      return checkActions.answerQuestion(action);
    case 'skip':
      return checkActions.skipQuestion();
    case 'go_back':
      return checkActions.goBack();
    case 'add_photo':
      return checkActions.addPhoto();
    case 'remove_photo':
      return checkActions.removePhoto();
    case 'submit':
      return checkActions.submitCheck();
    case 'complete_check':
      return checkActions.completeCheck();
    case 'leave_check':
      return simulation.runOperation((runtime) => leaveCheck(runtime, check.id));
    case 'lock':
      simulation.appProcess.nextTap = action.tap;
      return simulation.runOperation((runtime) =>
        lockTruck(runtime, check.truck.nfcModuleId, buildTapOptions()),
      );
  }
}
