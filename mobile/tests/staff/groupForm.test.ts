import {
  addTeacher,
  removeTeacher,
  type TeacherShareValues,
} from '@/components/groups/editor/groupForm';
import { summarizeSlots } from '@/utils/slots';

import { nora } from './fixtures';

function createTeachers(...shares: string[]): TeacherShareValues[] {
  return shares.map((shareBasisPoints, index) => ({
    membershipId: String(index),
    displayName: `Teacher ${index}`,
    shareBasisPoints,
  }));
}

function listShares(teachers: TeacherShareValues[]): string[] {
  return teachers.map((teacher) => teacher.shareBasisPoints);
}

test('an added teacher gets what is left of 100%', () => {
  expect(listShares(addTeacher(createTeachers('62,5'), nora))).toEqual(['62,5', '37.5']);
});

test('with nothing left, adding a teacher divides the shares equally', () => {
  expect(listShares(addTeacher(createTeachers('70', '30'), nora))).toEqual(['34', '33', '33']);
});

test('a teacher who remains alone gets 100%', () => {
  expect(listShares(removeTeacher(createTeachers('70', '30'), '0'))).toEqual(['100']);
});

test('slots with the same time are summarized together', () => {
  const slots = [
    { weekday: 6, startTime: '11:00', durationMinutes: 60 },
    { weekday: 4, startTime: '09:00', durationMinutes: 90 },
    { weekday: 2, startTime: '09:00', durationMinutes: 90 },
  ];

  expect(summarizeSlots(slots)).toBe('Tue, Thu 09:00 · Sat 11:00');
});
