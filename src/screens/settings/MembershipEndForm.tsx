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
import { useOwnSessions } from '@/hooks/useSessions';
import { createAccountFields } from '@/screens/parts/accountFields';
import { FormScreen } from '@/screens/parts/FormScreen';

interface MembershipEndFormProps {
  action: 'delete' | 'leave';
  /** The message of the confirmation dialog. */
  consequence: string;
  onSubmit: (request: { password: string }) => Promise<void>;
}

/** Asks for the password and a confirmation, and shows what happens to the user's results. */
export function MembershipEndForm({
  action,
  consequence,
  onSubmit,
}: MembershipEndFormProps): ReactElement {
  const { t } = useTranslation();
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

  function confirmSubmission(): Promise<boolean> {
    const consequences = [hasOpenCheck && t('settings.signOutOpenCheck'), consequence];
    return confirmAction({
      title: t(`account.${action}.confirmTitle`),
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: t(`account.${action}.confirm`),
      isDestructive: true,
    });
  }

  return (
    <FormScreen
      form={form}
      title={t(`account.${action}.title`)}
      introduction={t(`account.${action}.introduction`)}
      submitLabel={t(`account.${action}.title`)}
      successMessage={t(`account.${action}.done`)}
      isDestructive
      shouldGuardChanges={false}
      confirmSubmission={confirmSubmission}
      onSubmit={onSubmit}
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
              {t(`account.${action}.pending`, { count: pendingCount })}
            </Banner>
          )}
          {hasRefusedResults && <Banner tone="warning">{t('account.refusedResults')}</Banner>}
          {!!organisation && <Banner>{t('account.records', { organisation })}</Banner>}
        </>
      )}
    </FormScreen>
  );
}
