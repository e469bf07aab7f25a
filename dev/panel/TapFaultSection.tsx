import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';

import { ChoiceGroup, PanelSection } from './panelParts';
import { useTapFaults } from './tapFaults';

export function TapFaultSection(): ReactElement {
  const faults = useTapFaults();
  return (
    <PanelSection title="Faults in the next tap" icon={Unplug}>
      <ChoiceGroup
        label="Contact drops"
        options={{
          none: 'Never',
          before_read: 'Before read',
          before_write: 'Before write',
          mid_write: 'Mid-write',
          after_write: 'After write',
          during_polling: 'In polling',
        }}
        value={faults.connectionLoss}
        onChange={(connectionLoss) => useTapFaults.setState({ connectionLoss })}
      />
      <ChoiceGroup
        label="Truck replies"
        options={{ after_delay: 'At once', after_leaving_field: 'After the tap', never: 'Never' }}
        value={faults.acknowledgeMode}
        onChange={(acknowledgeMode) => useTapFaults.setState({ acknowledgeMode })}
      />
    </PanelSection>
  );
}
