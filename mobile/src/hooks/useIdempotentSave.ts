import { useMutation, useQuery } from '@tanstack/react-query';

import { ApiError, isUnreachable } from '@/api/errors';
import {
  confirmAttempt,
  findUnconfirmedRecord,
  type SaveOperations,
  type SaveOutcome,
  saveOnce,
} from '@/services/idempotentSave';

import { useCourseStorageKey } from './useCourse';

export const CONNECTION_REQUIRED_MESSAGE = 'Connect to record payments';

/** Each kind has its own unconfirmed client id. */
type RecordKind = 'payment' | 'refund' | 'payout';

interface IdempotentSaveOptions<Body, Saved> extends SaveOperations<Body, Saved> {
  kind: RecordKind;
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
  const storageKey = useAttemptStorageKey(kind);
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

export interface UnconfirmedRecord<Saved> {
  record: Saved | undefined;
  /** Call once the user has seen `record`. */
  confirm: () => Promise<void>;
}

/** Looks up the record of a save whose response was lost, without waiting for the next save. */
export function useUnconfirmedRecord<Saved>(
  kind: RecordKind,
  findSaved: (clientId: string) => Promise<Saved | undefined>,
  isSaving: boolean,
): UnconfirmedRecord<Saved> {
  const storageKey = useAttemptStorageKey(kind);
  const { data, refetch } = useQuery({
    queryKey: ['unconfirmedRecord', storageKey],
    queryFn: async () => (await findUnconfirmedRecord(storageKey, findSaved)) ?? null,
    enabled: !isSaving,
    gcTime: 0,
  });
  const confirm = async (): Promise<void> => {
    await confirmAttempt(storageKey);
    await refetch();
  };
  return { record: data ?? undefined, confirm };
}

function useAttemptStorageKey(kind: RecordKind): string {
  return useCourseStorageKey(`unconfirmed-${kind}`);
}
