import { useEffect, useRef, useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { getErrorMessage } from '@/api/errors';
import { applyFieldErrors } from '@/api/formErrors';

import { triggerHaptic } from '../haptics';

/** Saves the parsed values. It rejects on failure, and returns false when it saved nothing. */
export type SubmitHandler<Output> = (values: Output) => unknown;

interface FormSubmission {
  submit: () => void;
  isSubmitting: boolean;
  /** The last failure, unless it is shown at a field. */
  errorMessage: string | undefined;
  hasUnsavedChanges: boolean;
}

/** Validates and submits `form` once at a time, and routes a failure to its fields or a message. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: SubmitHandler<Output>,
): FormSubmission {
  const { isDirty } = useFormState({ control: form.control });
  const [status, setStatus] = useState<'editing' | 'submitting' | 'saved'>('editing');
  const [errorMessage, setErrorMessage] = useState<string>();
  // State lags by a render, so two quick taps would both pass a check of `status`.
  const isInFlightRef = useRef(false);

  const { subscribe } = form;
  useEffect(() => {
    if (status !== 'saved') return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ name }) => name !== undefined && setStatus('editing'),
    });
  }, [status, subscribe]);

  const runSubmission = async (): Promise<void> => {
    if (isInFlightRef.current) return;
    isInFlightRef.current = true;
    setStatus('submitting');
    setErrorMessage(undefined);
    let isSaved = false;
    try {
      await form.handleSubmit(
        async (values) => {
          isSaved = (await onSubmit(values)) !== false;
        },
        () => triggerHaptic('error'),
      )();
    } catch (error) {
      triggerHaptic('error');
      if (!applyFieldErrors(error, form)) setErrorMessage(getErrorMessage(error));
    }
    isInFlightRef.current = false;
    setStatus(isSaved ? 'saved' : 'editing');
  };

  return {
    submit: () => void runSubmission(),
    isSubmitting: status === 'submitting',
    errorMessage,
    hasUnsavedChanges: isDirty && status === 'editing',
  };
}
