import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Screen } from '@/components/shared/Screen';
import { useIsCompact } from '@/components/shared/useIsCompact';
import { Button, Text } from '@/components/ui';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { useServices } from '@/hooks/useRuntime';
import { colors, spacing } from '@/theme';

import { CameraProblem, CameraRecoveryButton, isCameraUnavailable } from '../parts/CameraProblem';
import { TorchButton, Viewfinder } from '../parts/Viewfinder';

const BRACKET_CORNERS =
  'M2 20V10a8 8 0 0 1 8-8h10 M80 2h10a8 8 0 0 1 8 8v10 M98 80v10a8 8 0 0 1-8 8H80 M20 98H10a8 8 0 0 1-8-8V80';

export function ScannerPage({ onScan }: { onScan: (content: string) => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { QrScannerView } = useServices().camera;
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const frameSize = useIsCompact() ? 170 : 250;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasScanned = useRef(false);
  const isUnavailable = isCameraUnavailable(access);

  /** The camera reports a code on every frame. */
  function handleScan(content: string): void {
    if (hasScanned.current) return;
    hasScanned.current = true;
    onScan(content);
  }

  return (
    <Screen
      title={t('driver.scan.title')}
      footer={
        <>
          {isUnavailable && <CameraRecoveryButton size="lg" access={access} />}
          <Button
            variant="outline"
            label={t('common.cancel')}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      {isUnavailable ? (
        <CameraProblem access={access} />
      ) : (
        <>
          <Viewfinder>
            {access.status === 'granted' && isFocused && (
              <QrScannerView
                isTorchOn={isTorchOn}
                onScan={handleScan}
                onError={access.reportFailure}
              />
            )}
            <View aria-hidden style={styles.frame}>
              <Svg width={frameSize} height={frameSize} viewBox="0 0 100 100">
                <Path
                  d={BRACKET_CORNERS}
                  fill="none"
                  stroke={colors.textInverse}
                  strokeWidth={2}
                  strokeLinecap="round"
                />
              </Svg>
            </View>
            <View style={styles.torch}>
              <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
            </View>
          </Viewfinder>
          <Text color={colors.textSecondary} isCentered>
            {t('driver.scan.hint')}
          </Text>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  torch: { position: 'absolute', left: spacing.lg, bottom: spacing.lg },
});
