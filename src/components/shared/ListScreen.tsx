import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, type ButtonProps, FLOATING_BUTTON_CLEARANCE } from '@/components/ui';
import { useBottomPadding } from '@/components/ui/useBottomPadding';
import { spacing } from '@/theme';

import { StaleDataBanner } from './ErrorState';
import { ListCell } from './ListCell';
import { QueryContent, type QueryState } from './QueryContent';
import { HeaderFrame, ScreenFrame } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { usePullToRefresh } from './usePullToRefresh';

interface ListScreenProps<Item> extends ScreenHeaderProps {
  query: QueryState<unknown>;
  /** The rows are a gap apart, unless `ItemSeparatorComponent` is null. */
  list: FlashListProps<Item>;
  /** An action on the whole list, shown above its rows. */
  listAction?: Pick<ButtonProps, 'icon' | 'label' | 'onPress'>;
  emptyState: ReactElement;
  floatingButton?: ReactNode;
  footer?: ReactNode;
}

/** A virtualised list of server data, with its loading, empty, error and offline states. */
export function ListScreen<Item>({
  query,
  list,
  listAction,
  emptyState,
  floatingButton,
  footer,
  ...headerProps
}: ListScreenProps<Item>): ReactElement {
  const refreshControl = usePullToRefresh(query.refetch);
  const paddingBottom = useBottomPadding() + (floatingButton ? FLOATING_BUTTON_CLEARANCE : 0);
  const contentStyle = { paddingTop: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom };
  return (
    <ScreenFrame footer={footer} hasFooterDivider>
      <HeaderFrame hasDivider>
        <ScreenHeader {...headerProps} />
      </HeaderFrame>
      {list.data?.length ? (
        <FlashList
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
          maintainVisibleContentPosition={{ disabled: true }}
          CellRendererComponent={ListCell}
          ItemSeparatorComponent={RowGap}
          ListHeaderComponent={
            <>
              {query.error && (
                <View style={styles.banner}>
                  <StaleDataBanner error={query.error} onRetry={() => void query.refetch()} />
                </View>
              )}
              {listAction && (
                <Button variant="ghost" size="sm" style={styles.action} {...listAction} />
              )}
            </>
          }
          {...list}
        />
      ) : (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.placeholder, contentStyle]}
        >
          <QueryContent query={query}>{() => emptyState}</QueryContent>
        </ScrollView>
      )}
      {floatingButton}
    </ScreenFrame>
  );
}

function RowGap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
  action: { alignSelf: 'flex-end', marginBottom: spacing.md },
  placeholder: { flexGrow: 1, gap: spacing.md },
  gap: { height: spacing.md },
});
