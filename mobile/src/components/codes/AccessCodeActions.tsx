import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { AccessCodeSummary } from '@/api/schema';
import { ActionSheet, useConfirm, useDisclosure, useToast } from '@/components/ui';
import { useReplaceAccessCode, useRevokeAccessCode } from '@/hooks/useAccessCodes';
import { accessCodeKindLabels } from '@/utils/accessCode';

import { formatStudentNames } from './codeText';
import { IssuedCodeSheet } from './IssuedCodeSheet';

interface AccessCodeActionsProps {
  code: AccessCodeSummary;
  isOpen: boolean;
  onClose: () => void;
}

const signOutWarning = 'It stops working, and every phone that uses it is signed out.';

/** The Replace and Revoke menu of a code, and the sheet that shows its replacement. */
export function AccessCodeActions({ code, ...sheetProps }: AccessCodeActionsProps): ReactElement {
  const confirm = useConfirm();
  const toast = useToast();
  const replacement = useReplaceAccessCode();
  const revocation = useRevokeAccessCode();
  const replacementSheet = useDisclosure();
  const onError = (error: Error): void => toast.showError(getErrorMessage(error));

  async function replaceCode(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Replace this code?',
      message: `${signOutWarning} You get a new code to share.`,
      confirmLabel: 'Replace code',
    });
    if (isConfirmed) replacement.mutate(code.id, { onSuccess: replacementSheet.open, onError });
  }

  async function revokeCode(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Revoke this code?',
      message: signOutWarning,
      confirmLabel: 'Revoke code',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    revocation.mutate(code.id, { onSuccess: () => toast.showSuccess('Code revoked'), onError });
  }

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={`${accessCodeKindLabels[code.kind]} ••${code.suffix}`}
        subtitle={`For ${formatStudentNames(code)}`}
        actions={[
          {
            label: 'Replace',
            description: 'For a lost code. You get a new one.',
            icon: 'refresh',
            onPress: () => void replaceCode(),
          },
          {
            label: 'Revoke',
            description: 'Ends access with this code.',
            icon: 'ban-outline',
            isDestructive: true,
            onPress: () => void revokeCode(),
          },
        ]}
      />
      <IssuedCodeSheet
        issued={replacement.data}
        isOpen={replacementSheet.isOpen}
        onClose={replacementSheet.close}
      />
    </>
  );
}
