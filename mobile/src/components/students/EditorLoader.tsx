import type { ReactElement } from 'react';

import { type QueryState, QueryView, Screen, Skeleton, SkeletonCard } from '@/components/ui';

interface EditorLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  children: (data: Data) => ReactElement;
}

/** Shows an editor's frame until its record has loaded. A later failure keeps what was typed. */
export function EditorLoader<Data>({
  title,
  query,
  children,
}: EditorLoaderProps<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen variant="modal" title={title}>
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton className="h-14" />
            <Skeleton className="h-14" />
            <SkeletonCard height={180} />
          </>
        }
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
