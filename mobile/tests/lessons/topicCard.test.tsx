import { fireEvent, screen } from '@testing-library/react-native';

import type { LessonDetail } from '@/api/schema';
import { LessonScreen } from '@/components/lessons/LessonScreen';

import { InMemoryServer, renderScreen } from '../support';
import { createStartedLesson, LESSON_ID } from './fixtures';

async function renderWithoutSyllabus(lesson: LessonDetail): ReturnType<typeof renderScreen> {
  const server = new InMemoryServer();
  server.respond('get', '/lessons/{id}', { lesson, topics: [] });
  const result = await renderScreen(<LessonScreen lessonId={LESSON_ID} />, {
    role: 'teacher',
    server,
  });
  await screen.findByText('No syllabus yet');
  return result;
}

test('a lesson without a syllabus leads to adding topics', async () => {
  const lesson = createStartedLesson();
  const { getPath } = await renderWithoutSyllabus(lesson);

  fireEvent.press(screen.getByText('Add topics'));

  expect(getPath()).toBe(`/staff/groups/${lesson.summary.group.id}/syllabus`);
});

test('a substitute is not offered the syllabus', async () => {
  await renderWithoutSyllabus({ ...createStartedLesson(), groupTeachers: [] });

  expect(screen.queryByText('Add topics')).toBeNull();
});
