import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as z from 'zod/v3';

import { ScrollScreen } from '@/components/shared/Screen';
import { Banner, Button, FormInput } from '@/components/ui';
import { useAccountState } from '@/hooks/useAccount';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useRuntime } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';
import { createAccountFields, getNextKeyProps } from '@/screens/parts/accountFields';
import { spacing } from '@/theme';
import { signIn } from '@/workflows/authentication';

import { SignInHeader } from './SignInHeader';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const wasTokenRefused = useAccountState((state) => state.wasTokenRefused);
  const { email, currentPassword } = createAccountFields(t);
  const form = useForm({
    resolver: zodResolver(z.object({ email: email.schema, password: currentPassword.schema })),
    defaultValues: { email: '', password: '' },
  });
  const { submitForm, isPending, errorMessage } = useFormSubmission(form, {
    onSubmit: (request) => signIn(runtime, request),
  });

  return (
    <ScrollScreen header={<View style={{ height: insets.top }} />}>
      <SignInHeader />
      {wasTokenRefused && !errorMessage && (
        <Banner tone="warning" title={t('auth.revoked.title')}>
          {t('auth.revoked.message')}
        </Banner>
      )}
      <FormInput
        {...email.inputProps}
        {...getNextKeyProps(() => form.setFocus('password'))}
        control={form.control}
        name="email"
      />
      <View>
        <FormInput
          {...currentPassword.inputProps}
          control={form.control}
          name="password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <Button
          variant="ghost"
          size="sm"
          label={t('auth.forgot.link')}
          style={styles.link}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      </View>
      <View style={styles.actions}>
        {!!errorMessage && <Banner tone="danger">{errorMessage}</Banner>}
        <Button label={t('auth.signIn')} isBusy={isPending} onPress={submitForm} />
        <Button
          variant="outline"
          label={t('auth.signUp.title')}
          onPress={() => navigation.navigate('SignUp', { email: form.getValues('email') })}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-end',
    marginTop: spacing.xs,
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: 10 },
});
