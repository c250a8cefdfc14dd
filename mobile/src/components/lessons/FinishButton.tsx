import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { LessonDetail } from '@/api/schema';
import { ActionSheet, Button, navigateBack, useDisclosure, useToast } from '@/components/ui';
import { useLessonChanges } from '@/hooks/useLessonChanges';
import { countStudents } from '@/utils/lessons';
import { formatCount } from '@/utils/text';

export function FinishButton({ lesson }: { lesson: LessonDetail }): ReactElement {
  const changes = useLessonChanges(lesson.summary);
  const toast = useToast();
  const sheet = useDisclosure();
  const unmarkedCount = countStudents(lesson.roster, undefined);

  function finishLesson(): void {
    changes.finishLesson();
    toast.showSuccess('Lesson finished');
    navigateBack();
  }

  function handlePress(): void {
    Keyboard.dismiss();
    if (unmarkedCount > 0) sheet.open();
    else finishLesson();
  }

  return (
    <>
      <Button label="Finish" onPress={handlePress} />
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={`${formatCount(unmarkedCount, 'student')} not marked`}
        actions={[
          {
            label: 'Mark present and finish',
            icon: 'checkmark-done',
            onPress: () => {
              changes.markRestPresent(lesson.roster);
              finishLesson();
            },
          },
          {
            label: 'Leave unmarked and finish',
            description: "This lesson won't count in their attendance",
            icon: 'remove',
            onPress: finishLesson,
          },
        ]}
      />
    </>
  );
}
