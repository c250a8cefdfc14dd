import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Teacher, TeacherInvitation } from '@/api/schema';
import { useToast } from '@/components/ui';
import { useApi } from '@/contexts/SessionContext';
import { useServices } from '@/contexts/ServicesContext';
import { useCurrentMonth } from '@/hooks/useClock';
import { useCourse } from '@/hooks/useCourse';
import { getFirstName } from '@/utils/text';

import {
  createTeacherSchema,
  getInvitationValues,
  type TeacherFormResult,
  type TeacherFormValues,
} from './teacherForm';

/** Returns a function that tells the admin whether the mail went out, and offers to share it. */
export function useInvitationToast(): (invitation: TeacherInvitation) => void {
  const toast = useToast();
  const course = useCourse();
  const { sharing } = useServices();

  return ({ teacher, mailStatus }) => {
    if (mailStatus === 'sent') {
      toast.showSuccess(`Invitation sent to ${teacher.email}`);
      return;
    }
    const text = `You are invited to ${course.name} on Classtally. Open the app and continue with Google as ${teacher.email}.`;
    const outcome = mailStatus === 'failed' ? 'The e-mail could not be sent' : 'No e-mail was sent';
    toast.showInfo(`${getFirstName(teacher.displayName)} can sign in now. ${outcome}.`, {
      label: 'Share',
      onPress: () => void sharing.shareText(text),
    });
  };
}

interface InvitationForm {
  form: UseFormReturn<TeacherFormValues, unknown, TeacherFormResult>;
  inviteTeacher: (values: TeacherFormResult) => Promise<Teacher>;
}

export function useInvitationForm(): InvitationForm {
  const { currency } = useCourse();
  const invite = useApi().useMutation('post', '/teachers');
  const showInvitationToast = useInvitationToast();
  const form = useForm({
    resolver: zodResolver(createTeacherSchema(currency)),
    defaultValues: getInvitationValues(useCurrentMonth()),
  });

  async function inviteTeacher(values: TeacherFormResult): Promise<Teacher> {
    const { displayName, email, role, salaryTerms } = values;
    const invitation = await invite.mutateAsync({
      body: { displayName, email, role, salaryTerms },
    });
    showInvitationToast(invitation);
    return invitation.teacher;
  }

  return { form, inviteTeacher };
}
