import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import type { NamedReference } from '@/api/schema';
import { Avatar, ListRow, TextField } from '@/components/ui';

import type { Scores, ScoreTexts } from './scoreForm';

interface ScoreRowProps {
  control: Control<ScoreTexts, unknown, Scores>;
  student: NamedReference;
  /** Moves to the next student's field. It is absent for the last student. */
  onNext?: () => void;
}

export function ScoreRow({ control, student, onNext }: ScoreRowProps): ReactElement {
  return (
    <ListRow
      title={student.name}
      leading={<Avatar name={student.name} />}
      trailing={
        <TextField
          control={control}
          name={student.id}
          variant="compact"
          label={`Score of ${student.name}`}
          placeholder="–"
          inputMode="decimal"
          maxLength={9}
          returnKeyType={onNext ? 'next' : 'done'}
          submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={onNext}
        />
      }
    />
  );
}
