import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FormScreen } from '@/components/ui';

import { TeacherFields } from './TeacherFields';
import { useInvitationForm } from './useInvitation';

export function InviteTeacherScreen(): ReactElement {
  const { form, inviteTeacher } = useInvitationForm();
  return (
    <FormScreen
      title="Invite teacher"
      form={form}
      submitLabel="Send invitation"
      onSubmit={async (values) => {
        await inviteTeacher(values);
        router.back();
      }}
    >
      <TeacherFields control={form.control} />
    </FormScreen>
  );
}
