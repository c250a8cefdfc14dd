import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';

export function LedgerChangedNotice(): ReactElement {
  return (
    <Banner
      tone="warning"
      title="The balance has just changed"
      message="These are the new figures. Check them before you save."
    />
  );
}
