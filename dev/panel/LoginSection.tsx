import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { DEMO_DRIVER, DEMO_MANAGER, type DemoLogin } from '@dev/demo/demoLogins';

import { PanelButton, PanelNote, PanelRow, PanelSection } from './panelParts';

interface LoginSectionProps {
  isActive: boolean;
  inviteCode?: string;
  onFillLogin?: (login: DemoLogin) => void;
}

export function LoginSection({
  isActive,
  inviteCode,
  onFillLogin,
}: LoginSectionProps): ReactElement {
  return (
    <PanelSection title="Test logins" icon={KeyRound} isActive={isActive}>
      {Object.entries({ Driver: DEMO_DRIVER, 'Fleet manager': DEMO_MANAGER }).map(
        ([role, login]) => (
          <PanelRow key={role} title={role} description={`${login.email} · ${login.password}`}>
            {onFillLogin && (
              <PanelButton
                label="Fill in"
                accessibilityLabel={`Fill in ${role}`}
                isPrimary={isActive}
                onPress={() => onFillLogin(login)}
              />
            )}
          </PanelRow>
        ),
      )}
      {inviteCode && <PanelNote>Invite code for a new account: {inviteCode}</PanelNote>}
    </PanelSection>
  );
}
