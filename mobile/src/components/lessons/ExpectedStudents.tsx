import type { ReactElement } from 'react';

import type { LessonStudent } from '@/api/schema';
import { Avatar, ListCard, ListRow, SectionHeader } from '@/components/ui';
import { formatCount } from '@/utils/text';

import { EmptyRoster } from './EmptyRoster';

/** The roster of a lesson that has not started. */
export function ExpectedStudents({ roster }: { roster: LessonStudent[] }): ReactElement {
  if (roster.length === 0) return <EmptyRoster />;
  return (
    <>
      <SectionHeader title={formatCount(roster.length, 'student')} />
      <ListCard>
        {roster.map(({ id, name }) => (
          <ListRow key={id} title={name} leading={<Avatar name={name} />} />
        ))}
      </ListCard>
    </>
  );
}
