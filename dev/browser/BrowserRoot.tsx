import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { PanelOptions } from '@dev/panel/ControlPanel';
import { createSimulation, type Simulation } from '@dev/simulator/createSimulation';
import { SimulatedApp } from '@dev/simulator/SimulatedApp';

import { APP_WINDOW_NAME, DEVICE_READY_EVENT, fillSignInForm, getApiUrl } from './appWindow';
import { createBrowserServices } from './browserServices';
import { DesktopLayout } from './DesktopLayout';

const DESKTOP_MINIMUM_WIDTH = 860;
const NOTCH_MINIMUM_HEIGHT = 700;
const NOTCH_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const STATUS_BAR_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

export function BrowserRoot(): ReactElement {
  const { width, height } = useWindowDimensions();
  const [isPanelHidden] = useState(applyPanelParameter);
  if (!isPanelHidden && width >= DESKTOP_MINIMUM_WIDTH) return <DesktopLayout />;

  const panelOptions: PanelOptions = {
    apiUrl: getApiUrl(),
    onFillLogin: (login) => fillSignInForm(document, login),
  };
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext
        value={height < NOTCH_MINIMUM_HEIGHT ? STATUS_BAR_INSETS : NOTCH_INSETS}
      >
        <SimulatedApp
          startSimulation={startSimulation}
          panelOptions={isPanelHidden ? null : panelOptions}
        />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

/** Returns whether this window shows the app alone. */
function applyPanelParameter(): boolean {
  const parameter = new URLSearchParams(location.search).get('panel');
  if (parameter) window.name = parameter === 'hidden' ? APP_WINDOW_NAME : '';
  return window.name === APP_WINDOW_NAME;
}

async function startSimulation(): Promise<Simulation> {
  const simulation = await createSimulation(getApiUrl(), createBrowserServices);
  window.simulatedDevice = simulation.device;
  window.frameElement?.dispatchEvent(new Event(DEVICE_READY_EVENT, { bubbles: true }));

  // On a phone, a permission changes in the system settings, and the app then returns to the foreground.
  simulation.device.camera.store.subscribe((state, previousState) => {
    if (state.permission !== previousState.permission)
      document.dispatchEvent(new Event('visibilitychange'));
  });
  return simulation;
}
