import { ManagerHomeScreen } from '@/screens/manager/home/ManagerHomeScreen';

import { Stack } from './Stack';

export type FleetRoutes = {
  ManagerHome: undefined;
  Trucks: { filter: 'lockedOut' } | undefined;
  TruckEditor: { truckId: string } | undefined;
  AssignChecklist: { checklistId: string } | undefined;
  CheckHistory: { truckId?: string; startDate?: string; endDate?: string } | undefined;
  Defects: { truckId: string; fleetNumber: string } | undefined;
  DefectDetail: { defectId: string };
};

export const fleetScreens = <Stack.Screen name="ManagerHome" component={ManagerHomeScreen} />;
