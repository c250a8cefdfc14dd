import { useMutation } from '@tanstack/react-query';

import { ApiError, isUnreachable } from '@/api/errors';
import { type SaveOperations, type SaveOutcome, saveOnce } from '@/services/idempotentSave';

import { useCourseStorageKey } from './useCourse';

export const CONNECTION_REQUIRED_MESSAGE = 'Connect to record payments';

interface IdempotentSaveOptions<Body, Saved> extends SaveOperations<Body, Saved> {
  /** Each kind has its own unconfirmed client id. */
  kind: 'payment' | 'refund' | 'payout';
}

export interface IdempotentSave<Body, Saved> {
  save: (body: Body) => Promise<SaveOutcome<Saved>>;
  isSaving: boolean;
}

/** Saves a money record so that neither a retry nor a reopened form records it twice. */
export function useIdempotentSave<Body, Saved>({
  kind,
  ...operations
}: IdempotentSaveOptions<Body, Saved>): IdempotentSave<Body, Saved> {
  const storageKey = useCourseStorageKey(`unconfirmed-${kind}`);
  const mutation = useMutation({
    mutationFn: async (body: Body) => {
      try {
        return await saveOnce(storageKey, body, operations);
      } catch (error) {
        if (error instanceof ApiError && isUnreachable(error)) {
          throw new ApiError({ ...error, title: CONNECTION_REQUIRED_MESSAGE });
        }
        throw error;
      }
    },
  });
  return { save: mutation.mutateAsync, isSaving: mutation.isPending };
}
