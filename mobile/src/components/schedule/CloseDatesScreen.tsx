import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Banner, DateField, FormScreen, navigateBack, TextField, useToast } from '@/components/ui';
import { useApi } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/useClock';
import { useLessonDays } from '@/hooks/useSchedule';
import { createRequiredTextSchema } from '@/utils/formSchemas';
import { formatCount } from '@/utils/text';

const schema = z.object({
  title: createRequiredTextSchema('Name the holiday or reason'),
  firstDate: z.string(),
  lastDate: z.string(),
});

export function CloseDatesScreen(): ReactElement {
  const today = useToday();
  const toast = useToast();
  const creation = useApi().useMutation('post', '/closed-ranges');
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { title: '', firstDate: today, lastDate: today },
  });
  const { control, setValue } = form;
  const [firstDate, lastDate] = useWatch({ control, name: ['firstDate', 'lastDate'] });
  const lessonCount = useLessonDays({ from: firstDate, to: lastDate }).data?.items.reduce(
    (total, day) => total + day.scheduledCount,
    0,
  );

  useEffect(() => {
    if (lastDate < firstDate) setValue('lastDate', firstDate);
  }, [firstDate, lastDate, setValue]);

  async function closeDates(body: z.output<typeof schema>): Promise<void> {
    const { cancelledLessonCount } = await creation.mutateAsync({ body });
    toast.showSuccess(`Closed. ${formatCount(cancelledLessonCount, 'lesson')} cancelled.`);
    navigateBack();
  }

  return (
    <FormScreen
      title="Close dates"
      form={form}
      submitLabel="Close these dates"
      onSubmit={closeDates}
    >
      <TextField control={control} name="title" label="Reason" placeholder="Spring break" />
      <DateField control={control} name="firstDate" label="First day" today={today} />
      <DateField
        control={control}
        name="lastDate"
        label="Last day"
        today={today}
        minDate={firstDate}
      />
      {lessonCount !== undefined && (
        <Banner
          tone={lessonCount > 0 ? 'warning' : 'info'}
          title={
            lessonCount > 0
              ? `Cancels ${formatCount(lessonCount, 'lesson')}`
              : 'No lessons are scheduled yet'
          }
          message="Teachers, students and parents are told. Fees don't change, and you can reopen the dates later."
        />
      )}
    </FormScreen>
  );
}
