import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/shared/Logo';
import { useIsCompact } from '@/components/shared/useIsCompact';
import { Text } from '@/components/ui';
import { colors, spacing } from '@/theme';

import { LanguageButton } from './LanguageButton';

export function SignInHeader(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  if (isCompact) {
    return (
      <View style={styles.row}>
        <Logo size={48} />
        <Text role="heading" variant="title" style={styles.compactName}>
          Prelift
        </Text>
        <LanguageButton />
      </View>
    );
  }
  return (
    <>
      <LanguageButton />
      <View style={styles.brand}>
        <Logo />
        <Text role="heading" variant="display" style={styles.name}>
          Prelift
        </Text>
        <Text color={colors.textSecondary} isCentered>
          {t('auth.tagline')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  compactName: { flexGrow: 1 },
  brand: { alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm, marginBottom: spacing.lg },
  name: { marginTop: spacing.lg },
});
