import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ConfirmProvider } from '@/components/shared/ConfirmDialog';
import { ErrorBoundary } from '@/components/shared/ErrorBoundary';
import { ToastHost } from '@/components/shared/toast';
import { ReducedMotionProvider } from '@/components/ui';
import { QueryProvider } from '@/hooks/QueryProvider';
import { useAccountState } from '@/hooks/useAccount';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { RuntimeContext, useRuntime } from '@/hooks/useRuntime';
import { getDeviceLanguage, i18n } from '@/i18n/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { useChecklistLink } from '@/navigation/useChecklistLink';
import type { AppServices } from '@/services/appServices';
import { fontAssets } from '@/theme/fontAssets';
import {
  loadRuntime,
  type Runtime,
  startRuntime,
  synchronizeWithServer,
} from '@/workflows/runtime';

interface AppProps {
  services: AppServices;
}

/** The entry point provides the safe-area insets. */
export function App({ services }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;

  function handleCrash(error: Error): void {
    hideSplashScreen();
    services.crashReporter.recordError(error);
  }

  return (
    <I18nextProvider i18n={i18n}>
      <ErrorBoundary onError={handleCrash}>
        <ReducedMotionProvider>
          <RuntimeLoader services={services} />
        </ReducedMotionProvider>
      </ErrorBoundary>
    </I18nextProvider>
  );
}

function RuntimeLoader({ services }: AppProps): ReactElement | null {
  const [result, setResult] = useState<PromiseSettledResult<Runtime>>();
  useEffect(() => {
    void Promise.allSettled([loadRuntime(services)]).then(([settled]) => setResult(settled));
  }, [services]);
  if (!result) return null;
  // Running without the stored sessions would ignore their lock-outs.
  if (result.status === 'rejected') throw result.reason;
  return (
    <RuntimeContext value={result.value}>
      <RunningApp />
    </RuntimeContext>
  );
}

function RunningApp(): ReactElement {
  const runtime = useRuntime();
  const checklistLink = useChecklistLink();
  const credentialId = useAccountState((state) => state.signedIn?.credentialId);
  const userId = useAccountState((state) => state.signedIn?.account.id ?? null);
  const language = useAccountState((state) => state.language);

  useEffect(() => {
    hideSplashScreen();
  }, []);
  useEffect(() => startRuntime(runtime), [runtime]);
  useForegroundEffect(() => void synchronizeWithServer(runtime));
  useEffect(() => runtime.services.crashReporter.setUserId(userId), [runtime, userId]);
  useLayoutEffect(() => void i18n.changeLanguage(language ?? getDeviceLanguage()), [language]);

  return (
    <>
      <QueryProvider key={credentialId}>
        <ConfirmProvider>
          <RootNavigator checklistLink={checklistLink} />
        </ConfirmProvider>
      </QueryProvider>
      <ToastHost />
    </>
  );
}
