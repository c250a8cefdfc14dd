import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import {
  Button,
  FieldError,
  FieldRow,
  Text,
  TextField,
  TimeField,
  Touchable,
  useFormSubmit,
} from '@/components/ui';
import { formatShortWeekday, formatTimeRange, formatWeekday } from '@/utils/dates';
import type { SlotPattern } from '@/utils/slots';
import { joinClassNames } from '@/utils/text';

interface SlotPatternFormProps {
  /** Undefined for a new time. */
  pattern: SlotPattern | undefined;
  onSave: (pattern: SlotPattern) => void;
  onRemove: () => void;
}

const allWeekdays = [1, 2, 3, 4, 5, 6, 7];
const defaultPattern: SlotPattern = { weekdays: [], startTime: '09:00', durationMinutes: 60 };
const durationMessage = 'Enter 5 to 720 minutes';

// The group is saved later, when this form is closed, so the contract's range is checked here too.
const durationSchema = z
  .string()
  .regex(/^\d+$/, durationMessage)
  .transform(Number)
  .pipe(z.number().min(5, durationMessage).max(720, durationMessage));

const patternSchema = z.object({
  weekdays: z.array(z.number()).min(1, 'Choose at least one day'),
  startTime: z.string(),
  durationMinutes: durationSchema,
});

export function SlotPatternForm({ pattern, onSave, onRemove }: SlotPatternFormProps): ReactElement {
  const initialPattern = pattern ?? defaultPattern;
  const form = useForm({
    resolver: zodResolver(patternSchema),
    defaultValues: { ...initialPattern, durationMinutes: String(initialPattern.durationMinutes) },
  });
  const { control } = form;
  const { submit } = useFormSubmit(form, onSave);
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const [startTime, durationText] = useWatch({ control, name: ['startTime', 'durationMinutes'] });
  const duration = durationSchema.safeParse(durationText);

  function toggleWeekday(toggled: number): void {
    field.onChange(
      allWeekdays.filter((weekday) => field.value.includes(weekday) !== (weekday === toggled)),
    );
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-1.5">
        {allWeekdays.map((weekday) => (
          <WeekdayToggle
            key={weekday}
            weekday={weekday}
            isSelected={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
      <FieldRow>
        <TimeField control={control} name="startTime" label="Starts" />
        <TextField
          control={control}
          name="durationMinutes"
          label="Minutes"
          inputMode="numeric"
          maxLength={3}
          selectTextOnFocus
        />
      </FieldRow>
      {duration.success && (
        <Text variant="caption" align="center">
          Every week, {formatTimeRange(startTime, duration.data)}
        </Text>
      )}
      <Button label="Done" onPress={submit} />
      {pattern && <Button label="Remove this time" variant="danger" onPress={onRemove} />}
    </>
  );
}

interface WeekdayToggleProps {
  weekday: number;
  isSelected: boolean;
  onPress: () => void;
}

function WeekdayToggle({ weekday, isSelected, onPress }: WeekdayToggleProps): ReactElement {
  return (
    <Touchable
      haptic
      accessibilityRole="checkbox"
      accessibilityLabel={formatWeekday(weekday)}
      aria-checked={isSelected}
      onPress={onPress}
      className={joinClassNames(
        'h-[52px] min-w-11 grow items-center justify-center rounded-control',
        isSelected ? 'bg-accent' : 'bg-surface',
      )}
    >
      <Text variant="captionStrong" color={isSelected ? 'onAccent' : 'muted'}>
        {formatShortWeekday(weekday)}
      </Text>
    </Touchable>
  );
}
