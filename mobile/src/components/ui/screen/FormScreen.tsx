import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { useFormSubmit, type SubmitHandler } from '../form/useFormSubmit';
import { Screen, type ScreenProps } from './Screen';

interface FormScreenProps<Values extends FieldValues, Output> extends ScreenProps {
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit: SubmitHandler<Output>;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** Extra footer content, above the submit button. */
  footer?: ReactNode;
}

/** An editor with a submit button, which asks before unsaved edits are discarded. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  isSubmitDisabled,
  footer,
  variant = 'modal',
  offlineMessage = 'You are offline. Connect to save.',
  ...screenProps
}: FormScreenProps<Values, Output>): ReactElement {
  const { submit, isSubmitting, errorMessage, hasUnsavedChanges } = useFormSubmit(form, onSubmit);
  useDiscardGuard(hasUnsavedChanges);
  return (
    <Screen
      {...screenProps}
      variant={variant}
      offlineMessage={offlineMessage}
      footer={
        <>
          {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
          {footer}
          <Button
            label={submitLabel}
            onPress={submit}
            isLoading={isSubmitting}
            disabled={isSubmitDisabled}
          />
        </>
      }
    />
  );
}
