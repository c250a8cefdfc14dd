import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { ExamSummary } from '@/api/schema';
import {
  ActionSheet,
  IconButton,
  navigateBack,
  useConfirm,
  useDisclosure,
  useToast,
} from '@/components/ui';
import { useDeleteExam } from '@/hooks/useExams';
import { formatCount } from '@/utils/text';

interface ExamMenuProps {
  exam: ExamSummary;
  /** Drops unsaved scores once deletion is confirmed, so that leaving asks no second question. */
  onDiscardEdits: () => void;
}

export function ExamMenu({ exam, onDiscardEdits }: ExamMenuProps): ReactElement {
  const sheet = useDisclosure();
  const confirm = useConfirm();
  const toast = useToast();
  const deleteExam = useDeleteExam(exam.id);

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: `Delete “${exam.title}”?`,
      message:
        exam.scoredCount > 0
          ? `This also deletes its ${formatCount(exam.scoredCount, 'score')}, and can't be undone.`
          : "This can't be undone.",
      confirmLabel: 'Delete exam',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDiscardEdits();
    try {
      await deleteExam();
      toast.showSuccess('Exam deleted');
      navigateBack();
    } catch (error) {
      toast.showError(getErrorMessage(error));
    }
  };

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Exam options" onPress={sheet.open} />
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={exam.title}
        actions={[
          {
            label: 'Edit exam',
            description: 'Title, date and maximum score',
            icon: 'create-outline',
            onPress: () => router.push(`/staff/exams/${exam.id}/edit`),
          },
          {
            label: 'Delete exam',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => void confirmDeletion(),
          },
        ]}
      />
    </>
  );
}
