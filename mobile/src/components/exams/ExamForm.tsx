import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { ExamInput } from '@/api/schema';
import { DateField, FieldRow, FormScreen, TextField } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { createRequiredTextSchema } from '@/utils/formSchemas';

interface ExamFormProps {
  title: string;
  submitLabel: string;
  /** The exam to edit. A new exam starts today, out of 100. */
  exam?: ExamInput;
  onSubmit: (input: ExamInput) => Promise<void>;
}

const formSchema = z.object({
  title: createRequiredTextSchema('Enter a title'),
  date: createRequiredTextSchema('Choose a date'),
  maxScore: z.string().trim().regex(/^\d+$/, 'Enter a whole number').transform(Number),
});

export function ExamForm({ exam, ...screenProps }: ExamFormProps): ReactElement {
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      title: exam?.title ?? '',
      date: exam?.date ?? today,
      maxScore: String(exam?.maxScore ?? 100),
    },
  });

  return (
    <FormScreen form={form} {...screenProps}>
      <TextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Mock exam 1"
        autoFocus={!exam}
      />
      <FieldRow>
        <DateField control={form.control} name="date" label="Date" today={today} />
        <TextField
          control={form.control}
          name="maxScore"
          label="Maximum score"
          inputMode="numeric"
          maxLength={9}
          selectTextOnFocus
        />
      </FieldRow>
    </FormScreen>
  );
}
