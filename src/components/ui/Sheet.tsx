import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { useReducedMotion } from './motion';
import { Text } from './Text';
import { useBottomPadding } from './useBottomPadding';

export interface SheetProps {
  title: string;
  onClose: () => void;
}

/**
 * A bottom sheet, open while it is mounted. Content that can overflow brings its own scroll view.
 * iOS cannot open a sheet while another one closes, so a second step replaces the content instead.
 */
export function Sheet({
  title,
  onClose,
  children,
}: SheetProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + spacing.lg }]}
        />
        <View onAccessibilityEscape={onClose} style={[styles.sheet, { paddingBottom }]}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1, outlineWidth: 0, outlineStyle: 'solid' },
  sheet: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.answer,
    borderTopRightRadius: radii.answer,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1, minWidth: 0, paddingLeft: spacing.xs },
});
