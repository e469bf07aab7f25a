import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TruckOverview } from '@/api/schema';
import { QueryContent } from '@/components/shared/QueryContent';
import { Screen } from '@/components/shared/Screen';
import { Badge, Banner, Button, ListCard, ListRow } from '@/components/ui';
import { useTruckOverviews } from '@/hooks/useTrucks';
import { useDateFormatter } from '@/i18n/dateFormatter';
import type { Navigation, ScreenProps } from '@/navigation/routes';
import { checkAppearances } from '@/screens/manager/parts/checkAppearances';
import { PropertyRow } from '@/screens/manager/parts/PropertyRow';
import { SummaryCard } from '@/screens/manager/parts/SummaryCard';

import { DeleteTruckButton } from './DeleteTruckButton';
import { getTruckAppearance } from './truckAppearance';
import { TruckUnavailableScreen } from './TruckUnavailableScreen';

export function TruckDetailScreen({ navigation, route }: ScreenProps<'TruckDetail'>): ReactElement {
  const { t } = useTranslation();
  const { truckId } = route.params;
  const query = useTruckOverviews();
  const truck = query.data?.items.find(({ id }) => id === truckId);
  if (!truck) return <TruckUnavailableScreen query={query} />;
  return (
    <Screen
      title={t('fleet.truck.title')}
      variant="cards"
      headerAction={<DeleteTruckButton truck={truck} />}
      footer={
        <Button
          variant="outline"
          icon={Pencil}
          label={t('fleet.truck.edit')}
          onPress={() => navigation.navigate('TruckEditor', { truckId })}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {({ today }) => <TruckDetail truck={truck} today={today} />}
      </QueryContent>
    </Screen>
  );
}

function TruckDetail({ truck, today }: { truck: TruckOverview; today: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { formatRelativeTime } = useDateFormatter();
  const { icon, tone, label } = getTruckAppearance(truck, t);
  const { lastCheck, checklist, openDefectCount } = truck;
  const openDefects = (): void => navigation.navigate('Defects', { truck });
  return (
    <>
      <SummaryCard
        icon={icon}
        tone={tone}
        title={truck.fleetNumber}
        subtitle={truck.model}
        badge={<Badge tone={tone} label={label} />}
      >
        {truck.lockedOut && (
          <Banner tone="danger" icon={Lock} onPress={openDefects}>
            {t('fleet.truck.lockedOut')}
          </Banner>
        )}
        {checklist?.status !== 'published' && (
          <Banner onPress={() => navigation.navigate('TruckEditor', { truckId: truck.id })}>
            {t('fleet.truck.needsChecklist')}
          </Banner>
        )}
      </SummaryCard>
      <ListCard>
        {lastCheck && (
          <ListRow
            {...checkAppearances[lastCheck.state]}
            title={t('fleet.truck.lastCheck', {
              result: t(`common.checkStates.${lastCheck.state}`),
            })}
            subtitle={[
              lastCheck.driver.displayName,
              formatRelativeTime(lastCheck.finishedAtLocal, today),
            ].join(' · ')}
            onPress={() => navigation.navigate('CheckDetail', { sessionId: lastCheck.id })}
          />
        )}
        <ListRow
          icon={TriangleAlert}
          tone={openDefectCount > 0 ? 'warning' : 'neutral'}
          title={t('fleet.defects.title')}
          subtitle={t('fleet.truck.openDefects', { total: openDefectCount })}
          onPress={openDefects}
        />
        <ListRow
          icon={History}
          tone="neutral"
          title={t('fleet.history.title')}
          subtitle={lastCheck ? undefined : t('fleet.truck.neverChecked')}
          onPress={() => navigation.navigate('CheckHistory', { truck })}
        />
      </ListCard>
      <ListCard>
        <PropertyRow
          label={t('fleet.truck.checklist')}
          value={checklist?.name ?? t('fleet.trucks.statuses.noChecklist')}
        />
        <PropertyRow label={t('fleet.truck.moduleId')} value={truck.nfcModuleId} />
      </ListCard>
    </>
  );
}
