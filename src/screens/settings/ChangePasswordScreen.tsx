import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/v3';

import { FormInput } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import { createAccountFields, getNextKeyProps } from '@/screens/parts/accountFields';
import { FormScreen } from '@/screens/parts/FormScreen';
import { changePassword } from '@/workflows/account';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { currentPassword, newPassword } = createAccountFields(t);
  const form = useForm({
    resolver: zodResolver(
      z.object({ currentPassword: currentPassword.schema, newPassword: newPassword.schema }),
    ),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  return (
    <FormScreen
      form={form}
      title={t('account.password.title')}
      introduction={t('account.password.introduction')}
      submitLabel={t('account.save')}
      successMessage={t('account.password.done')}
      shouldCloseOnSuccess
      onSubmit={(request) => changePassword(runtime, request)}
    >
      {(submitForm) => (
        <>
          <FormInput
            {...currentPassword.inputProps}
            {...getNextKeyProps(() => form.setFocus('newPassword'))}
            control={form.control}
            name="currentPassword"
            label={t('account.password.current')}
          />
          <FormInput
            {...newPassword.inputProps}
            control={form.control}
            name="newPassword"
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </FormScreen>
  );
}
