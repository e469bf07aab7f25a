/** The `useInfiniteQuery` options for a list that the server pages by `nextCursor`. */
export const cursorPagination = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};
