import type {
  AnswerDetail,
  Dashboard,
  Defect,
  HistoryItem,
  SessionDetail,
  TruckOverview,
} from '@/api/schema';

import { brakeQuestion, buildTruck, ORG_ID } from './fixtures';

/** A day ahead of the phone's clock, as for an organisation in another time zone. */
export const TODAY = '2027-01-12';

const TIME = '2027-01-11T17:12:00Z';
const LOCAL_TIME = `${TODAY}T06:12:00`;
const driver = { id: 'driver-1', displayName: 'Dana Okafor' };

export function buildDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  return {
    today: TODAY,
    truckCount: 2,
    assignedTruckCount: 2,
    driverCount: 2,
    checklistCount: 4,
    publishedChecklistCount: 1,
    todayCheckCount: 31,
    openDefectCount: 3,
    lockedOutTrucks: [],
    days: [
      { date: '2027-01-11', passedCount: 20, failedCount: 2 },
      { date: TODAY, passedCount: 30, failedCount: 1 },
    ],
    ...overrides,
  };
}

export function buildHistoryItem(overrides: Partial<HistoryItem> = {}): HistoryItem {
  return {
    id: 'session-1',
    truck: buildTruck(),
    driver,
    state: 'passed',
    unlockConfirmed: true,
    finishedAt: TIME,
    finishedAtLocal: LOCAL_TIME,
    durationSeconds: 95,
    veryFast: false,
    defectCount: 0,
    photoCount: 0,
    ...overrides,
  };
}

export function buildTruckOverview(overrides: Partial<TruckOverview> = {}): TruckOverview {
  const status = { lastCheck: buildHistoryItem(), checkedToday: true, openDefectCount: 0 };
  return { ...buildTruck(), ...status, ...overrides };
}

export function buildAnswerDetail(overrides: Partial<AnswerDetail> = {}): AnswerDetail {
  const answer = { question: brakeQuestion, result: 'ok', value: 'yes', answeredAt: TIME } as const;
  return { ...answer, notes: [], photos: [], defect: null, ...overrides };
}

export function buildSessionDetail(overrides: Partial<SessionDetail> = {}): SessionDetail {
  return {
    ...buildHistoryItem(),
    orgId: ORG_ID,
    checklistId: 'checklist-1',
    checklistName: 'Electric counterbalance',
    version: 1,
    language: 'en',
    startedAt: TIME,
    startedAtLocal: LOCAL_TIME,
    receivedAt: TIME,
    receivedAtLocal: LOCAL_TIME,
    sentBy: null,
    answers: [buildAnswerDetail()],
    ...overrides,
  };
}

/** By default, the only defect that locks FL-07 out. */
export function buildDefect(overrides: Partial<Defect> = {}): Defect {
  const truck = buildTruck();
  return {
    id: 'defect-1',
    orgId: ORG_ID,
    sessionId: 'session-1',
    truckId: truck.id,
    truck,
    driver,
    questionId: brakeQuestion.id,
    category: brakeQuestion.category,
    texts: brakeQuestion.texts,
    answer: 'no',
    reportedAt: TIME,
    reportedAtLocal: LOCAL_TIME,
    notes: [],
    photos: [],
    status: 'open',
    locksOut: true,
    resolvedBy: null,
    resolvedNote: null,
    resolvedAt: null,
    resolvedAtLocal: null,
    relatedDefects: [],
    truckLockedOut: true,
    lockoutDefectIds: ['defect-1'],
    ...overrides,
  };
}
