import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

import { QueryContent, type QueryState } from './QueryContent';
import { Screen } from './Screen';
import { StateMessage } from './StateMessage';

interface RecordLoaderProps<Item> {
  /** The screen's title until the record is available. */
  title: string;
  query: QueryState<Item[]>;
  recordId: string;
  /** Renders the whole screen. */
  children: (record: Item) => ReactElement;
}

/** Shows the loading, error or not-found screen until a list query holds the record. */
export function RecordLoader<Item extends { id: string }>({
  title,
  query,
  recordId,
  children,
}: RecordLoaderProps<Item>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listedRecord = query.data?.find(({ id }) => id === recordId);
  // The record is retained after its deletion, so that an open form keeps its input.
  const [record, setRecord] = useState(listedRecord);
  if (listedRecord && listedRecord !== record) setRecord(listedRecord);

  if (record?.id === recordId) return children(record);
  return (
    <Screen title={title} variant="cards" onRefresh={query.refetch}>
      <QueryContent query={query}>
        {() => (
          <StateMessage
            icon={SearchX}
            tone="neutral"
            title={t('catalogue.notFound')}
            message={t('errors.not_found')}
          >
            <Button
              label={t('common.close')}
              variant="outline"
              onPress={() => navigation.goBack()}
            />
          </StateMessage>
        )}
      </QueryContent>
    </Screen>
  );
}
