import History from 'lucide-react-native/icons/history';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListScreen } from '@/components/shared/ListScreen';
import { StateMessage } from '@/components/shared/StateMessage';
import { Banner, Button, IconButton } from '@/components/ui';
import { type HistoryFilter, markDayBoundaries } from '@/domain/checkHistory';
import { useHistoryCsvExport } from '@/hooks/useCheckExports';
import { useCheckHistory } from '@/hooks/useCheckHistory';
import { useDashboard } from '@/hooks/useDashboard';
import type { ScreenProps } from '@/navigation/routes';
import { getPaginationProps } from '@/screens/manager/parts/pagination';
import { colors } from '@/theme';

import { CheckRow } from './CheckRow';
import { ExportErrorBanner } from './ExportErrorBanner';
import { HistoryFilters } from './HistoryFilters';

export function CheckHistoryScreen({
  navigation,
  route,
}: ScreenProps<'CheckHistory'>): ReactElement {
  const { t } = useTranslation();
  const { truck, range } = route.params ?? {};
  const [filter, setFilter] = useState<HistoryFilter>({ truckId: truck?.id, ...range });
  const query = useCheckHistory(filter);
  const pages = query.data?.pages;
  const rows = useMemo(
    () => markDayBoundaries(pages?.flatMap(({ items }) => items) ?? []),
    [pages],
  );
  // The dashboard's date keeps the period filter usable while another filter's page loads.
  const dashboard = useDashboard().data;
  const today = pages?.[0]?.today ?? dashboard?.today;
  const csvExport = useHistoryCsvExport(today);

  const exportButton = csvExport.isPending ? (
    <ActivityIndicator aria-hidden color={colors.primary700} />
  ) : (
    <IconButton
      icon={Share}
      label={t('fleet.export.csv')}
      isDisabled={rows.length === 0}
      onPress={() => csvExport.mutate(filter)}
    />
  );
  const exportStatus = csvExport.error ? (
    <ExportErrorBanner
      error={csvExport.error}
      fallbackMessage={t('fleet.export.csvFailed')}
      onRetry={() => csvExport.mutate(filter)}
    />
  ) : (
    csvExport.isPending && <Banner icon={Hourglass}>{t('fleet.export.csvPending')}</Banner>
  );

  const emptyState = Object.values(filter).some(Boolean) ? (
    <StateMessage
      icon={SearchX}
      tone="neutral"
      title={t('fleet.history.noMatchTitle')}
      message={t('fleet.history.noMatchMessage')}
    >
      <Button variant="outline" label={t('fleet.clearFilters')} onPress={() => setFilter({})} />
    </StateMessage>
  ) : (
    <StateMessage
      icon={History}
      title={t('fleet.history.emptyTitle')}
      message={t('fleet.history.emptyMessage')}
    >
      <Button
        variant="outline"
        label={t('fleet.history.showChecklists')}
        onPress={() => navigation.navigate('Checklists')}
      />
    </StateMessage>
  );

  return (
    <ListScreen
      title={t('fleet.history.title')}
      headerAction={exportButton}
      footer={exportStatus}
      toolbar={
        <HistoryFilters
          filter={filter}
          today={today}
          initialTruck={truck}
          onChange={(changes) => setFilter({ ...filter, ...changes })}
        />
      }
      query={query}
      emptyState={emptyState}
      list={{
        data: rows,
        keyExtractor: ({ check }) => check.id,
        getItemType: ({ isFirstOfDay }) => (isFirstOfDay ? 'withHeading' : 'plain'),
        ItemSeparatorComponent: null,
        renderItem: ({ item, index }) => (
          <CheckRow
            {...item}
            isFirst={index === 0}
            today={today}
            onPress={() => navigation.navigate('CheckDetail', { sessionId: item.check.id })}
          />
        ),
        ...getPaginationProps(query),
      }}
    />
  );
}
