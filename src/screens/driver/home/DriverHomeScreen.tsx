import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Forklift from 'lucide-react-native/icons/forklift';
import Nfc from 'lucide-react-native/icons/nfc';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChecklistSnapshot } from '@/api/schema';
import { HeroScreen } from '@/components/shared/HeroScreen';
import { HomeHero } from '@/components/shared/HomeHero';
import { StateMessage } from '@/components/shared/StateMessage';
import { Button, Card, ListCard, ListRow, RowContent, SectionHeading } from '@/components/ui';
import { sortOldestFirst } from '@/domain/checkSession';
import { useAccount } from '@/hooks/useAccount';
import { useMountEffect } from '@/hooks/useMountEffect';
import { useRuntime } from '@/hooks/useRuntime';
import { useDownloadedChecklists, useOwnSessions, useSessionSelector } from '@/hooks/useSessions';
import type { ScreenProps } from '@/navigation/routes';
import { synchronizeWithServer } from '@/workflows/runtime';

import { LastCheckCard } from './LastCheckCard';
import { TruckInUseCard } from './TruckInUseCard';
import { UploadBanners } from './UploadBanners';

export function DriverHomeScreen({ navigation }: ScreenProps<'DriverHome'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const account = useAccount();
  const checklists = useDownloadedChecklists();
  // Only the ID, or each answer would render this screen again below the runner.
  const runningCheckId = useSessionSelector(
    (sessions) =>
      sessions.find(({ driverId, state }) => driverId === account?.id && state === 'in_progress')
        ?.id,
  );
  const endedChecks = useOwnSessions((session) => session.state !== 'in_progress');
  const lastCheck = sortOldestFirst(endedChecks).pop();

  function openCheck(): void {
    if (runningCheckId) navigation.navigate('CheckRunner', { sessionId: runningCheckId });
    else navigation.navigate('TapTruck');
  }
  // A killed app resumes its check.
  useMountEffect(() => runningCheckId && openCheck());

  const checkAction = {
    icon: Nfc,
    label: t(runningCheckId ? 'driver.home.continueCheck' : 'driver.startCheck'),
    onPress: openCheck,
  };
  const scanAction = {
    icon: ScanLine,
    label: t('driver.scanChecklist'),
    onPress: () => navigation.navigate('ScanChecklist'),
  };
  const hasChecklists = checklists.length > 0;

  return (
    <HeroScreen
      hero={
        <HomeHero
          overline={account?.organisation?.name ?? ''}
          title={account?.displayName ?? ''}
          onOpenSettings={() => navigation.navigate('Settings')}
        />
      }
      footer={
        <>
          <Button size="lg" {...(hasChecklists ? checkAction : scanAction)} />
          <Button variant="outline" {...(hasChecklists ? scanAction : checkAction)} />
        </>
      }
      onRefresh={() => synchronizeWithServer(runtime)}
    >
      {endedChecks
        .filter((session) => session.isTruckInUse)
        .map((session) => (
          <TruckInUseCard key={session.id} session={session} />
        ))}
      {!!runningCheckId && (
        <Card>
          <RowContent
            icon={ClipboardCheck}
            title={t('driver.home.runningTitle')}
            subtitle={t('driver.home.runningMessage')}
          />
        </Card>
      )}
      {lastCheck && <LastCheckCard session={lastCheck} />}
      {!lastCheck && !runningCheckId && hasChecklists && (
        <Card>
          <RowContent
            icon={Forklift}
            title={t('driver.home.firstCheckTitle')}
            subtitle={t('driver.home.firstCheckMessage')}
          />
        </Card>
      )}
      {!hasChecklists && (
        <Card>
          <StateMessage
            icon={QrCode}
            title={t('driver.home.emptyTitle')}
            message={t('driver.home.emptyMessage')}
          />
        </Card>
      )}
      <UploadBanners sessions={endedChecks} onPress={() => navigation.navigate('Settings')} />
      {hasChecklists && <ChecklistSection checklists={checklists} />}
    </HeroScreen>
  );
}

function ChecklistSection({ checklists }: { checklists: ChecklistSnapshot[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('driver.home.checklists')} />
      <ListCard>
        {checklists.map(({ checklistId, name, questions, version }) => (
          <ListRow
            key={checklistId}
            icon={ClipboardCheck}
            title={name}
            subtitle={[
              t('common.questionCount', { count: questions.length }),
              t('common.version', { version }),
            ].join(' · ')}
          />
        ))}
      </ListCard>
    </>
  );
}
