import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/v3';

import { QueryContent } from '@/components/shared/QueryContent';
import { Screen } from '@/components/shared/Screen';
import { StateMessage } from '@/components/shared/StateMessage';
import { Banner, Button, FormInput } from '@/components/ui';
import { useApi } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/routes';
import { createAccountFields } from '@/screens/parts/accountFields';
import { FormScreen } from '@/screens/parts/FormScreen';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const query = useQuery({ queryKey: ['authOptions'], queryFn: () => api.getAuthOptions() });
  const { email } = createAccountFields(t);
  const form = useForm({
    resolver: zodResolver(z.object({ email: email.schema })),
    defaultValues: { email: route.params.email },
  });

  function openCodeEntry(isCodeMailed: boolean): void {
    navigation.navigate('ResetPassword', { email: form.getValues('email').trim(), isCodeMailed });
  }

  const codeButton = (
    <Button
      variant={query.data?.mailConfigured === false ? 'primary' : 'outline'}
      label={t('auth.forgot.enterCode')}
      onPress={() => openCodeEntry(false)}
    />
  );

  if (!query.data?.mailConfigured) {
    return (
      <Screen title={t('auth.forgot.title')} footer={codeButton}>
        <QueryContent query={query}>
          {() => (
            <StateMessage
              icon={KeyRound}
              title={t('auth.forgot.noMailTitle')}
              message={t('auth.forgot.noMailMessage')}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <FormScreen
      form={form}
      title={t('auth.forgot.title')}
      introduction={t('auth.forgot.introduction')}
      submitLabel={t('auth.forgot.submit')}
      secondaryAction={codeButton}
      shouldGuardChanges={false}
      onSubmit={(request) => api.requestResetCode(request)}
      onSuccess={() => openCodeEntry(true)}
    >
      {(submitForm) => (
        <>
          <FormInput
            {...email.inputProps}
            control={form.control}
            name="email"
            returnKeyType="send"
            onSubmitEditing={submitForm}
          />
          <Banner icon={KeyRound}>{t('auth.forgot.managerHint')}</Banner>
        </>
      )}
    </FormScreen>
  );
}
