import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/services/haptics/haptics';
import {
  getTapFailureReason,
  type TapFailureReason,
  type TapOptions,
  type TapPhase,
} from '@/workflows/moduleTap';

import { useServices } from './useRuntime';

/** Matches iOS. Android has no timeout, and the refreshed truck status would become stale. */
const TAP_TIMEOUT_MS = 60_000;

export interface TruckTap {
  /** Null while no tap runs. */
  phase: 'preparing' | TapPhase | null;
  /** Why the latest tap failed. */
  failure: TapFailureReason | null;
  /** Does nothing while another tap runs. */
  startTap: (operation: (options: TapOptions) => Promise<void>) => void;
  cancelTap: () => void;
}

/** Runs one NFC operation at a time, and cancels it when the screen is left. */
export function useTruckTap(): TruckTap {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const [phase, setPhase] = useState<TruckTap['phase']>(null);
  const [failure, setFailure] = useState<TruckTap['failure']>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const cancelTap = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => cancelTap, [cancelTap]));

  async function runTap(operation: (options: TapOptions) => Promise<void>): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    let hasTimedOut = false;
    const timer = setTimeout(() => {
      hasTimedOut = true;
      controller.abort();
    }, TAP_TIMEOUT_MS);
    setPhase('preparing');
    setFailure(null);
    try {
      await operation({
        prompt: t('nfc.prompt'),
        signal: controller.signal,
        describeFailure: (reason) => t(`nfc.failures.${reason}.title`),
        onPhaseChange(nextPhase) {
          // The vibration tells the driver that the phone may leave the module.
          if (nextPhase === 'released') playHaptic('tagRead');
          setPhase(nextPhase);
        },
      });
    } catch (error) {
      const reason = getTapFailureReason(error);
      if (reason === 'unexpected') crashReporter.recordError(error);
      if (reason !== 'cancelled') playHaptic('failure');
      setFailure(reason === 'cancelled' && hasTimedOut ? 'timeout' : reason);
    } finally {
      clearTimeout(timer);
      controllerRef.current = null;
      setPhase(null);
    }
  }

  return { phase, failure, cancelTap, startTap: (operation) => void runTap(operation) };
}
