import { useRef, useState } from 'react';

import type { GroupDetail, GroupInput } from '@/api/schema';
import { useDisclosure } from '@/components/ui';
import { useApi } from '@/contexts/SessionContext';
import { useClientId } from '@/hooks/useClientId';
import { useToday } from '@/hooks/useClock';

import { getMemberChanges, type GroupFormResult } from './groupForm';
import { type GroupReview, needsReview } from './reviewForm';

interface GroupSave {
  /** Resolves with undefined when the admin dismisses the review. */
  saveGroup: (values: GroupFormResult) => Promise<GroupDetail | undefined>;
  review: GroupReview | undefined;
  isReviewOpen: boolean;
  /** Saves `input`. Without it, nothing is saved. */
  closeReview: (input?: GroupInput) => void;
}

/** Previews a save, waits for a review where it has consequences, and then saves. */
export function useGroupSave(group: GroupDetail | undefined): GroupSave {
  const api = useApi();
  const today = useToday();
  const clientId = useClientId();
  const previewGroup = api.useMutation('post', '/group-previews', { meta: { readOnly: true } });
  const createGroup = api.useMutation('post', '/groups');
  const updateGroup = api.useMutation('put', '/groups/{id}');
  const [review, setReview] = useState<GroupReview>();
  const sheet = useDisclosure();
  const resolveReviewRef = useRef<(input?: GroupInput) => void>(undefined);

  async function prepareReview({ students, ...fields }: GroupFormResult): Promise<GroupReview> {
    const memberChanges = getMemberChanges(group, students);
    const joiningIds = memberChanges.joining.map(({ id }) => id);
    const leavingIds = memberChanges.leaving.map(({ id }) => id);
    const input: GroupInput = {
      ...fields,
      teachers: fields.teachers.map(({ membershipId, shareBasisPoints }) => ({
        membershipId,
        shareBasisPoints,
      })),
      joining: joiningIds.length > 0 ? { studentIds: joiningIds, startDate: today } : undefined,
      leaving: leavingIds.length > 0 ? { studentIds: leavingIds, endDate: today } : undefined,
      version: group?.version,
    };
    const groupId = group?.id;
    const preview = await previewGroup.mutateAsync({ params: { query: { groupId } }, body: input });
    return { groupId, input, preview, memberChanges };
  }

  function waitForReview(nextReview: GroupReview): Promise<GroupInput | undefined> {
    setReview(nextReview);
    sheet.open();
    return new Promise((resolve) => {
      resolveReviewRef.current = resolve;
    });
  }

  async function saveGroup(values: GroupFormResult): Promise<GroupDetail | undefined> {
    const nextReview = await prepareReview(values);
    const body = needsReview(nextReview) ? await waitForReview(nextReview) : nextReview.input;
    if (!body) return undefined;
    return group
      ? updateGroup.mutateAsync({ params: { path: { id: group.id } }, body })
      : createGroup.mutateAsync({ body: { ...body, clientId } });
  }

  function closeReview(input?: GroupInput): void {
    sheet.close();
    resolveReviewRef.current?.(input);
  }

  return { saveGroup, review, isReviewOpen: sheet.isOpen, closeReview };
}
