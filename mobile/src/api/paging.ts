import type { InfiniteData } from '@tanstack/react-query';

/** Options for `api.useInfiniteQuery` over a list of `{ items, nextCursor }` pages. */
export const cursorPaging = {
  // openapi-react-query sends an undefined page parameter as 0, and leaves a null one out.
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor?: string }): string | undefined => lastPage.nextCursor,
};

/** Joins the loaded pages. Returns undefined until the first page has loaded. */
export function flattenPages<Item>(
  data: InfiniteData<{ items: Item[] }> | undefined,
): Item[] | undefined {
  return data?.pages.flatMap((page) => page.items);
}
