import type { ReactElement } from 'react';

import type { IssuedAccessCode } from '@/api/schema';
import {
  Banner,
  IconButton,
  ListRow,
  ListScreen,
  Text,
  useDiscardGuard,
  useToast,
} from '@/components/ui';
import { formatAccessCode } from '@/utils/accessCode';

import { createCodeList, formatStudentNames } from './codeText';
import { CopyShareButtons } from './CopyShareButtons';
import { useCodeSharing } from './useCodeSharing';

interface IssuedCodesScreenProps {
  title: string;
  groupName: string;
  issuedCodes: readonly IssuedAccessCode[];
}

const leaveQuestion = {
  title: 'Done with these codes?',
  message: 'They keep working, but they cannot be shown again.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

export function IssuedCodesScreen({
  title,
  groupName,
  issuedCodes,
}: IssuedCodesScreenProps): ReactElement {
  const { copyText, shareText, shareCode } = useCodeSharing();
  const toast = useToast();
  useDiscardGuard(true, leaveQuestion);
  const listText = `${groupName}: ${title.toLowerCase()}\n${createCodeList(issuedCodes)}`;

  async function copyCode({ code }: IssuedAccessCode): Promise<void> {
    if (await copyText(code)) toast.showSuccess('Code copied');
  }

  return (
    <ListScreen
      title={title}
      eyebrow={groupName}
      header={
        <Banner
          tone="accent"
          icon="eye-off-outline"
          message="These are shown only once. Send each family just its own code."
        />
      }
      items={issuedCodes}
      keyExtractor={(issued) => issued.id}
      renderItem={(issued) => (
        <ListRow
          title={formatStudentNames(issued)}
          subtitle={
            <Text variant="strong" color="accent">
              {formatAccessCode(issued.code)}
            </Text>
          }
          trailing={
            <>
              <IconButton
                icon="copy-outline"
                label={`Copy the code for ${formatStudentNames(issued)}`}
                onPress={() => void copyCode(issued)}
              />
              <IconButton
                icon="share-outline"
                label={`Share the code for ${formatStudentNames(issued)}`}
                onPress={() => shareCode(issued)}
              />
            </>
          }
        />
      )}
      footer={
        <CopyShareButtons
          labelSuffix="all"
          textToCopy={listText}
          onShare={() => shareText(listText)}
        />
      }
    />
  );
}
