import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Caption } from '@/components/ui';
import { getErrorMessage } from '@/i18n/errorMessage';
import { spacing } from '@/theme';

interface PaginationProps {
  onEndReached: () => void;
  onEndReachedThreshold: number;
  ListFooterComponent: ReactElement | null;
}

/** The list props that load the next page on scroll. */
export function getPaginationProps(query: UseInfiniteQueryResult): PaginationProps {
  return {
    onEndReached() {
      if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
    },
    onEndReachedThreshold: 1,
    ListFooterComponent: query.hasNextPage ? <NextPageFooter query={query} /> : null,
  };
}

function NextPageFooter({ query }: { query: UseInfiniteQueryResult }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      {query.isFetchNextPageError && (
        <Caption isCentered>{getErrorMessage(query.error, t)}</Caption>
      )}
      <Button
        variant="ghost"
        size="sm"
        label={t(query.isFetching ? 'common.loading' : 'fleet.loadMore')}
        isBusy={query.isFetching}
        onPress={() => void query.fetchNextPage()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, paddingTop: spacing.md },
});
