import { memo, type ReactElement, useState } from 'react';
import { type TextInput, View } from 'react-native';

import type { LessonStudent } from '@/api/schema';
import { FieldError, Text } from '@/components/ui';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { LessonChanges } from '@/hooks/useLessonChanges';

import { AttendanceToggles } from './AttendanceToggles';
import { GradeInput } from './GradeInput';

const MAX_SCORE = 100;

interface RosterRowProps extends LessonStudent {
  index: number;
  isLast: boolean;
  isEditable: boolean;
  changes: LessonChanges;
  registerGradeInput: (index: number, input: TextInput | null) => void;
  focusGradeInput: (index: number) => void;
}

/** Every prop is a primitive or stable, so marking a student renders that student's row only. */
export const RosterRow = memo(function RosterRow({
  id,
  name,
  status,
  score,
  index,
  isLast,
  isEditable,
  changes,
  registerGradeInput,
  focusGradeInput,
}: RosterRowProps): ReactElement {
  const [invalidText, setInvalidText] = useState<string>();
  const isStacked = useIsNarrow();

  // Each keystroke is saved. Invalid text clears the grade, or "150" would leave 15 behind.
  function changeGradeText(text: string): void {
    const newScore = /^\d+$/.test(text) && Number(text) <= MAX_SCORE ? Number(text) : undefined;
    setInvalidText(newScore === undefined && text !== '' ? text : undefined);
    if (newScore !== score) changes.setScore(id, newScore);
  }

  return (
    <View className="gap-1 py-3">
      <View className={isStacked ? 'gap-2' : 'flex-row items-center gap-2'}>
        <Text variant="label" numberOfLines={3} className={isStacked ? 'flex-none' : 'flex-1'}>
          {name}
        </Text>
        <View className="flex-row gap-2">
          <AttendanceToggles
            studentName={name}
            value={status}
            isStretched={isStacked}
            disabled={!isEditable}
            onChange={(newStatus) => changes.setStatus(id, newStatus)}
          />
          <GradeInput
            ref={(input) => registerGradeInput(index, input)}
            studentName={name}
            text={invalidText ?? score?.toString() ?? ''}
            hasError={invalidText !== undefined}
            disabled={!isEditable}
            isLast={isLast}
            onChangeText={changeGradeText}
            onSubmit={() => focusGradeInput(index + 1)}
          />
        </View>
      </View>
      {invalidText !== undefined && <FieldError message={`Enter a grade from 0 to ${MAX_SCORE}`} />}
    </View>
  );
});
