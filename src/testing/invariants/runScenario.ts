import { getUploadError } from '@/domain/sessionUpload';
import { downloadChecklist } from '@/sync/checklistDownloads';

import { brakeQuestion, MINUTE_MS } from '../fixtures';
import type { Environment } from './environment';
import { formatAnswers } from './modelServer';
import { type CheckModel, MAINTENANCE_INTERVAL_MS } from './oracle';
import type { Scenario } from './scenario';
import { Simulation } from './simulation';
import { changeUser, performAction, sendResults } from './userActions';

/** Longer than the longest retry delay. */
const UPLOAD_TIMEOUT_MS = 11 * MINUTE_MS;

/** Names the first difference between what the driver did and what the server holds. */
function findDifference({ server, oracle }: Environment, check: CheckModel) {
  const session = server.sessions.get(check.id);
  if (!session) return 'the record is missing';
  if (session.driverId !== check.driverId) return `the author is ${session.driverId}`;
  if (session.truckId !== check.truck.id) return `the truck is ${session.truckId}`;

  const answers = new Map(check.answers);
  if (oracle.hasRestriction(check.id, 'shutdown')) answers.set(brakeQuestion.id, 'no');
  const expected = formatAnswers(
    [...answers].map(([questionId, value]) => ({ questionId, value })),
  );
  const actual = formatAnswers(session.answers);
  // The server keeps a shutdown that the phone could send but not write, whatever follows it.
  if (check.hasUnwrittenShutdown && actual.includes(`${brakeQuestion.id}=no`)) return undefined;
  if (actual !== expected) return `the answers are "${actual}", expected "${expected}"`;

  const photos = [...server.photos.values()].filter(({ sessionId }) => sessionId === check.id);
  const formatUris = (items: { uri: string }[]) =>
    items
      .map(({ uri }) => uri)
      .sort()
      .join();
  if (formatUris(photos) !== formatUris(check.photos)) return 'the photos differ';
  const isUnlockMissing = oracle.hasRestriction(check.id, 'used') && !session.unlockConfirmed;
  return isUnlockMissing ? 'the confirmed unlock is missing' : undefined;
}

/** Settings lists such a check: as an error, or as waiting for its author to sign in. */
function needsUserAction({ runtime }: Simulation, { id, driverId }: CheckModel) {
  const session = runtime.stores.sessions.getRecord(id);
  const { credentials } = runtime.stores.account.getAccountState();
  const hasToken = credentials.some(({ userId }) => userId === driverId);
  return session !== undefined && (getUploadError(session) !== null || !hasToken);
}

async function findLostChecks(simulation: Simulation) {
  const { environment } = simulation;
  const { device, oracle } = environment;
  const listUnsent = () => oracle.checks.filter((check) => findDifference(environment, check));
  const listQueued = () => listUnsent().filter((check) => !needsUserAction(simulation, check));
  const describeCheck = (check: CheckModel) => `${check.id}: ${findDifference(environment, check)}`;

  simulation.stopFaults();
  // By the next day, a check that was still running has been abandoned.
  device.clock.advanceTime(24 * 60 * MINUTE_MS);
  const deadline = jest.now() + UPLOAD_TIMEOUT_MS;
  do await simulation.advanceTime(2 * MAINTENANCE_INTERVAL_MS);
  while (listQueued().length > 0 && jest.now() < deadline);
  if (listQueued().length > 0) return listQueued().map(describeCheck);

  for (const account of device.api.accounts) {
    if (!listUnsent().some(({ driverId }) => driverId === account.id)) continue;
    await changeUser(simulation, account);
    await sendResults(simulation);
  }
  return listUnsent().map((check) => `${describeCheck(check)} after a retry by its author`);
}

export async function runScenario({ writeDelaysMs, steps }: Scenario) {
  jest.clearAllTimers();
  const simulation = new Simulation([...writeDelaysMs]);
  const { device, oracle, server } = simulation.environment;
  await simulation.startApp();
  await changeUser(simulation, device.driver);
  await simulation.runOperation((runtime) => downloadChecklist(runtime, device.snapshot.qrToken));

  for (const { action, faults } of steps) {
    for (const { fault, delayMs } of faults) simulation.scheduleFault(fault, delayMs);
    await performAction(simulation, action);
  }
  const lostChecks = await findLostChecks(simulation);
  const confirmedSessions = [...server.sessions.values()].filter((item) => item.unlockConfirmed);
  for (const { id } of confirmedSessions) oracle.recordConfirmation(id);

  return {
    violations: {
      wrongUnlocks: oracle.wrongUnlocks,
      falseConfirmations: [...oracle.falseConfirmations],
      lostChecks,
    },
    coverage: {
      unlock: oracle.unlockCount > 0,
      confirmation: confirmedSessions.length > 0,
      upload: server.sessions.size > 0,
      photoUpload: server.photos.size > 0,
      shutdown: oracle.checks.some(({ id }) => oracle.hasRestriction(id, 'shutdown')),
      kill: simulation.killCount > 0,
    },
  };
}
