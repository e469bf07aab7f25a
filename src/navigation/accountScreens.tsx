import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { Stack } from './Stack';

export type AccountRoutes = {
  SignIn: undefined;
  Settings: undefined;
  Team: undefined;
  Organisation: undefined;
};

export const signedOutScreens = <Stack.Screen name="SignIn" component={SignInScreen} />;

export const onboardingScreens = <></>;

export const inactiveMemberScreens = <></>;

export const organisationScreens = <></>;

export const settingsScreens = <Stack.Screen name="Settings" component={SettingsScreen} />;
