import { type ReactElement, type ReactNode, useState } from 'react';

import { Banner, Button, Sheet, Text, TextBox, triggerHaptic } from '@/components/ui';

interface VoidFormProps {
  /** Names what voiding means for this record. */
  message: string;
  confirmLabel: string;
  isSaving: boolean;
  isConfirmDisabled?: boolean;
  errorMessage?: string;
  onConfirm: (reason: string) => void;
  /** The consequences in figures. */
  children?: ReactNode;
}

interface VoidDialogProps extends VoidFormProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

/** Asks for the reason of a void. It is a sheet, so that the keyboard cannot cover its field. */
export function VoidDialog({
  isOpen,
  title,
  onClose,
  ...formProps
}: VoidDialogProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <VoidForm {...formProps} />
    </Sheet>
  );
}

function VoidForm({
  message,
  confirmLabel,
  isSaving,
  isConfirmDisabled,
  errorMessage,
  onConfirm,
  children,
}: VoidFormProps): ReactElement {
  const [reason, setReason] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isReasonMissing = reason.trim() === '';

  const submit = (): void => {
    setWasSubmitted(true);
    if (isReasonMissing) triggerHaptic('error');
    else onConfirm(reason.trim());
  };

  return (
    <>
      <Text color="muted">{message}</Text>
      {children}
      <TextBox
        label="Reason"
        placeholder="What was wrong?"
        value={reason}
        onChangeText={setReason}
        error={wasSubmitted && isReasonMissing ? 'Enter a reason' : undefined}
      />
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      <Button
        label={confirmLabel}
        variant="danger"
        isLoading={isSaving}
        disabled={isConfirmDisabled}
        onPress={submit}
      />
    </>
  );
}
