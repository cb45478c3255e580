import { NavigationContext } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import type { ListQuery } from '../components/PagedList';
import { useRuntime } from '../providers/RuntimeProvider';
import type { Db } from '../storage/database';
import type { Page } from '../storage/paging';

export type Query<Data> = UseQueryResult<Data>;

/** Like `useIsFocused`, but true inside a sheet, which renders outside the navigator. */
function useIsOnScreen(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', listener);
      const removeBlurListener = navigation?.addListener('blur', listener);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Reads data for display. A screen that is not visible refetches when it is shown again. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (db: Db) => Promise<Data>,
  options: { keepsPreviousData?: boolean } = {},
): Query<Data> {
  const { database } = useRuntime().context;
  return useQuery({
    queryKey,
    queryFn: () => database.runQuery(read),
    subscribed: useIsOnScreen(),
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Reads the initial values of a form. They are never cached, so a form cannot start stale. */
export function useFormQuery<Data>(
  queryKey: QueryKey,
  read: (db: Db) => Promise<Data>,
): Query<Data> {
  const { database } = useRuntime().context;
  return useQuery({
    queryKey: ['form', ...queryKey],
    queryFn: () => database.runQuery(read),
    gcTime: 0,
    staleTime: 'static',
  });
}

/** Binds a read that an event handler runs on demand, outside the cache. */
export function useDatabaseReader<Args extends unknown[], Data>(
  read: (db: Db, ...args: Args) => Promise<Data>,
): (...args: Args) => Promise<Data> {
  const { database } = useRuntime().context;
  return (...args) => database.runQuery((db) => read(db, ...args));
}

/** Reads a list page by page. The rows stay on screen while a new `queryKey` loads. */
export function usePagedQuery<Item, Cursor>(
  queryKey: QueryKey,
  readPage: (db: Db, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
): ListQuery<Item> {
  const { database } = useRuntime().context;
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => database.runQuery((db) => readPage(db, pageParam as Cursor | null)),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    subscribed: useIsOnScreen(),
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  const loadMore = hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined;
  return { data: items, isError, refetch, loadMore };
}
