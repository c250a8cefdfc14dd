import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import {
  FieldError,
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
  Sheet,
  useDisclosure,
} from '@/components/ui';
import { expandSlotPattern, groupSlotsByTime, type SlotPattern } from '@/utils/slots';

import { SlotPatternRow } from '../SlotPatternRow';
import type { GroupForm } from './groupForm';
import { SlotPatternForm } from './SlotPatternForm';

export function WeeklyScheduleSection({ form }: { form: GroupForm }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'slots' });
  const sheet = useDisclosure();
  /** Undefined while a time is added. */
  const [editedPattern, setEditedPattern] = useState<SlotPattern>();
  const patterns = groupSlotsByTime(field.value);

  function openSheet(pattern?: SlotPattern): void {
    setEditedPattern(pattern);
    sheet.open();
  }

  function replaceEditedPattern(replacement?: SlotPattern): void {
    const otherSlots = field.value.filter(
      ({ startTime, durationMinutes }) =>
        startTime !== editedPattern?.startTime || durationMinutes !== editedPattern.durationMinutes,
    );
    field.onChange([...otherSlots, ...(replacement ? expandSlotPattern(replacement) : [])]);
    sheet.close();
  }

  return (
    <>
      <SectionHeader
        title="Weekly schedule"
        action={{ label: 'Add time', onPress: () => openSheet() }}
      />
      <ListCard className={fieldState.error && 'border border-danger'}>
        {patterns.length === 0 && (
          <ListRow
            leading={<IconTile icon="time-outline" tone="neutral" />}
            title="No times yet"
            subtitle="Lessons follow from them"
            hasChevron
            onPress={() => openSheet()}
          />
        )}
        {patterns.map((pattern, index) => (
          <SlotPatternRow key={index} pattern={pattern} onPress={() => openSheet(pattern)} />
        ))}
      </ListCard>
      <FieldError message={fieldState.error?.message} />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={editedPattern ? 'Edit time' : 'Add time'}
        subtitle="Choose one or more days"
      >
        <SlotPatternForm
          pattern={editedPattern}
          onSave={replaceEditedPattern}
          onRemove={() => replaceEditedPattern()}
        />
      </Sheet>
    </>
  );
}
