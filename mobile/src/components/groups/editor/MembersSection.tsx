import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import type { GroupDetail, GroupSyllabusProgress, NamedReference } from '@/api/schema';
import { StudentMultiPicker } from '@/components/students/StudentMultiPicker';
import {
  Avatar,
  Button,
  ChoiceRow,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  ListSheet,
} from '@/components/ui';
import { joinDetails } from '@/utils/text';

import { SyllabusRow } from '../GroupLinks';
import { getMemberChanges, type GroupForm } from './groupForm';

interface MembersSectionProps {
  form: GroupForm;
  /** Undefined for a new group, which has no syllabus until it is saved. */
  group: GroupDetail | undefined;
  syllabus: GroupSyllabusProgress | undefined;
  isInitiallyOpen: boolean;
}

type OpenSheet = 'members' | 'picker' | undefined;

export function MembersSection({
  form,
  group,
  syllabus,
  isInitiallyOpen,
}: MembersSectionProps): ReactElement {
  const { field } = useController({ control: form.control, name: 'students' });
  const { joining, leaving } = getMemberChanges(group, field.value);
  const members = group?.members.map((member) => member.student) ?? [];
  const listedStudents = [...joining, ...members];
  const firstSheet = listedStudents.length > 0 ? 'members' : 'picker';
  const [openSheet, setOpenSheet] = useState<OpenSheet>(isInitiallyOpen ? firstSheet : undefined);
  const closeSheet = (): void => setOpenSheet(undefined);

  const summary = joinDetails(
    members.length > 0 && `${members.length} enrolled`,
    joining.length > 0 && `${joining.length} joining`,
    leaving.length > 0 && `${leaving.length} leaving`,
  );

  function renderStudent(student: NamedReference): ReactElement {
    const isLeaving = leaving.includes(student);
    const otherStudents = field.value.filter(({ id }) => id !== student.id);
    return (
      <ChoiceRow
        kind="checkbox"
        leading={<Avatar name={student.name} />}
        title={student.name}
        subtitle={joinDetails(isLeaving && 'Leaving', joining.includes(student) && 'Joining')}
        isSelected={!isLeaving}
        onPress={() => field.onChange(isLeaving ? [...otherStudents, student] : otherStudents)}
      />
    );
  }

  return (
    <>
      <ListCard>
        {group?.isActive !== false && (
          <ListRow
            leading={<IconTile icon="people-outline" tone="success" />}
            title="Students"
            subtitle={summary || 'None yet'}
            hasChevron
            onPress={() => setOpenSheet(firstSheet)}
          />
        )}
        {group && syllabus ? (
          <SyllabusRow groupId={group.id} syllabus={syllabus} />
        ) : (
          <ListRow
            leading={<IconTile icon="list-outline" tone="neutral" />}
            title="Syllabus"
            titleColor="muted"
            subtitle="Add topics once the group is saved"
          />
        )}
      </ListCard>
      <ListSheet
        isOpen={openSheet === 'members'}
        onClose={closeSheet}
        title="Students"
        subtitle="Untick whoever leaves. You see the charges before saving."
        items={listedStudents}
        keyExtractor={(student) => student.id}
        renderItem={renderStudent}
        empty={<EmptyState icon="people" title="No students yet" />}
        footer={
          <>
            <Button
              label="Add students"
              icon="add"
              variant="secondary"
              onPress={() => setOpenSheet('picker')}
            />
            <Button label="Done" onPress={closeSheet} />
          </>
        }
      />
      <StudentMultiPicker
        isOpen={openSheet === 'picker'}
        onClose={closeSheet}
        title="Add students"
        excludedIds={listedStudents.map(({ id }) => id)}
        onConfirm={(students) => field.onChange([...field.value, ...students])}
      />
    </>
  );
}
