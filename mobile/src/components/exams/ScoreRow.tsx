import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import type { ExamRosterEntry } from '@/api/schema';
import { Avatar, FieldError, FigureBox, ListRow } from '@/components/ui';

import type { Scores, ScoreTexts } from './scoreForm';

interface ScoreRowProps {
  control: Control<ScoreTexts, unknown, Scores>;
  entry: ExamRosterEntry;
  /** Moves to the next student's field. It is absent for the last student. */
  onNext?: () => void;
}

export function ScoreRow({ control, entry, onNext }: ScoreRowProps): ReactElement {
  const { student } = entry;
  const { field, fieldState } = useController({ control, name: student.id });
  const { ref, value, onChange, onBlur } = field;
  const error = fieldState.error?.message;
  return (
    <View>
      <ListRow
        title={student.name}
        leading={<Avatar name={student.name} />}
        trailing={
          <FigureBox
            ref={ref}
            value={value ?? ''}
            onChangeText={onChange}
            onBlur={onBlur}
            error={error}
            isErrorTextHidden
            variant="compact"
            label={`Score of ${student.name}`}
            placeholder="–"
            inputMode="decimal"
            maxLength={9}
            selectTextOnFocus={entry.scoreHundredths !== undefined}
            returnKeyType={onNext ? 'next' : 'done'}
            submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={onNext}
          />
        }
      />
      {error !== undefined && (
        <View className="-mt-1 items-end pb-3">
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}
