import { type ReactElement, useRef, useState } from 'react';

import { Button, Sheet, Text, TextBox } from '@/components/ui';

/** The contract's limit. The queue must not hold an item that the server would refuse. */
const MAX_NOTES_LENGTH = 2000;

interface NotesSheetProps {
  isOpen: boolean;
  onClose: () => void;
  notes: string;
  /** Absent when the notes are read-only. */
  onSave?: (notes: string) => void;
}

/** Saves however the sheet is closed, so that typed text is never lost. */
export function NotesSheet({ isOpen, onClose, notes, onSave }: NotesSheetProps): ReactElement {
  const draft = useRef<string>(undefined);

  function saveAndClose(): void {
    const newNotes = draft.current?.trim();
    draft.current = undefined;
    if (newNotes !== undefined && newNotes !== notes) onSave?.(newNotes);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={saveAndClose}
      title="Notes"
      subtitle="Only teachers and admins see these."
      footer={onSave && <Button label="Done" onPress={saveAndClose} />}
    >
      {onSave ? (
        <NotesInput initialNotes={notes} onChange={(text) => (draft.current = text)} />
      ) : (
        <Text selectable>{notes}</Text>
      )}
    </Sheet>
  );
}

interface NotesInputProps {
  initialNotes: string;
  onChange: (text: string) => void;
}

/** Holds its text inside the sheet's portal; text passed through the portal lags a keystroke. */
function NotesInput({ initialNotes, onChange }: NotesInputProps): ReactElement {
  const [text, setText] = useState(initialNotes);
  return (
    <TextBox
      label="Lesson notes"
      placeholder="Homework, what to revisit, who needs help"
      value={text}
      multiline
      maxLength={MAX_NOTES_LENGTH}
      onChangeText={(newText) => {
        setText(newText);
        onChange(newText);
      }}
    />
  );
}
