import type { UseQueryResult } from '@tanstack/react-query';
import Forklift from 'lucide-react-native/icons/forklift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundMessage } from '@/components/shared/NotFoundMessage';
import { QueryContent } from '@/components/shared/QueryContent';
import { Screen } from '@/components/shared/Screen';

/** Shown for a truck that is not in the truck list: it is loading, failed to load, or is deleted. */
export function TruckUnavailableScreen({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  const { error, refetch } = query;
  // A cached list may be older than the truck, so only a current one shows that it is deleted.
  const data = query.isFetching || error ? undefined : query.data;
  return (
    <Screen title={t('fleet.truck.title')} variant="cards" onRefresh={refetch}>
      <QueryContent query={{ data, error, refetch }}>
        {() => (
          <NotFoundMessage
            icon={Forklift}
            title={t('fleet.truckDeleted')}
            message={t('fleet.truck.deletedMessage')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
