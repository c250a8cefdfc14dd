import type { ReactElement } from 'react';

import { SkeletonCard, SkeletonList } from '@/components/ui';

export function SalarySkeleton(): ReactElement {
  return (
    <>
      <SkeletonCard height={170} />
      <SkeletonList rowCount={3} />
    </>
  );
}
