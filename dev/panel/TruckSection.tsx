import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import type { Truck } from '@/api/schema';
import { Badge } from '@/components/ui';
import { colors, spacing, tones } from '@/theme';
import type { SimulatedDevice } from '@dev/simulator/simulatedDevice';

import { PanelButton, PanelRow, PanelSection } from './panelParts';

interface TapProps {
  device: SimulatedDevice;
  isWaiting: boolean;
  onTapModule: (moduleId: string) => void;
}

interface TruckSectionProps extends TapProps {
  trucks: Truck[];
  onTapBlankTag: () => void;
  onTapForeignTag: () => void;
}

export function TruckSection({
  trucks,
  onTapBlankTag,
  onTapForeignTag,
  ...tapProps
}: TruckSectionProps): ReactElement {
  const { isWaiting } = tapProps;
  return (
    <PanelSection title="Trucks to tap" icon={Nfc} isActive={isWaiting}>
      {trucks.map((truck) => (
        <ModuleRow
          key={truck.id}
          {...tapProps}
          moduleId={truck.nfcModuleId}
          title={truck.fleetNumber}
          description={`${truck.model} · ${truck.checklist?.name ?? 'no checklist'}`}
          isLockedOut={truck.lockedOut}
        />
      ))}
      <ModuleRow
        {...tapProps}
        moduleId={findUnregisteredModuleId(trucks)}
        title="Unregistered module"
        description="A fleet manager can add it as a new truck"
      />
      <PanelRow title="Blank tag" description="Holds no record">
        <TapButton title="Blank tag" isWaiting={isWaiting} onPress={onTapBlankTag} />
      </PanelRow>
      <PanelRow title="Foreign tag" description="Belongs to another system">
        <TapButton title="Foreign tag" isWaiting={isWaiting} onPress={onTapForeignTag} />
      </PanelRow>
    </PanelSection>
  );
}

interface ModuleRowProps extends TapProps {
  moduleId: string;
  title: string;
  description: string;
  isLockedOut?: boolean;
}

function ModuleRow({
  device,
  isWaiting,
  onTapModule,
  moduleId,
  title,
  description,
  isLockedOut,
}: ModuleRowProps): ReactElement {
  const state = useStore(device.moduleStates, (states) => states[moduleId]);
  const isUnlocked = state?.status === 'unlocked';
  return (
    <View style={styles.module}>
      <PanelRow title={title} description={description}>
        {isLockedOut && <Badge label="Locked out" tone="danger" />}
        {(isUnlocked || state?.pendingContent) && (
          <PanelButton
            label="Key off"
            accessibilityLabel={`Key off ${title}`}
            onPress={() => device.turnKeyOff(moduleId)}
          />
        )}
        <TapButton title={title} isWaiting={isWaiting} onPress={() => onTapModule(moduleId)} />
      </PanelRow>
      <Text selectable style={[styles.record, isUnlocked && styles.unlockedRecord]}>
        {device.getModuleRecord(moduleId) ?? '(blank)'}
      </Text>
    </View>
  );
}

function TapButton({
  title,
  isWaiting,
  onPress,
}: {
  title: string;
  isWaiting: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <PanelButton
      label="Tap"
      accessibilityLabel={`Tap ${title}`}
      isPrimary
      isDisabled={!isWaiting}
      onPress={onPress}
    />
  );
}

function findUnregisteredModuleId(trucks: Truck[], serialNumber = 1): string {
  const moduleId = `PM-NEW${serialNumber}`;
  const isRegistered = trucks.some((truck) => truck.nfcModuleId === moduleId);
  return isRegistered ? findUnregisteredModuleId(trucks, serialNumber + 1) : moduleId;
}

const styles = StyleSheet.create({
  module: { gap: 2, paddingBottom: spacing.sm, borderBottomWidth: 1, borderColor: colors.divider },
  record: {
    alignSelf: 'flex-start',
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 12,
    lineHeight: 18,
    color: colors.textSecondary,
  },
  unlockedRecord: { color: tones.success.foreground, backgroundColor: tones.success.background },
});
