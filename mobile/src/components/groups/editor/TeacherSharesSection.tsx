import { type ReactElement, useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { NamedReference } from '@/api/schema';
import { InviteTeacherSheet } from '@/components/teachers/InviteTeacherSheet';
import { TeacherPicker } from '@/components/teachers/TeacherPicker';
import {
  Avatar,
  Button,
  Card,
  FieldError,
  getSeriesTone,
  Icon,
  PercentField,
  SectionHeader,
  SegmentedBar,
  Text,
  Touchable,
  useDisclosure,
} from '@/components/ui';
import { formatPercent, FULL_BASIS_POINTS } from '@/utils/percent';

import {
  addTeacher,
  type GroupForm,
  parseShares,
  removeTeacher,
  replaceTeacher,
  type TeacherShareValues,
  validateShareTotal,
} from './groupForm';

export function TeacherSharesSection({ form }: { form: GroupForm }): ReactElement {
  const { control } = form;
  const { fields, replace } = useFieldArray({ control, name: 'teachers' });
  const teachers = useWatch({ control, name: 'teachers' });
  const { errors } = useFormState({ control, name: 'teachers' });
  const picker = useDisclosure();
  const invitation = useDisclosure();
  /** The teacher whom the picker replaces. Undefined while it adds one. */
  const [replacedTeacher, setReplacedTeacher] = useState<TeacherShareValues>();

  const shares = parseShares(teachers);
  const serverError = errors.teachers?.type === 'server' ? errors.teachers.message : undefined;
  const errorMessage = validateShareTotal(shares) ?? serverError;

  function openPicker(teacher?: TeacherShareValues): void {
    setReplacedTeacher(teacher);
    picker.open();
  }

  function setTeachers(nextTeachers: TeacherShareValues[]): void {
    replace(nextTeachers);
    form.clearErrors('teachers');
  }

  function selectTeacher(selected: NamedReference): void {
    setTeachers(
      replacedTeacher
        ? replaceTeacher(teachers, replacedTeacher.membershipId, selected)
        : addTeacher(teachers, selected),
    );
  }

  return (
    <>
      <SectionHeader
        title="Teachers and shares"
        action={{ label: 'Add teacher', onPress: () => openPicker() }}
      />
      <Card variant="outlined" hasError={errorMessage !== undefined}>
        {fields.map((teacher, index) => (
          <View key={teacher.id} className="flex-row items-center gap-3">
            <Touchable
              accessibilityLabel={`Change teacher ${teacher.displayName}`}
              className="min-h-11 flex-1 flex-row items-center gap-3"
              onPress={() => openPicker(teacher)}
            >
              <Avatar name={teacher.displayName} tone={getSeriesTone(index)} />
              <Text variant="label" numberOfLines={2} className="shrink">
                {teacher.displayName}
              </Text>
              <View className="-ml-1.5">
                <Icon name="caret-down" size={11} color="muted" />
              </View>
            </Touchable>
            <PercentField
              control={control}
              name={`teachers.${index}.shareBasisPoints`}
              label={`Share of ${teacher.displayName}`}
              variant="compact"
            />
          </View>
        ))}
        <SegmentedBar
          total={FULL_BASIS_POINTS}
          segments={fields.map(({ displayName }, index) => ({
            label: displayName,
            value: shares[index] ?? 0,
            valueLabel: formatPercent(shares[index] ?? 0),
          }))}
        />
        <FieldError message={errorMessage} />
      </Card>
      <TeacherPicker
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={replacedTeacher ? `Replace ${replacedTeacher.displayName}` : 'Add teacher'}
        excludedIds={teachers.map((teacher) => teacher.membershipId)}
        onSelect={(selected) => selected && selectTeacher(selected)}
        footer={
          <>
            <Button
              label="Invite a new teacher"
              icon="person-add-outline"
              variant="secondary"
              onPress={() => {
                picker.close();
                invitation.open();
              }}
            />
            {replacedTeacher && teachers.length > 1 && (
              <Button
                label="Remove from this group"
                variant="danger"
                onPress={() => {
                  picker.close();
                  setTeachers(removeTeacher(teachers, replacedTeacher.membershipId));
                }}
              />
            )}
          </>
        }
      />
      <InviteTeacherSheet
        isOpen={invitation.isOpen}
        onClose={invitation.close}
        onInvited={selectTeacher}
      />
    </>
  );
}
