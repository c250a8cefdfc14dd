import { type ReactElement, useCallback, useRef } from 'react';
import type { TextInput } from 'react-native';

import type { LessonStudent } from '@/api/schema';
import { ListCard, SectionHeader, triggerHaptic } from '@/components/ui';
import type { LessonChanges } from '@/hooks/useLessonChanges';
import { countStudents } from '@/utils/lessons';

import { EmptyRoster } from './EmptyRoster';
import { RosterRow } from './RosterRow';

interface RosterProps {
  roster: LessonStudent[];
  isEditable: boolean;
  changes: LessonChanges;
}

/** Not virtualized: a roster is one class, and the keyboard moves on to rows that are off screen. */
export function Roster({ roster, isEditable, changes }: RosterProps): ReactElement {
  const gradeInputs = useRef<(TextInput | null)[]>([]);
  const registerGradeInput = useCallback((index: number, input: TextInput | null) => {
    gradeInputs.current[index] = input;
  }, []);
  const focusGradeInput = useCallback((index: number) => gradeInputs.current[index]?.focus(), []);

  if (roster.length === 0) return <EmptyRoster />;

  const markRestAction = {
    label: 'Mark the rest present',
    onPress: () => {
      triggerHaptic('selection');
      changes.markRestPresent(roster);
    },
  };
  const canMarkRest = isEditable && countStudents(roster, undefined) > 0;
  return (
    <>
      <SectionHeader title="Roster" action={canMarkRest ? markRestAction : undefined} />
      <ListCard>
        {roster.map((student, index) => (
          <RosterRow
            key={student.id}
            {...student}
            index={index}
            isLast={index === roster.length - 1}
            isEditable={isEditable}
            changes={changes}
            registerGradeInput={registerGradeInput}
            focusGradeInput={focusGradeInput}
          />
        ))}
      </ListCard>
    </>
  );
}
