import type { Page } from '@center/core/contracts';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

function allItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** One of the API's paged lists, as a single array that grows. */
export function usePagedList<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
  options?: Pick<
    UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, string | undefined>,
    'enabled' | 'gcTime' | 'meta' | 'staleTime'
  >,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: allItems<Item>,
    ...options,
  });
}
