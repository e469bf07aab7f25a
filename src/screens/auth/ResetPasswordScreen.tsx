import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/v3';

import { FormInput } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';
import { createAccountFields, getNextKeyProps } from '@/screens/parts/accountFields';
import { FormScreen } from '@/screens/parts/FormScreen';
import { resetPassword } from '@/workflows/authentication';

export function ResetPasswordScreen({
  route: { params },
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { email, accessCode, newPassword } = createAccountFields(t);
  const form = useForm({
    resolver: zodResolver(
      z.object({ email: email.schema, code: accessCode.schema, newPassword: newPassword.schema }),
    ),
    defaultValues: { email: params.email, code: '', newPassword: '' },
  });
  return (
    <FormScreen
      form={form}
      title={t('auth.reset.title')}
      introduction={
        params.isCodeMailed
          ? t('auth.reset.mailed', { email: params.email })
          : t('auth.reset.introduction')
      }
      submitLabel={t('auth.reset.submit')}
      successMessage={t('account.password.done')}
      onSubmit={(request) => resetPassword(runtime, request)}
    >
      {(submitForm) => (
        <>
          <FormInput
            {...email.inputProps}
            {...getNextKeyProps(() => form.setFocus('code'))}
            control={form.control}
            name="email"
          />
          <FormInput
            {...accessCode.inputProps}
            {...getNextKeyProps(() => form.setFocus('newPassword'))}
            control={form.control}
            name="code"
          />
          <FormInput
            {...newPassword.inputProps}
            control={form.control}
            name="newPassword"
            returnKeyType="go"
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </FormScreen>
  );
}
