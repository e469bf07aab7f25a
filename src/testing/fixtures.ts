import type { Account, ChecklistSnapshot, SnapshotQuestion, Truck } from '@/api/schema';
import { type CheckSession, createCheckSession } from '@/domain/checkSession';

export const START_TIME = new Date(2027, 0, 11, 6, 0).getTime();
export const MINUTE_MS = 60_000;
export const ORG_ID = 'org-1';

export const brakeQuestion: SnapshotQuestion = {
  id: 'brakes',
  category: 'brakes',
  texts: { en: 'Does the brake pedal feel firm?', de: 'Fühlt sich das Bremspedal fest an?' },
  mandatory: true,
  okAnswer: 'yes',
  onNotOk: 'shutdown',
};

export const tyreQuestion: SnapshotQuestion = {
  id: 'tyres',
  category: 'tyres',
  texts: { en: 'Can you see cuts in the tyres?' },
  mandatory: true,
  okAnswer: 'no',
  onNotOk: 'photo',
};

export const mirrorQuestion: SnapshotQuestion = {
  id: 'mirrors',
  category: 'Cab',
  texts: { en: 'Are the mirrors clean?', de: 'Sind die Spiegel sauber?' },
  mandatory: false,
  okAnswer: 'yes',
  onNotOk: 'photo',
};

export function buildSnapshot(overrides: Partial<ChecklistSnapshot> = {}): ChecklistSnapshot {
  return {
    checklistId: 'checklist-1',
    version: 1,
    qrToken: 'AbCdEfGhIjKlMnOpQrSt-_',
    name: 'Electric counterbalance',
    area: 'Loading dock',
    intensity: 'normal',
    languages: ['en', 'de'],
    publishedAt: '2027-01-04T08:00:00Z',
    questions: [brakeQuestion, tyreQuestion, mirrorQuestion],
    ...overrides,
  };
}

export function buildTruck(overrides: Partial<Truck> = {}): Truck {
  const { checklistId, name, version, qrToken } = buildSnapshot();
  return {
    id: 'truck-1',
    orgId: ORG_ID,
    fleetNumber: 'FL-07',
    model: 'Linde E20',
    nfcModuleId: 'module-1',
    checklistId,
    checklist: { id: checklistId, name, status: 'published', version, qrToken },
    lockedOut: false,
    deleted: false,
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  const id = overrides.id ?? 'driver-1';
  return {
    id,
    email: `${id}@example.com`,
    displayName: 'Dana Okafor',
    language: 'en',
    membership: { role: 'driver', active: true },
    organisation: { id: ORG_ID, name: 'North Depot', languages: ['en', 'de'], timeZone: 'UTC' },
    ...overrides,
  };
}

export function buildSession(overrides: Partial<CheckSession> = {}): CheckSession {
  const session = createCheckSession({
    id: 'session-1',
    sequenceNumber: 1,
    driver: buildAccount(),
    truck: buildTruck(),
    snapshot: buildSnapshot(),
    language: 'en',
    now: START_TIME,
  });
  return { ...session, ...overrides };
}

export function buildPassedSession(overrides: Partial<CheckSession> = {}): CheckSession {
  return buildSession({ state: 'passed', finishedAt: START_TIME, revision: 1, ...overrides });
}
