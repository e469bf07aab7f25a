import { type ReactElement, useState } from 'react';

import { NotFoundMessage } from './NotFoundMessage';
import { QueryContent, type QueryState } from './QueryContent';
import { Screen } from './Screen';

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
  const listedRecord = query.data?.find(({ id }) => id === recordId);
  // The record is retained after its deletion, so that an open form keeps its input.
  const [record, setRecord] = useState(listedRecord);
  if (listedRecord && listedRecord !== record) setRecord(listedRecord);

  if (record?.id === recordId) return children(record);
  return (
    <Screen title={title} variant="cards" onRefresh={query.refetch}>
      <QueryContent query={query}>{() => <NotFoundMessage />}</QueryContent>
    </Screen>
  );
}
