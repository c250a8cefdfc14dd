import { useState, type ReactElement } from 'react';

import type { NamedReference } from '@/api/schema';
import { StudentPicker } from '@/components/students/StudentPicker';
import {
  Avatar,
  Button,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  Sheet,
  useDisclosure,
} from '@/components/ui';

interface ParentCodeSheetProps {
  student: NamedReference;
  isOpen: boolean;
  onClose: () => void;
  isSaving: boolean;
  onGenerate: (studentIds: string[]) => void;
}

/** Chooses the children of a parent code: `student` and any siblings. */
export function ParentCodeSheet({
  student,
  isSaving,
  onGenerate,
  ...sheetProps
}: ParentCodeSheetProps): ReactElement {
  const [siblings, setSiblings] = useState<NamedReference[]>([]);
  const picker = useDisclosure();
  const studentIds = [student, ...siblings].map(({ id }) => id);

  return (
    <>
      <Sheet
        {...sheetProps}
        title="Whose parent?"
        subtitle="One code shows all of these children."
        footer={
          <Button
            label="Generate code"
            isLoading={isSaving}
            onPress={() => onGenerate(studentIds)}
          />
        }
      >
        <ListCard>
          <ListRow leading={<Avatar name={student.name} />} title={student.name} />
          {siblings.map((sibling) => (
            <ListRow
              key={sibling.id}
              leading={<Avatar name={sibling.name} />}
              title={sibling.name}
              trailing={
                <IconButton
                  icon="close"
                  label={`Remove ${sibling.name}`}
                  variant="plain"
                  color="muted"
                  onPress={() => setSiblings(siblings.filter(({ id }) => id !== sibling.id))}
                />
              }
            />
          ))}
          <ListRow
            leading={<IconTile icon="add" />}
            title="Add another child"
            titleColor="accent"
            onPress={picker.open}
          />
        </ListCard>
      </Sheet>
      <StudentPicker
        isOpen={picker.isOpen}
        onClose={picker.close}
        title="Add another child"
        excludedIds={studentIds}
        onSelect={({ id, fullName }) => setSiblings([...siblings, { id, name: fullName }])}
      />
    </>
  );
}
