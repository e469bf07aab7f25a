import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner, Text } from '@/components/ui';
import { radii, spacing } from '@/theme';
import type { DemoLogin } from '@dev/demo/demoLogins';
import type { SimulatedDevice } from '@dev/simulator/simulatedDevice';

import { LoginSection } from './LoginSection';
import { PanelButton } from './panelParts';
import { PhoneSection } from './PhoneSection';
import { QrCodeSection } from './QrCodeSection';
import { tapModuleWithFaults } from './tapFaults';
import { TapFaultSection } from './TapFaultSection';
import { TruckSection } from './TruckSection';
import { useDemoFleet } from './useDemoFleet';
import { useHint } from './useHint';

export interface PanelOptions {
  apiUrl: string;
  onFillLogin?: (login: DemoLogin) => void;
}

interface ControlPanelProps extends PanelOptions {
  device: SimulatedDevice;
  hasTwoColumns?: boolean;
  /** For a panel that covers the app. It also closes after a tap, a scan or a filled login. */
  onClose?: () => void;
}

export function ControlPanel({
  device,
  apiUrl,
  hasTwoColumns,
  onFillLogin,
  onClose,
}: ControlPanelProps): ReactElement {
  const { data: fleet, isError } = useDemoFleet(apiUrl);
  const { hasToken } = useStore(device.store);
  const { isWaiting } = useStore(device.nfcReader.store);
  const { isScanning } = useStore(device.camera.store);
  const hint = useHint(device, fleet?.trucks ?? []);

  function closeAfter<Arguments extends unknown[]>(action: (...args: Arguments) => unknown) {
    return (...args: Arguments): void => {
      action(...args);
      onClose?.();
    };
  }

  const nfcSections = (
    <>
      <TapFaultSection />
      <TruckSection
        device={device}
        trucks={fleet?.trucks ?? []}
        isWaiting={isWaiting}
        onTapModule={closeAfter((moduleId) => tapModuleWithFaults(device, moduleId))}
        onTapBlankTag={closeAfter(() => device.tapBlankTag())}
        onTapForeignTag={closeAfter(() => device.tapForeignTag())}
      />
    </>
  );
  const qrCodeSection = (
    <QrCodeSection
      checklists={fleet?.checklists ?? []}
      isScanning={isScanning}
      onScan={closeAfter((content) => device.scanCode(content))}
    />
  );

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Text role="heading" variant="title">
          Prelift simulator
        </Text>
        {onClose && <PanelButton label="Close" isPrimary onPress={onClose} />}
      </View>
      <Banner tone={isError ? 'danger' : 'info'}>
        {isError
          ? `The demo organisation at ${apiUrl} cannot be read. Is npm run dev running?`
          : hint}
      </Banner>
      <View style={styles.columns}>
        {/* The section that the app is waiting for moves to the top, and `key` scrolls there. */}
        <ScrollView
          key={String(isScanning || (isWaiting && !hasTwoColumns))}
          style={styles.column}
          contentContainerStyle={styles.sections}
        >
          {!hasTwoColumns && isWaiting && nfcSections}
          {isScanning && qrCodeSection}
          <LoginSection
            isActive={!hasToken}
            inviteCode={fleet?.inviteCode}
            onFillLogin={onFillLogin && closeAfter(onFillLogin)}
          />
          <PhoneSection device={device} />
          {!isScanning && qrCodeSection}
          {!hasTwoColumns && !isWaiting && nfcSections}
        </ScrollView>
        {hasTwoColumns && (
          <ScrollView style={styles.column} contentContainerStyle={styles.sections}>
            {nfcSections}
          </ScrollView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  columns: { flex: 1, flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, borderRadius: radii.card },
  sections: { gap: spacing.md },
});
