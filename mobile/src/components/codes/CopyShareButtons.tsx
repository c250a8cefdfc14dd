import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, triggerHaptic } from '@/components/ui';

import { useCodeSharing } from './useCodeSharing';

interface CopyShareButtonsProps {
  textToCopy: string;
  onShare: () => void;
  /** Follows "Copy" and "Share" in the labels, as in "Copy all". */
  labelSuffix?: string;
}

/** The button itself confirms a copy, because a toast would cover the code. */
export function CopyShareButtons({
  textToCopy,
  onShare,
  labelSuffix = '',
}: CopyShareButtonsProps): ReactElement {
  const { copyText } = useCodeSharing();
  const [copiedText, setCopiedText] = useState<string>();
  const isCopied = copiedText === textToCopy;

  async function handleCopy(): Promise<void> {
    if (!(await copyText(textToCopy))) return;
    triggerHaptic('success');
    setCopiedText(textToCopy);
  }

  return (
    <View className="flex-row gap-3">
      <Button
        label={isCopied ? 'Copied' : `Copy ${labelSuffix}`.trim()}
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        variant="secondary"
        className="flex-1"
        onPress={() => void handleCopy()}
      />
      <Button
        label={`Share ${labelSuffix}`.trim()}
        icon="share-outline"
        className="flex-1"
        onPress={onShare}
      />
    </View>
  );
}
