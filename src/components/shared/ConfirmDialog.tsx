import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Text } from '@/components/ui';
import { useBottomPadding } from '@/components/ui/useBottomPadding';
import { colors, radii, spacing } from '@/theme';

import { PressGuard } from './PressGuard';
import { hideToast } from './toast';

interface ConfirmOptions {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

type ConfirmAction = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<ConfirmAction | null>(null);

/** The dialog lies below any open Sheet, so close the sheet before asking. */
export function useConfirm(): ConfirmAction {
  const confirmAction = useContext(ConfirmContext);
  if (!confirmAction) throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return confirmAction;
}

/** Draws an overlay instead of a Modal, which iOS would not present while a sheet is closing. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialog, setDialog] = useState<ConfirmDialogProps | null>(null);
  const confirmAction = useCallback<ConfirmAction>((options) => {
    Keyboard.dismiss();
    hideToast();
    AccessibilityInfo.announceForAccessibility(options.title);
    return new Promise((resolve) => {
      setDialog({
        ...options,
        onAnswer: (isConfirmed) => {
          setDialog(null);
          resolve(isConfirmed);
        },
      });
    });
  }, []);
  return (
    <ConfirmContext value={confirmAction}>
      <View aria-hidden={dialog !== null} collapsable={false} style={styles.app}>
        {children}
      </View>
      {dialog && <ConfirmDialog {...dialog} />}
    </ConfirmContext>
  );
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top + spacing.lg;
  const paddingBottom = useBottomPadding();
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onAnswer(false);
      return true;
    });
    return () => subscription.remove();
  }, [onAnswer]);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop }]}>
      <View
        role="alertdialog"
        onAccessibilityEscape={() => onAnswer(false)}
        aria-modal
        aria-label={title}
        style={[styles.dialog, { paddingBottom }]}
      >
        <ScrollView contentContainerStyle={styles.texts} style={styles.scrollView}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color={colors.textSecondary}>{message}</Text>
        </ScrollView>
        <PressGuard>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="outline"
            onPress={() => onAnswer(false)}
          />
        </PressGuard>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  overlay: {
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    gap: 10,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.answer,
    borderTopRightRadius: radii.answer,
    backgroundColor: colors.surface,
  },
  scrollView: { flexGrow: 0 },
  texts: { gap: spacing.sm, paddingBottom: 10, paddingHorizontal: spacing.xs },
});
