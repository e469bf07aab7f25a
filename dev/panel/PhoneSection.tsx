import { millisecondsInMinute } from 'date-fns/constants';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import type { SimulatedDevice } from '@dev/simulator/simulatedDevice';

import { ButtonGroup, ChoiceGroup, PanelButton, PanelNote, PanelSection } from './panelParts';

/** Enough to expire a pass, and enough to abandon a check. */
const CLOCK_STEPS_MINUTES = [11, 31];

export function PhoneSection({ device }: { device: SimulatedDevice }): ReactElement {
  const { isConnected } = useStore(device.connectivity.store);
  const { offsetMs } = useStore(device.clock.store);
  const { availability } = useStore(device.nfcReader.store);
  const { permission, isFailing } = useStore(device.camera.store);
  const { usesPassiveTag } = useStore(device.store);
  const hardwareState = isFailing ? 'failing' : 'working';

  return (
    <PanelSection title="Phone" icon={Smartphone}>
      <ChoiceGroup
        label="Network"
        options={{ online: 'Online', offline: 'Offline' }}
        value={isConnected ? 'online' : 'offline'}
        onChange={(value) => device.setOnline(value === 'online')}
      />
      <ButtonGroup label="Clock">
        {CLOCK_STEPS_MINUTES.map((minutes) => (
          <PanelButton
            key={minutes}
            label={`+${minutes} min`}
            onPress={() => device.advanceClock(minutes * millisecondsInMinute)}
          />
        ))}
        <PanelButton
          label="Reset"
          isDisabled={offsetMs === 0}
          onPress={() => device.resetClock()}
        />
        {offsetMs !== 0 && (
          <PanelNote>{Math.round(offsetMs / millisecondsInMinute)} minutes ahead</PanelNote>
        )}
      </ButtonGroup>
      <ChoiceGroup
        label="NFC"
        options={{ enabled: 'On', disabled: 'Off', unsupported: 'Unsupported' }}
        value={availability}
        onChange={(value) => device.setNfcAvailability(value)}
      />
      <ChoiceGroup
        label="Camera"
        options={{ working: 'Working', denied: 'Denied', failing: 'Failing' }}
        value={permission === 'denied' ? 'denied' : hardwareState}
        onChange={(value) => {
          device.setCameraFailing(value === 'failing');
          device.setCameraPermission(value === 'denied' ? 'denied' : 'granted');
        }}
      />
      {Platform.OS !== 'web' && (
        <ChoiceGroup
          label="Tags"
          options={{ simulated: 'Simulated', passive: 'Real passive tag' }}
          value={usesPassiveTag ? 'passive' : 'simulated'}
          onChange={(value) => device.store.setState({ usesPassiveTag: value === 'passive' })}
        />
      )}
    </PanelSection>
  );
}
