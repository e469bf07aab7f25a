import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/v3';

import { FormInput } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import { useLanguage } from '@/i18n/useLanguage';
import type { ScreenProps } from '@/navigation/routes';
import { createAccountFields, getNextKeyProps } from '@/screens/parts/accountFields';
import { FormScreen } from '@/screens/parts/FormScreen';
import { PrivacyPolicyLink } from '@/screens/parts/PrivacyPolicyLink';
import { signUp } from '@/workflows/authentication';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const language = useLanguage();
  const { displayName, email, newPassword } = createAccountFields(t);
  const form = useForm({
    resolver: zodResolver(
      z.object({
        displayName: displayName.schema,
        email: email.schema,
        password: newPassword.schema,
      }),
    ),
    defaultValues: { displayName: '', email: route.params.email, password: '' },
  });
  return (
    <FormScreen
      form={form}
      title={t('auth.signUp.title')}
      introduction={t('auth.signUp.introduction')}
      submitLabel={t('auth.signUp.submit')}
      onSubmit={(values) => signUp(runtime, { ...values, language })}
    >
      {(submitForm) => (
        <>
          <FormInput
            {...displayName.inputProps}
            {...getNextKeyProps(() => form.setFocus('email'))}
            control={form.control}
            name="displayName"
          />
          <FormInput
            {...email.inputProps}
            {...getNextKeyProps(() => form.setFocus('password'))}
            control={form.control}
            name="email"
          />
          <FormInput
            {...newPassword.inputProps}
            control={form.control}
            name="password"
            label={t('auth.password')}
            returnKeyType="go"
            onSubmitEditing={submitForm}
          />
          <PrivacyPolicyLink />
        </>
      )}
    </FormScreen>
  );
}
