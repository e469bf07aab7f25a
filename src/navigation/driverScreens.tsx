import { DriverHomeScreen } from '@/screens/driver/home/DriverHomeScreen';
import { DefectPhotoScreen } from '@/screens/driver/photo/DefectPhotoScreen';
import { ResultScreen } from '@/screens/driver/result/ResultScreen';
import { CheckRunnerScreen } from '@/screens/driver/runner/CheckRunnerScreen';
import { ScanChecklistScreen } from '@/screens/driver/scan/ScanChecklistScreen';
import { LockTruckScreen } from '@/screens/driver/tap/LockTruckScreen';
import { TapTruckScreen } from '@/screens/driver/tap/TapTruckScreen';

import { Stack } from './Stack';

export type DriverRoutes = {
  DriverHome: undefined;
  ScanChecklist: { qrToken?: string } | undefined;
  TapTruck: undefined;
  LockTruck: { moduleId: string; fleetNumber: string };
  CheckRunner: { sessionId: string };
  Result: { sessionId: string; shouldLock?: boolean };
  DefectPhoto: { sessionId: string; questionId: string };
};

export const driverScreens = (
  <>
    <Stack.Screen name="DriverHome" component={DriverHomeScreen} />
    <Stack.Screen
      name="ScanChecklist"
      component={ScanChecklistScreen}
      getId={({ params }) => params?.qrToken}
    />
    <Stack.Screen name="TapTruck" component={TapTruckScreen} />
    <Stack.Screen name="LockTruck" component={LockTruckScreen} />
    {/* An accidental edge swipe must not leave a check. */}
    <Stack.Group screenOptions={{ gestureEnabled: false }}>
      <Stack.Screen name="CheckRunner" component={CheckRunnerScreen} />
      <Stack.Screen name="Result" component={ResultScreen} />
      <Stack.Screen name="DefectPhoto" component={DefectPhotoScreen} />
    </Stack.Group>
  </>
);
