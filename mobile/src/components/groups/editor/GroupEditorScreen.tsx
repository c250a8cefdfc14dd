import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { GroupDetail } from '@/api/schema';
import { EditorLoader } from '@/components/students/EditorLoader';
import {
  AmountField,
  FieldRow,
  FormScreen,
  omitCachedData,
  Sheet,
  TextField,
  useToast,
} from '@/components/ui';
import { useMembership } from '@/hooks/useCourse';
import { useGroup } from '@/hooks/useGroups';
import { useMoney } from '@/hooks/useMoney';

import {
  createGroupSchema,
  getGroupValues,
  getNewGroupValues,
  type GroupFormResult,
} from './groupForm';
import { GroupReviewForm } from './GroupReviewForm';
import { MembersSection } from './MembersSection';
import { TeacherSharesSection } from './TeacherSharesSection';
import { useGroupSave } from './useGroupSave';
import { WeeklyScheduleSection } from './WeeklyScheduleSection';

export function NewGroupScreen(): ReactElement {
  return <GroupEditor latestGroup={undefined} opensStudents={false} />;
}

interface EditGroupScreenProps {
  groupId: string;
  opensStudents: boolean;
}

export function EditGroupScreen({ groupId, opensStudents }: EditGroupScreenProps): ReactElement {
  return (
    <EditorLoader title="Edit group" query={omitCachedData(useGroup(groupId))}>
      {(group) => <GroupEditor latestGroup={group} opensStudents={opensStudents} />}
    </EditorLoader>
  );
}

interface GroupEditorProps {
  latestGroup: GroupDetail | undefined;
  opensStudents: boolean;
}

function GroupEditor({ latestGroup, opensStudents }: GroupEditorProps): ReactElement {
  // A refetch must not replace the version that the edits are based on.
  const [group] = useState(latestGroup);
  const { currency } = useMoney();
  const membership = useMembership();
  const toast = useToast();
  const { saveGroup, review, isReviewOpen, closeReview } = useGroupSave(group);
  const form = useForm({
    resolver: zodResolver(createGroupSchema(currency)),
    defaultValues: group ? getGroupValues(group, currency) : getNewGroupValues(membership),
  });
  const { control } = form;

  async function submitGroup(values: GroupFormResult): Promise<boolean> {
    const savedGroup = await saveGroup(values);
    if (!savedGroup) return false;
    toast.showSuccess(group ? 'Group saved' : 'Group created');
    if (group) router.back();
    else router.replace(`/admin/groups/${savedGroup.id}`);
    return true;
  }

  return (
    <FormScreen
      title={group ? 'Edit group' : 'New group'}
      form={form}
      submitLabel="Save group"
      onSubmit={submitGroup}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as Algebra 9"
        autoCapitalize="words"
      />
      <FieldRow>
        <TextField control={control} name="subject" label="Subject" placeholder="Optional" />
        <AmountField
          control={control}
          name="monthlyFeeMinor"
          label="Monthly fee"
          currency={currency}
        />
      </FieldRow>
      <TeacherSharesSection form={form} />
      <WeeklyScheduleSection form={form} />
      <MembersSection
        form={form}
        group={group}
        syllabus={latestGroup?.syllabus}
        isInitiallyOpen={opensStudents}
      />
      <Sheet isOpen={isReviewOpen} onClose={() => closeReview()} title="Before you save">
        {review && <GroupReviewForm review={review} onConfirm={closeReview} />}
      </Sheet>
    </FormScreen>
  );
}
