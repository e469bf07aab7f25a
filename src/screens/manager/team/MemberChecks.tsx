import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton } from '@/components/shared/Skeleton';
import { Badge, Banner, Button, ListCard, ListRow, SectionHeading } from '@/components/ui';
import { useCheckHistory } from '@/hooks/useCheckHistory';
import { useDateFormatter } from '@/i18n/dateFormatter';
import type { Navigation } from '@/navigation/routes';
import { checkAppearances } from '@/screens/manager/parts/checkAppearances';

export function MemberChecks({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { formatRelativeTime } = useDateFormatter();
  const query = useCheckHistory({ driverId: memberId });
  const rows = query.data?.pages.flatMap(({ items, today }) =>
    items.map(({ id, state, truck, finishedAtLocal }) => (
      <ListRow
        key={id}
        title={truck.fleetNumber}
        subtitle={formatRelativeTime(finishedAtLocal, today)}
        badge={<Badge {...checkAppearances[state]} label={t(`common.checkStates.${state}`)} />}
        onPress={() => navigation.navigate('CheckDetail', { sessionId: id })}
      />
    )),
  );
  return (
    <>
      <SectionHeading title={t('team.checks.title')} />
      {query.isPending && <Skeleton rowCount={2} />}
      {rows && (
        <ListCard>
          {rows.length > 0 ? (
            rows
          ) : (
            <ListRow
              icon={History}
              tone="neutral"
              title={t('team.noChecks')}
              subtitle={t('team.checks.emptyHint')}
            />
          )}
        </ListCard>
      )}
      {query.error && (
        <Banner tone="warning" onPress={() => void query.refetch()}>
          {t('team.checks.loadFailed')}
        </Banner>
      )}
      {query.hasNextPage && (
        <Button
          variant="outline"
          label={t('team.checks.more')}
          isBusy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
