import { useState, type ReactNode } from 'react';

import type { AccessCodeSummary } from '@/api/schema';
import { useDisclosure } from '@/components/ui';

import { AccessCodeActions } from './AccessCodeActions';

interface CodeMenu {
  openMenu: (code: AccessCodeSummary) => void;
  /** Render it outside the list: replacing a code removes its row while the sheet is open. */
  menu: ReactNode;
}

export function useCodeMenu(): CodeMenu {
  const [code, setCode] = useState<AccessCodeSummary>();
  const { isOpen, open, close } = useDisclosure();
  return {
    openMenu: (selectedCode) => {
      setCode(selectedCode);
      open();
    },
    menu: code && <AccessCodeActions code={code} isOpen={isOpen} onClose={close} />,
  };
}
