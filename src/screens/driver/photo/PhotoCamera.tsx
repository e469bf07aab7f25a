import { useIsFocused } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Photo } from '@/components/shared/PhotoThumbnail';
import { IconTile, Text } from '@/components/ui';
import { MAXIMUM_PHOTO_COUNT } from '@/domain/defectReport';
import type { CameraAccess } from '@/hooks/useCameraAccess';
import { useServices } from '@/hooks/useRuntime';
import type { PhotoCameraHandle } from '@/services/camera/camera';
import { colors, radii, spacing } from '@/theme';

import { TorchButton, Viewfinder } from '../parts/Viewfinder';

interface PhotoCameraProps {
  access: CameraAccess;
  photoCount: number;
  /** The photo that waits to be confirmed or retaken. */
  capturedUri: string | null;
  onCapture: (uri: string) => void;
}

export function PhotoCamera(props: PhotoCameraProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  if (props.photoCount >= MAXIMUM_PHOTO_COUNT) {
    return (
      <View style={styles.limit}>
        <IconTile icon={Images} size="lg" />
        <Text variant="bodyStrong" isCentered>
          {t('driver.photo.limitReached', { total: MAXIMUM_PHOTO_COUNT })}
        </Text>
      </View>
    );
  }
  return (
    <Viewfinder>
      {props.access.status === 'granted' && isFocused && <LiveCamera {...props} />}
      {/* Covers the running camera, so that a retake does not wait for it to start. */}
      {props.capturedUri && (
        <View style={[StyleSheet.absoluteFill, styles.preview]}>
          <Photo source={{ uri: props.capturedUri }} contentFit="contain" />
        </View>
      )}
    </Viewfinder>
  );
}

function LiveCamera({
  access,
  photoCount,
  capturedUri,
  onCapture,
}: PhotoCameraProps): ReactElement {
  const { t } = useTranslation();
  const { PhotoCameraView } = useServices().camera;
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function takePhoto(): Promise<void> {
    setIsReady(false);
    try {
      const photo = await cameraRef.current?.takePhoto();
      if (photo) onCapture(photo.uri);
      setIsReady(true);
    } catch {
      access.reportFailure();
    }
  }

  return (
    <>
      <PhotoCameraView
        ref={cameraRef}
        isTorchOn={isTorchOn && !capturedUri}
        onReady={() => setIsReady(true)}
        onError={access.reportFailure}
      />
      {!capturedUri && (
        <View style={styles.controls}>
          <View style={styles.side}>
            <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
          </View>
          <Pressable
            role="button"
            aria-label={t('driver.photo.take')}
            disabled={!isReady}
            onPress={() => void takePhoto()}
            style={({ pressed }) => [styles.shutter, (pressed || !isReady) && styles.dimmed]}
          >
            <View style={styles.shutterCore} />
          </Pressable>
          <View style={styles.side}>
            <View style={styles.counter}>
              <Text maxFontSizeMultiplier={1.1} variant="label" color={colors.textInverse}>
                {t('driver.runner.progress', { number: photoCount, total: MAXIMUM_PHOTO_COUNT })}
              </Text>
            </View>
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  limit: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.answer,
    backgroundColor: colors.primary50,
  },
  preview: { backgroundColor: colors.viewfinder },
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
  },
  side: { flex: 1 },
  shutter: {
    width: 80,
    height: 80,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  shutterCore: { flex: 1, borderRadius: radii.full, backgroundColor: colors.surface },
  dimmed: { opacity: 0.5 },
  counter: {
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
});
