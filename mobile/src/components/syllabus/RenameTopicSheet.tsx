import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner, Button, Sheet, TextField, useFormSubmit, useToast } from '@/components/ui';
import { createRequiredTextSchema } from '@/utils/formSchemas';

interface RenameTopicSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The topic's current title. */
  title: string;
  onRename: (title: string) => Promise<unknown>;
}

const formSchema = z.object({ title: createRequiredTextSchema('Enter a title') });

export function RenameTopicSheet({
  isOpen,
  onClose,
  title,
  onRename,
}: RenameTopicSheetProps): ReactElement {
  const toast = useToast();
  const form = useForm({ resolver: zodResolver(formSchema), values: { title } });
  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    await onRename(values.title);
    toast.showSuccess('Topic renamed');
    onClose();
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Rename topic">
      <TextField
        control={form.control}
        name="title"
        label="Title"
        returnKeyType="done"
        onSubmitEditing={submit}
        autoFocus
      />
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      <Button label="Save topic" onPress={submit} isLoading={isSubmitting} />
    </Sheet>
  );
}
