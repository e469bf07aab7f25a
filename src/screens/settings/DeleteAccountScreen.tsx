import { zodResolver } from '@hookform/resolvers/zod';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/v3';

import { useConfirm } from '@/components/shared/ConfirmDialog';
import { Banner, FormInput } from '@/components/ui';
import { isSessionOpen } from '@/domain/checkSession';
import { getUploadError, hasPendingUpload } from '@/domain/sessionUpload';
import { useAccount } from '@/hooks/useAccount';
import { useRuntime } from '@/hooks/useRuntime';
import { useOwnSessions } from '@/hooks/useSessions';
import { createAccountFields } from '@/screens/parts/accountFields';
import { FormScreen } from '@/screens/parts/FormScreen';
import { deleteAccount } from '@/workflows/account';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const confirmAction = useConfirm();
  const organisation = useAccount()?.organisation?.name;
  const pendingCount = useOwnSessions(hasPendingUpload).length;
  const hasRefusedResults =
    useOwnSessions((session) => getUploadError(session) === 'refused').length > 0;
  const hasOpenCheck = useOwnSessions(isSessionOpen).length > 0;
  const { currentPassword } = createAccountFields(t);
  const form = useForm({
    resolver: zodResolver(z.object({ password: currentPassword.schema })),
    defaultValues: { password: '' },
  });

  function confirmDeletion(): Promise<boolean> {
    const consequences = [
      hasOpenCheck && t('settings.signOutOpenCheck'),
      t('account.delete.confirmMessage'),
    ];
    return confirmAction({
      title: t('account.delete.confirmTitle'),
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: t('account.delete.confirm'),
      isDestructive: true,
    });
  }

  return (
    <FormScreen
      form={form}
      title={t('account.delete.title')}
      introduction={t('account.delete.introduction')}
      submitLabel={t('account.delete.title')}
      successMessage={t('account.delete.done')}
      isDestructive
      shouldGuardChanges={false}
      confirmSubmission={confirmDeletion}
      onSubmit={(request) => deleteAccount(runtime, request)}
    >
      {(submitForm) => (
        <>
          <FormInput
            {...currentPassword.inputProps}
            control={form.control}
            name="password"
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
          {pendingCount > 0 && (
            <Banner tone="warning" icon={CloudUpload}>
              {t('account.delete.pending', { count: pendingCount })}
            </Banner>
          )}
          {hasRefusedResults && <Banner tone="warning">{t('account.delete.refused')}</Banner>}
          {!!organisation && <Banner>{t('account.delete.records', { organisation })}</Banner>}
        </>
      )}
    </FormScreen>
  );
}
