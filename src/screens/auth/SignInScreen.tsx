import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as z from 'zod';

import type { SignInRequest } from '@/api/schema';
import { Logo } from '@/components/shared/Logo';
import { ScrollScreen } from '@/components/shared/Screen';
import { useIsCompact } from '@/components/shared/useIsCompact';
import { Banner, Button, FormInput, Text } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import { getErrorMessage } from '@/i18n/errorMessage';
import { colors, spacing } from '@/theme';
import { signIn } from '@/workflows/authentication';

import { LanguageButton } from './LanguageButton';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const schema = z.object({
    email: z
      .string()
      .trim()
      .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, t('auth.emailInvalid')),
    password: z.string().min(1, t('auth.passwordRequired')),
  });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const mutation = useMutation({
    mutationFn: (request: SignInRequest) => signIn(runtime, request),
  });
  const submitForm = (): void => void handleSubmit((request) => mutation.mutate(request))();

  return (
    <ScrollScreen header={<View style={{ height: insets.top }} />}>
      <LanguageButton />
      <View style={[styles.brand, !isCompact && styles.spaciousBrand]}>
        <Logo size={isCompact ? 56 : 96} />
        <Text role="heading" variant="display" style={!isCompact && styles.name}>
          Prelift
        </Text>
        <Text color={colors.textSecondary} isCentered>
          {t('auth.tagline')}
        </Text>
      </View>
      <FormInput
        control={control}
        name="email"
        label={t('auth.email')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormInput
        control={control}
        name="password"
        label={t('auth.password')}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {mutation.error && <Banner tone="danger">{getErrorMessage(mutation.error, t)}</Banner>}
      <View style={styles.actions}>
        <Button label={t('auth.signIn')} isBusy={mutation.isPending} onPress={submitForm} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs },
  spaciousBrand: { marginTop: spacing.sm, marginBottom: spacing.xl },
  name: { marginTop: spacing.lg },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: 10, paddingTop: spacing.sm },
});
