import * as Clipboard from 'expo-clipboard';

import type { IssuedAccessCode } from '@/api/schema';
import { useToast } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useCourse } from '@/hooks/useCourse';

import { createCodeMessage } from './codeText';

interface CodeSharing {
  /** Resolves to whether the clipboard took `text`. A failure is shown. */
  copyText: (text: string) => Promise<boolean>;
  shareText: (text: string) => void;
  shareCode: (issued: IssuedAccessCode) => void;
}

export function useCodeSharing(): CodeSharing {
  const { sharing } = useServices();
  const course = useCourse();
  const toast = useToast();

  async function copyText(text: string): Promise<boolean> {
    const isCopied = await Clipboard.setStringAsync(text).catch(() => false);
    if (!isCopied) toast.showError("Couldn't copy. Try Share instead.");
    return isCopied;
  }

  function shareText(text: string): void {
    sharing.shareText(text).catch(() => toast.showError("Couldn't share. Try Copy instead."));
  }

  return {
    copyText,
    shareText,
    shareCode: (issued) => shareText(createCodeMessage(issued, course.name)),
  };
}
