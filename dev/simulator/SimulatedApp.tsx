import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '@/App';
import type { PanelOptions } from '@dev/panel/ControlPanel';
import { PanelHandle } from '@dev/panel/PanelHandle';

import type { Simulation } from './createSimulation';

interface SimulatedAppProps {
  startSimulation: () => Promise<Simulation>;
  /** With null, the app shows without the handle of the control panel. */
  panelOptions: PanelOptions | null;
}

export function SimulatedApp({
  startSimulation,
  panelOptions,
}: SimulatedAppProps): ReactElement | null {
  const [simulation, setSimulation] = useState<Simulation>();
  useEffect(() => {
    void startSimulation().then(setSimulation);
  }, [startSimulation]);

  if (!simulation) return null;
  return (
    <View style={styles.container}>
      <App services={simulation.services} />
      {panelOptions && <PanelHandle device={simulation.device} {...panelOptions} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
