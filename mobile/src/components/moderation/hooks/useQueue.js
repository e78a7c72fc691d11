import { useModerationListInfiniteQuery, useWaitingCountsQuery } from '../../../store/moderation';

export const useQueue = (listId) => {
  const counts = useWaitingCountsQuery();
  const query = useModerationListInfiniteQuery(listId);
  // A page starts from the top again when the item before it has been deleted.
  const byId = new Map(
    query.currentData?.pages.flatMap(({ items }) => items).map((item) => [item.id, item]),
  );

  return {
    query: { ...query, data: query.currentData },
    items: [...byId.values()],
    counts: counts.data ?? {},
    loadMore: () => query.hasNextPage && query.fetchNextPage(),
    refresh: () => Promise.all([counts.refetch(), query.refetch()]),
  };
};
