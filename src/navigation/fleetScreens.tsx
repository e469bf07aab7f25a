import type { TruckSummary } from '@/api/schema';
import type { DateRange } from '@/domain/checkHistory';
import type { TruckFilter } from '@/domain/truckStatus';
import { DefectDetailScreen } from '@/screens/manager/defects/DefectDetailScreen';
import { DefectsScreen } from '@/screens/manager/defects/DefectsScreen';
import { ResolveDefectScreen } from '@/screens/manager/defects/ResolveDefectScreen';
import { CheckDetailScreen } from '@/screens/manager/history/CheckDetailScreen';
import { CheckHistoryScreen } from '@/screens/manager/history/CheckHistoryScreen';
import { ManagerHomeScreen } from '@/screens/manager/home/ManagerHomeScreen';
import { AssignChecklistScreen } from '@/screens/manager/trucks/AssignChecklistScreen';
import { ReadModuleScreen } from '@/screens/manager/trucks/ReadModuleScreen';
import { TruckDetailScreen } from '@/screens/manager/trucks/TruckDetailScreen';
import { TruckEditorScreen } from '@/screens/manager/trucks/TruckEditorScreen';
import { TrucksScreen } from '@/screens/manager/trucks/TrucksScreen';

import { Stack } from './Stack';

export type FleetRoutes = {
  ManagerHome: undefined;
  Trucks: { filter: TruckFilter } | undefined;
  TruckDetail: { truckId: string };
  /** ReadModule returns its result as `tappedModuleId`. */
  TruckEditor:
    { truckId?: string; initialChecklistId?: string; tappedModuleId?: string } | undefined;
  ReadModule: undefined;
  AssignChecklist: { checklistId?: string } | undefined;
  CheckHistory: { truck?: TruckSummary; range?: DateRange } | undefined;
  CheckDetail: { sessionId: string };
  Defects: { truck: TruckSummary } | undefined;
  DefectDetail: { defectId: string };
  ResolveDefect: { defectId: string };
};

export const fleetScreens = (
  <>
    <Stack.Screen name="ManagerHome" component={ManagerHomeScreen} />
    <Stack.Screen name="Trucks" component={TrucksScreen} />
    <Stack.Screen name="TruckDetail" component={TruckDetailScreen} />
    <Stack.Screen name="TruckEditor" component={TruckEditorScreen} />
    <Stack.Screen name="ReadModule" component={ReadModuleScreen} />
    <Stack.Screen name="AssignChecklist" component={AssignChecklistScreen} />
    <Stack.Screen name="CheckHistory" component={CheckHistoryScreen} />
    <Stack.Screen name="CheckDetail" component={CheckDetailScreen} />
    <Stack.Screen name="Defects" component={DefectsScreen} />
    <Stack.Screen name="DefectDetail" component={DefectDetailScreen} />
    <Stack.Screen name="ResolveDefect" component={ResolveDefectScreen} />
  </>
);
