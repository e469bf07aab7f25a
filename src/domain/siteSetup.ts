import type { Dashboard } from '@/api/schema';

export type SetupAction =
  'importStarter' | 'publishDraft' | 'addTruck' | 'assignChecklist' | 'shareInviteCode';

export interface SetupStep {
  name: 'checklist' | 'truck' | 'drivers';
  isDone: boolean;
  /** The shortest way to complete the step. */
  action: SetupAction;
}

export function getSetupSteps(dashboard: Dashboard): SetupStep[] {
  return [
    {
      name: 'checklist',
      isDone: dashboard.publishedChecklistCount > 0,
      action: dashboard.checklistCount > 0 ? 'publishDraft' : 'importStarter',
    },
    {
      name: 'truck',
      isDone: dashboard.assignedTruckCount > 0,
      action: dashboard.truckCount > 0 ? 'assignChecklist' : 'addTruck',
    },
    { name: 'drivers', isDone: dashboard.driverCount > 0, action: 'shareInviteCode' },
  ];
}

/** Whether the dashboard has any truck, defect or recent check to count. */
export function hasFleetData(dashboard: Dashboard): boolean {
  const { truckCount, openDefectCount, todayCheckCount, days } = dashboard;
  return (
    truckCount + openDefectCount + todayCheckCount > 0 ||
    days.some((day) => day.passedCount + day.failedCount > 0)
  );
}
