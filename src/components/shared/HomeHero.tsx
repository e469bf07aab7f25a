import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { colors, MAXIMUM_CONTROL_FONT_SCALE, spacing } from '@/theme';

import { useIsCompact } from './useIsCompact';

interface HomeHeroProps {
  overline: string;
  title: string;
  onOpenSettings: () => void;
}

export function HomeHero({ overline, title, onOpenSettings }: HomeHeroProps): ReactElement {
  const { t } = useTranslation();
  const variant = useIsCompact() ? 'title' : 'display';
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text
          variant="notice"
          color={colors.textInverse}
          numberOfLines={1}
          maxFontSizeMultiplier={MAXIMUM_CONTROL_FONT_SCALE}
        >
          {overline}
        </Text>
        <Text role="heading" variant={variant} color={colors.textInverse} numberOfLines={2}>
          {title}
        </Text>
      </View>
      <IconButton
        icon={Settings}
        variant="onGradient"
        label={t('settings.title')}
        onPress={onOpenSettings}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
