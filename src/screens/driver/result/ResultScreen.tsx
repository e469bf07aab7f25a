import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroScreen } from '@/components/shared/HeroScreen';
import { hideToast } from '@/components/shared/toast';
import type { CheckSession } from '@/domain/checkSession';
import { needsLock } from '@/domain/resultStatus';
import { useMountEffect } from '@/hooks/useMountEffect';
import { useRuntime } from '@/hooks/useRuntime';
import { useResultStatus, useSession, useSessionTruck } from '@/hooks/useSessions';
import { useTruckTap } from '@/hooks/useTruckTap';
import type { ScreenProps } from '@/navigation/routes';
import { playHaptic } from '@/services/haptics/haptics';
import { lockTruck, unlockTruck } from '@/workflows/interlock';

import { ResultActions } from './ResultActions';
import { resultHeroes } from './resultAppearances';
import { ResultDefects } from './ResultDefects';
import { ResultHero } from './ResultHero';
import { ResultSummary } from './ResultSummary';
import { StaleTruckBanner } from '../parts/StaleTruckBanner';

export function ResultScreen({ route }: ScreenProps<'Result'>): ReactElement | null {
  const { sessionId, shouldLock = false } = route.params;
  const session = useSession(sessionId);
  return session ? <Result session={session} shouldLock={shouldLock} /> : null;
}

interface ResultProps {
  session: CheckSession;
  /** Asks for the lock tap at once. */
  shouldLock: boolean;
}

function Result({ session, shouldLock }: ResultProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const status = useResultStatus(session);
  const truck = useSessionTruck(session);
  const tap = useTruckTap();
  const { fleetNumber, model, nfcModuleId } = session.truck;
  const { tone, icon, titleKey } = resultHeroes[status];

  function startLocking(): void {
    tap.startTap((options) => lockTruck(runtime, nfcModuleId, options));
  }
  useMountEffect(() => shouldLock && startLocking());
  // An earlier success toast would contradict a failed check.
  useMountEffect(hideToast);

  function startUnlocking(): void {
    tap.startTap(async (options) => {
      await unlockTruck(runtime, session.id, options);
      playHaptic('success');
    });
  }

  const isAwaitingTap = tap.phase === 'waiting' || tap.phase === 'connected';
  const isUnlockable = status === 'passed' || status === 'unconfirmed';

  function getHeroTexts(): { title: string; message: string } {
    if (isAwaitingTap && isUnlockable) {
      const title = t(tap.phase === 'waiting' ? 'driver.result.tapToUnlock' : 'nfc.holdStill', {
        fleetNumber,
      });
      return { title, message: t('nfc.prompt') };
    }
    const truckName = [fleetNumber, model].filter(Boolean).join(' · ');
    const message = tone === 'danger' ? t('driver.result.doNotDrive', { fleetNumber }) : truckName;
    return { title: t(titleKey), message };
  }

  return (
    <HeroScreen
      tone={tone}
      heroKey={`${status}:${isAwaitingTap}`}
      hero={
        <ResultHero
          key={status}
          tone={tone}
          icon={icon}
          isAwaitingTap={isAwaitingTap && (isUnlockable || needsLock(session, status))}
          {...getHeroTexts()}
        />
      }
      footer={
        <ResultActions
          session={session}
          status={status}
          tap={tap}
          onUnlock={startUnlocking}
          onLock={startLocking}
        />
      }
    >
      <ResultSummary session={session} status={status} isAwaitingTap={isAwaitingTap} />
      {(isUnlockable || status === 'locked_out') && <StaleTruckBanner truck={truck} />}
      <ResultDefects session={session} />
    </HeroScreen>
  );
}
