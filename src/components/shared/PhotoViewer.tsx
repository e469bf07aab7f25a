import type { ImageSource } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '@/components/ui';
import { useBottomPadding } from '@/components/ui/useBottomPadding';
import { colors, spacing } from '@/theme';

import { Photo } from './PhotoThumbnail';

const MAXIMUM_ZOOM_SCALE = 4;

interface PhotoViewerProps {
  /** A null source shows `unavailableMessage`. */
  sources: readonly (ImageSource | null)[];
  initialIndex: number;
  caption: string;
  unavailableMessage?: string;
  /** An IconButton for the photo at `index`. */
  renderAction?: (index: number) => ReactNode;
  onClose: () => void;
}

/** Full-screen photos, open while mounted. */
export function PhotoViewer({
  sources,
  initialIndex,
  caption,
  unavailableMessage,
  renderAction,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const paddingBottom = useBottomPadding();
  const position = t('common.photoPosition', { number: index + 1, total: sources.length });
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={position}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View onAccessibilityEscape={onClose} style={[styles.viewer, { paddingTop, paddingBottom }]}>
        <View style={styles.bar}>
          <IconButton icon={X} variant="onGradient" label={t('common.close')} onPress={onClose} />
          {renderAction?.(index)}
        </View>
        <ViewerPage key={index} source={sources[index]} unavailableMessage={unavailableMessage} />
        <Text color={colors.textInverse} isCentered numberOfLines={4} style={styles.message}>
          {caption}
        </Text>
        {sources.length > 1 && (
          <View style={styles.bar}>
            <IconButton
              icon={ChevronLeft}
              variant="onGradient"
              label={t('common.previousPhoto')}
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <Text variant="bodyStrong" color={colors.textInverse}>
              {position}
            </Text>
            <IconButton
              icon={ChevronRight}
              variant="onGradient"
              label={t('common.nextPhoto')}
              isDisabled={index === sources.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </View>
        )}
      </View>
    </Modal>
  );
}

interface ViewerPageProps {
  source?: ImageSource | null;
  unavailableMessage?: string;
}

function ViewerPage({ source, unavailableMessage }: ViewerPageProps): ReactElement {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  if (!source || hasFailed) {
    return (
      <View style={styles.page}>
        <Text variant="bodyStrong" color={colors.textInverse} isCentered style={styles.message}>
          {(!source && unavailableMessage) || t('common.photoUnavailable')}
        </Text>
      </View>
    );
  }
  return (
    <ScrollView maximumZoomScale={MAXIMUM_ZOOM_SCALE} contentContainerStyle={styles.page}>
      <ActivityIndicator aria-hidden color={colors.textInverse} />
      <Photo source={source} contentFit="contain" onError={() => setHasFailed(true)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, gap: spacing.md, backgroundColor: colors.viewfinder },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  page: { flex: 1, justifyContent: 'center' },
  message: { paddingHorizontal: spacing.lg },
});
