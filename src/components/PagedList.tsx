import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { FAB_CLEARANCE, SPACING } from '../theme/metrics';
import { ErrorState } from './states/ErrorState';
import { Skeleton } from './states/Skeleton';

export interface ListQuery<Item> {
  /** Undefined until the first page has loaded. */
  data: Item[] | undefined;
  isError: boolean;
  refetch: () => unknown;
  /** Undefined once the last page has loaded. */
  loadMore?: () => void;
}

export interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType'
> {
  query: ListQuery<Item>;
  header?: ReactElement;
  emptyState: ReactElement;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: FAB_CLEARANCE },
});

/** Spaces the search field and filters above the first row. */
export const ListHeader = styled.View`
  gap: ${SPACING.sm}px;
  padding-bottom: ${SPACING.sm}px;
`;

/** A virtualized list with its loading, error and empty states. It appends pages as it scrolls. */
export function PagedList<Item>({
  query,
  header,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  function renderStatus(): ReactElement | null {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (!query.data) return <Skeleton />;
    return query.data.length === 0 ? emptyState : null;
  }

  return (
    <FlashList
      {...listProps}
      data={query.data}
      ListHeaderComponent={header}
      ListFooterComponent={renderStatus()}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      // By default FlashList scrolls a row that is inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}
