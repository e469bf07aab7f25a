import { type QueryKey, useQueryClient } from '@tanstack/react-query';

/** Returns a function that puts a saved record in a cached list, ahead of the list's refetch. */
export function useListCacheUpdate<Item extends { id: string }>(
  queryKey: QueryKey,
): (savedItem: Item) => void {
  const queryClient = useQueryClient();
  return (savedItem) => {
    queryClient.setQueryData<Item[]>(queryKey, (items) =>
      items?.some(({ id }) => id === savedItem.id)
        ? items.map((item) => (item.id === savedItem.id ? savedItem : item))
        : items?.concat(savedItem),
    );
  };
}
