import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Truck } from '@/api/schema';
import { useMountEffect } from '@/hooks/useMountEffect';
import { useRuntime } from '@/hooks/useRuntime';
import { useDownloadedChecklists } from '@/hooks/useSessions';
import { useTruckTap } from '@/hooks/useTruckTap';
import { useLanguage } from '@/i18n/useLanguage';
import type { ScreenProps } from '@/navigation/routes';
import { TapPage } from '@/screens/parts/TapPage';
import {
  type CheckTarget,
  getTruckReadiness,
  identifyTruck,
  startCheck,
  type TruckIdentification,
} from '@/workflows/checkStart';
import { lockTruck } from '@/workflows/interlock';

import { type TruckNotice, TruckNoticePage } from './TruckNoticePage';

export function TapTruckScreen({ navigation }: ScreenProps<'TapTruck'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const language = useLanguage();
  const tap = useTruckTap();
  const [notice, setNotice] = useState<TruckNotice | null>(null);

  async function openRunner(target: CheckTarget): Promise<void> {
    const sessionId = await startCheck(runtime, target, language);
    // If the driver has gone back meanwhile, `replace` would remove the home screen.
    if (navigation.isFocused()) navigation.replace('CheckRunner', { sessionId });
  }

  async function handleIdentification(result: TruckIdentification): Promise<void> {
    if (!navigation.isFocused()) return;
    if (result.kind === 'ready') await openRunner(result);
    else if (result.kind !== 'unlock_confirmed') setNotice(result);
    else navigation.replace('Result', { sessionId: result.sessionId });
  }

  function readTruck(): void {
    setNotice(null);
    tap.startTap(async (options) => handleIdentification(await identifyTruck(runtime, options)));
  }
  useMountEffect(readTruck);

  function lockAndContinue({ nfcModuleId }: Truck): void {
    tap.startTap(async (options) => {
      await lockTruck(runtime, nfcModuleId, options);
      await handleIdentification(getTruckReadiness(runtime, nfcModuleId));
    });
  }

  useChecklistArrival(notice, ({ nfcModuleId }) =>
    tap.startTap(() => handleIdentification(getTruckReadiness(runtime, nfcModuleId))),
  );

  const unlockedTruck = notice?.kind === 'already_unlocked' ? notice.truck : null;
  const isLocking = unlockedTruck !== null && tap.phase !== null;
  if (notice && !isLocking && !tap.failure) {
    return (
      <TruckNoticePage
        notice={notice}
        onTapAgain={readTruck}
        onLock={lockAndContinue}
        onStart={(target) => tap.startTap(() => openRunner(target))}
      />
    );
  }
  return (
    <TapPage
      title={t('driver.startCheck')}
      promptTitle={
        unlockedTruck
          ? t('driver.tap.lockTitle', { fleetNumber: unlockedTruck.fleetNumber })
          : t('nfc.title')
      }
      tap={tap}
      onRetry={unlockedTruck ? () => lockAndContinue(unlockedTruck) : readTruck}
      onCancel={() => navigation.goBack()}
    />
  );
}

/** Continues without another tap once the missing checklist is downloaded or scanned. */
function useChecklistArrival(notice: TruckNotice | null, onArrival: (truck: Truck) => void): void {
  const isFocused = useIsFocused();
  const truck = notice?.kind === 'checklist_missing' ? notice.truck : null;
  const hasArrived = useDownloadedChecklists().some(
    (checklist) => checklist.checklistId === truck?.checklistId,
  );
  const handleArrival = useEffectEvent(onArrival);
  useEffect(() => {
    if (truck && hasArrived && isFocused) handleArrival(truck);
  }, [truck, hasArrived, isFocused]);
}
