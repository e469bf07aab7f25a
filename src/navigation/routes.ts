import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { AccountRoutes } from './accountScreens';
import type { CatalogueRoutes } from './catalogueScreens';
import type { DriverRoutes } from './driverScreens';
import type { FleetRoutes } from './fleetScreens';

export type Routes = AccountRoutes & CatalogueRoutes & DriverRoutes & FleetRoutes;

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

export type Navigation = StackNavigationProp<Routes>;
