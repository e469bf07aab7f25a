import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Caption, IconButton, Text } from '@/components/ui';
import { colors, heights, MAXIMUM_CONTROL_FONT_SCALE, spacing } from '@/theme';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Defaults to the previous screen. Null hides the back button. */
  onBack?: (() => void) | null;
  /** One IconButton. */
  headerAction?: ReactNode;
  /** Search, filters or progress, fixed below the title. */
  toolbar?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  headerAction,
  toolbar,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        <View style={styles.side}>
          {onBack !== null && (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={onBack ?? (() => navigation.goBack())}
            />
          )}
        </View>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="action"
            isCentered
            maxFontSizeMultiplier={MAXIMUM_CONTROL_FONT_SCALE}
            numberOfLines={2}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Caption
              isCentered
              maxFontSizeMultiplier={MAXIMUM_CONTROL_FONT_SCALE}
              numberOfLines={1}
            >
              {subtitle}
            </Caption>
          )}
        </View>
        <View style={styles.side}>{headerAction}</View>
      </View>
      {!!toolbar && <View style={styles.toolbar}>{toolbar}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: heights.button,
    paddingHorizontal: spacing.sm,
  },
  side: { width: heights.target },
  titles: { flex: 1 },
  toolbar: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
