import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ApiError } from '@/api/errors';
import {
  Banner,
  Button,
  Sheet,
  TextField,
  useDiscardGuard,
  useFormSubmit,
  useToast,
} from '@/components/ui';
import { parseTopicTitles } from '@/utils/syllabus';
import { formatCount } from '@/utils/text';

interface AddTopicsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onAdd: (titles: string[]) => Promise<unknown>;
}

const formSchema = z.object({
  titles: z
    .string()
    .transform(parseTopicTitles)
    .refine((titles) => titles.length > 0, 'Enter at least one topic'),
});

/** Keeps what was typed while it is closed, until the topics are added. */
export function AddTopicsSheet({ isOpen, onClose, onAdd }: AddTopicsSheetProps): ReactElement {
  const toast = useToast();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { titles: '' } });
  const topicCount = parseTopicTitles(useWatch({ control: form.control, name: 'titles' })).length;
  const submission = useFormSubmit(form, async ({ titles }) => {
    try {
      await onAdd(titles);
    } catch (error) {
      throw mergeTitleErrors(error);
    }
    toast.showSuccess(`${formatCount(titles.length, 'topic')} added`);
    form.reset();
    onClose();
  });
  useDiscardGuard(submission.hasUnsavedChanges);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Add topics">
      <TextField
        control={form.control}
        name="titles"
        label="Topics"
        hint="One topic a line, typed or pasted"
        multiline
        autoFocus
      />
      {submission.errorMessage !== undefined && (
        <Banner tone="danger" message={submission.errorMessage} />
      )}
      <Button
        label={topicCount > 1 ? `Add ${topicCount} topics` : 'Add topic'}
        onPress={submission.submit}
        isLoading={submission.isSubmitting}
      />
    </Sheet>
  );
}

/** Moves the server's error about one title, such as `titles.2`, to the field that holds them all. */
function mergeTitleErrors(error: unknown): unknown {
  if (!(error instanceof ApiError)) return error;
  const errors = error.errors.map(({ field, message }) => {
    const [name = field, index] = field.split('.');
    return { field: name, message: index ? `Topic ${Number(index) + 1}: ${message}` : message };
  });
  return new ApiError({ ...error, errors: errors.slice(0, 1) });
}
