import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useReducedMotion } from '@/components/ui';
import { useAccountState } from '@/hooks/useAccount';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import type { AccountState } from '@/store/accountStore';

import {
  inactiveMemberScreens,
  onboardingScreens,
  organisationScreens,
  settingsScreens,
  signedOutScreens,
} from './accountScreens';
import { catalogueScreens } from './catalogueScreens';
import { driverScreens } from './driverScreens';
import { fleetScreens } from './fleetScreens';
import type { Routes } from './routes';
import { Stack } from './Stack';
import type { ChecklistLink } from './useChecklistLink';
import { useLockOutToast } from './useLockOutToast';

/** The first screen of each entry is its home. */
const screensByAccess = {
  signedOut: signedOutScreens,
  onboarding: onboardingScreens,
  inactive: inactiveMemberScreens,
  driver: driverScreens,
  manager: (
    <>
      {fleetScreens}
      {catalogueScreens}
      {organisationScreens}
    </>
  ),
};

type Access = keyof typeof screensByAccess;

function selectAccess({ signedIn }: AccountState): Access {
  if (!signedIn) return 'signedOut';
  const { membership } = signedIn.account;
  if (!membership) return 'onboarding';
  return membership.active ? membership.role : 'inactive';
}

interface RootNavigatorProps {
  checklistLink: ChecklistLink | null;
}

export function RootNavigator(props: RootNavigatorProps): ReactElement {
  const access = useAccountState(selectAccess);
  return <AccessNavigator key={access} access={access} {...props} />;
}

function AccessNavigator({
  access,
  checklistLink,
}: RootNavigatorProps & { access: Access }): ReactElement {
  const navigationRef = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);
  const animation = useReducedMotion() ? 'none' : 'default';
  // Without an animation, the stack would also turn off the iOS swipe-back gesture.
  const gestureEnabled = Platform.OS === 'ios';
  useLiveUpdates(useLockOutToast(navigationRef));

  useEffect(() => {
    if (!isReady || !checklistLink || access !== 'driver') return;
    navigationRef.navigate('ScanChecklist', { qrToken: checklistLink.qrToken });
    checklistLink.markHandled();
  }, [isReady, checklistLink, access, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: styles.card, animation, gestureEnabled }}
      >
        {screensByAccess[access]}
        {access !== 'signedOut' && settingsScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  // Without a bounded height, FlashList renders every row.
  card: { flex: 1 },
});
