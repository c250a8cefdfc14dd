import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { LessonSummary } from '@/api/schema';
import { MoveLessonScreen } from '@/components/schedule/MoveLessonScreen';
import { ScheduleScreen } from '@/components/schedule/ScheduleScreen';

import { createProblemResponse, createTestUuid, InMemoryServer, renderScreen } from '../support';
import { createLesson, createLessonServer, LESSON_ID } from './fixtures';

function createScheduleServer(items: LessonSummary[]): InMemoryServer {
  const server = new InMemoryServer();
  server.respond('get', '/lessons', { items });
  return server;
}

test('asks for the week from Monday to Sunday in the week view', async () => {
  const server = createScheduleServer([createLesson().summary]);
  await renderScreen(<ScheduleScreen initialFilter={{}} />, { server });
  await screen.findByText('IELTS Express');

  fireEvent.press(screen.getByText('Week'));

  await waitFor(() => expect(server.getRequests('get', '/lessons')).toHaveLength(2));
  const query = server.getRequests('get', '/lessons')[1]?.query;
  expect([query?.get('from'), query?.get('to')]).toEqual(['2027-03-15', '2027-03-21']);
});

test('offers to clear a filter that matches nothing', async () => {
  const server = createScheduleServer([]);
  await renderScreen(<ScheduleScreen initialFilter={{ groupId: createTestUuid(1) }} />, { server });

  fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('No lessons this week')).toBeVisible();
});

test('moves a lesson onto a booked teacher only after a confirmation', async () => {
  const server = createLessonServer([createLesson()]);
  server.handle('post', '/lessons/{id}/move', ({ body }) =>
    body.allowsDoubleBooking
      ? undefined
      : createProblemResponse({ status: 409, code: 'teacher_double_booked' }),
  );
  await renderScreen(<MoveLessonScreen lessonId={LESSON_ID} />, { server });

  fireEvent.press(await screen.findByRole('button', { name: 'Move lesson' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Book anyway' }));

  await screen.findByText('Lesson moved');
  const requests = server.getRequests('post', '/lessons/{id}/move');
  expect(requests.map(({ body }) => body.allowsDoubleBooking)).toEqual([false, true]);
});
