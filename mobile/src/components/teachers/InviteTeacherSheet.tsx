import type { ReactElement } from 'react';

import type { NamedReference } from '@/api/schema';
import { Banner, Button, Sheet, useFormSubmit } from '@/components/ui';

import { TeacherFields } from './TeacherFields';
import { useInvitationForm } from './useInvitation';

interface InviteTeacherSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onInvited: (teacher: NamedReference) => void;
}

/** Invites a teacher without leaving another editor. Closing it keeps what was typed. */
export function InviteTeacherSheet({
  isOpen,
  onClose,
  onInvited,
}: InviteTeacherSheetProps): ReactElement {
  const { form, inviteTeacher } = useInvitationForm();
  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    const teacher = await inviteTeacher(values);
    onClose();
    onInvited({ id: teacher.id, name: teacher.displayName });
    form.reset();
  });
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Invite teacher"
      footer={<Button label="Invite and add" onPress={submit} isLoading={isSubmitting} />}
    >
      <TeacherFields control={form.control} />
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
    </Sheet>
  );
}
