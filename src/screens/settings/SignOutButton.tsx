import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/shared/ConfirmDialog';
import { Button } from '@/components/ui';
import { isSessionOpen } from '@/domain/checkSession';
import { isUnsent } from '@/domain/sessionUpload';
import { useRuntime } from '@/hooks/useRuntime';
import { useOwnSessions } from '@/hooks/useSessions';
import { signOut } from '@/workflows/authentication';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const confirmAction = useConfirm();
  const hasUnsentResults = useOwnSessions(isUnsent).length > 0;
  const hasOpenCheck = useOwnSessions(isSessionOpen).length > 0;

  async function confirmSignOut(): Promise<void> {
    const consequences = [
      hasOpenCheck && t('settings.signOutOpenCheck'),
      hasUnsentResults && t('settings.signOutUnsent'),
      t('settings.signOutMessage'),
    ];
    const isConfirmed = await confirmAction({
      title: t('settings.signOutTitle'),
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: t('settings.signOut'),
    });
    if (isConfirmed) await signOut(runtime);
  }

  return (
    <Button
      variant="outline"
      icon={LogOut}
      label={t('settings.signOut')}
      onPress={() => void confirmSignOut()}
    />
  );
}
