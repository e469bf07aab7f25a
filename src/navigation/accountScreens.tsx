import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { OrganisationScreen } from '@/screens/manager/organisation/OrganisationScreen';
import { MemberScreen } from '@/screens/manager/team/MemberScreen';
import { TeamScreen } from '@/screens/manager/team/TeamScreen';
import { CreateOrganisationScreen } from '@/screens/onboarding/CreateOrganisationScreen';
import { InactiveMemberScreen } from '@/screens/onboarding/InactiveMemberScreen';
import { JoinOrganisationScreen } from '@/screens/onboarding/JoinOrganisationScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import { ChangeNameScreen } from '@/screens/settings/ChangeNameScreen';
import { ChangePasswordScreen } from '@/screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { LeaveOrganisationScreen } from '@/screens/settings/LeaveOrganisationScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { Stack } from './Stack';

export type AccountRoutes = {
  SignIn: undefined;
  /** `email` is what was typed on the previous screen. */
  SignUp: { email: string };
  ForgotPassword: { email: string };
  ResetPassword: { email: string; isCodeMailed: boolean };
  Welcome: undefined;
  JoinOrganisation: undefined;
  CreateOrganisation: undefined;
  InactiveMember: undefined;
  Settings: undefined;
  ChangeName: undefined;
  ChangePassword: undefined;
  LeaveOrganisation: undefined;
  DeleteAccount: undefined;
  Team: undefined;
  Member: { memberId: string };
  Organisation: undefined;
};

export const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);

export const onboardingScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="JoinOrganisation" component={JoinOrganisationScreen} />
    <Stack.Screen name="CreateOrganisation" component={CreateOrganisationScreen} />
  </>
);

export const inactiveMemberScreens = (
  <Stack.Screen name="InactiveMember" component={InactiveMemberScreen} />
);

export const organisationScreens = (
  <>
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen name="Member" component={MemberScreen} />
    <Stack.Screen name="Organisation" component={OrganisationScreen} />
  </>
);

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ChangeName" component={ChangeNameScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="LeaveOrganisation" component={LeaveOrganisationScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
