import { useFonts } from 'expo-font';
import { type CSSProperties, type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';
import { fontAssets } from '@/theme/fontAssets';
import { ControlPanel } from '@dev/panel/ControlPanel';
import type { SimulatedDevice } from '@dev/simulator/simulatedDevice';

import { APP_WINDOW_NAME, DEVICE_READY_EVENT, fillSignInForm, getApiUrl } from './appWindow';

const SCREEN_SIZE = { width: 390, height: 844 };
const BEZEL_WIDTH = 10;
const FRAME_WIDTH = SCREEN_SIZE.width + 2 * BEZEL_WIDTH;
const FRAME_HEIGHT = SCREEN_SIZE.height + 2 * BEZEL_WIDTH;
const TWO_COLUMN_MINIMUM_WIDTH = 1200;

/** The app runs in an iframe, so that its modals and window dimensions are those of a phone. */
export function DesktopLayout(): ReactElement {
  const { width, height } = useWindowDimensions();
  const [areFontsLoaded] = useFonts(fontAssets);
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [device, setDevice] = useState<SimulatedDevice>();

  useEffect(() => {
    const updateDevice = (): void => setDevice(frameRef.current?.contentWindow?.simulatedDevice);
    window.addEventListener(DEVICE_READY_EVENT, updateDevice);
    return () => window.removeEventListener(DEVICE_READY_EVENT, updateDevice);
  }, []);

  const scale = Math.min(1, (height - 2 * spacing.lg) / FRAME_HEIGHT);
  return (
    <View style={styles.page}>
      <View
        style={[styles.frameSlot, { width: FRAME_WIDTH * scale, height: FRAME_HEIGHT * scale }]}
      >
        <View style={[styles.frame, { transform: [{ scale }] }]}>
          <iframe
            ref={frameRef}
            name={APP_WINDOW_NAME}
            title="Prelift"
            src={location.pathname}
            style={screenStyle}
          />
          <View style={styles.cameraCutout} />
          <View style={styles.homeIndicator} />
        </View>
      </View>
      <View style={[styles.panel, { height: FRAME_HEIGHT * scale }]}>
        {device && areFontsLoaded && (
          <ControlPanel
            device={device}
            apiUrl={getApiUrl()}
            hasTwoColumns={width >= TWO_COLUMN_MINIMUM_WIDTH}
            onFillLogin={(login) =>
              fillSignInForm(frameRef.current?.contentDocument ?? document, login)
            }
          />
        )}
      </View>
    </View>
  );
}

const screenStyle: CSSProperties = {
  ...SCREEN_SIZE,
  border: 0,
  borderRadius: 44,
};

const overlay = { position: 'absolute', borderRadius: radii.full, pointerEvents: 'none' } as const;

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.surfaceVariant,
  },
  frameSlot: { alignItems: 'center', justifyContent: 'center' },
  frame: {
    alignItems: 'center',
    padding: BEZEL_WIDTH,
    borderRadius: 54,
    backgroundColor: colors.viewfinder,
    boxShadow: '0 20px 40px rgba(15, 23, 42, 0.25)',
  },
  cameraCutout: { ...overlay, top: 20, width: 104, height: 28, backgroundColor: colors.viewfinder },
  homeIndicator: {
    ...overlay,
    bottom: 18,
    width: 134,
    height: 5,
    backgroundColor: colors.iconMuted,
  },
  panel: { flex: 1, maxWidth: 880 },
});
