import { act, screen } from '@testing-library/react-native';

import { TeacherHomeScreen } from '@/components/agenda/TeacherHomeScreen';

import { createTestUuid, InMemoryServer, renderApp, renderScreen } from '../support';
import { pressButton } from '../support/actions';
import { createLesson, createLessonServer, createStartedLesson, LESSON_ID } from './fixtures';

function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

test('says that there are no lessons today', async () => {
  await renderScreen(<TeacherHomeScreen />, { role: 'teacher', server: createLessonServer() });

  expect(await screen.findByText('No lessons today')).toBeVisible();
});

test('does not claim an empty day when nothing could be loaded', async () => {
  const server = new InMemoryServer();
  server.isReachable = false;

  await renderScreen(<TeacherHomeScreen />, { role: 'teacher', server });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.queryByText('No lessons today')).toBeNull();
});

test('says when a later lesson opens, and disables its button', async () => {
  const laterLesson = createLesson({ id: createTestUuid(3), startTime: '14:00' });
  const server = createLessonServer([createLesson(), laterLesson]);

  await renderScreen(<TeacherHomeScreen />, { role: 'teacher', server });

  expect(await screen.findByText('Opens at 13:30')).toBeVisible();
  expect(screen.getByRole('button', { name: /Start lesson.*14:00/ })).toBeDisabled();
});

test('resumes a lesson in progress', async () => {
  const server = createLessonServer([createStartedLesson()]);
  const { getPath } = await renderScreen(<TeacherHomeScreen />, { role: 'teacher', server });

  await pressButton('Resume lesson');

  expect(getPath()).toBe(`/staff/lessons/${LESSON_ID}`);
});

test('finishes a lesson with everyone present in three taps', async () => {
  const server = createLessonServer([createLesson()]);
  await renderApp('/teacher/today', { role: 'teacher', server });

  await pressButton(/Start lesson/);
  await pressButton('Finish');
  await pressButton(/Mark present and finish/);
  await advanceTime(1000);

  const items = server.getRequests('post', '/attendance/sync').flatMap(({ body }) => body.items);
  expect(items.map((item) => item.status)).toEqual(['present', 'present', 'present']);
  expect(server.getRequests('post', '/lessons/{id}/finish')).toHaveLength(1);
});

test('starts and finishes with no connection after a restart, then syncs', async () => {
  const server = createLessonServer([createLesson()]);
  const firstLaunch = await renderApp('/teacher/today', { role: 'teacher', server });
  await screen.findByText('IELTS Express');
  await advanceTime(2000);
  firstLaunch.unmount();
  server.isReachable = false;

  const { setOnline } = await renderApp('/teacher/today', { role: 'teacher', server });
  await pressButton(/Start lesson/);
  await pressButton('Mark the rest present');
  await pressButton('Finish');
  expect(await screen.findByText('3 of 3 attended')).toBeVisible();
  setOnline(true);
  await advanceTime(1000);

  expect(server.getRequests('post', '/lessons/{id}/finish')).toHaveLength(1);
  expect(screen.queryByText('Pending sync')).toBeNull();
});

test('resumes the queue when the same user signs in after an expired session', async () => {
  const server = createLessonServer([createLesson()]);
  server.fail('post', '/lessons/{id}/start', { status: 401, code: 'token_expired' });
  server.fail('post', '/auth/refresh', { status: 401, code: 'session_expired' });
  const firstLaunch = await renderApp('/teacher/today', { role: 'teacher', server });
  await pressButton(/Start lesson/);
  await screen.findByText('Continue with Google');
  firstLaunch.unmount();

  const recoveredServer = createLessonServer([createLesson()]);
  await renderApp('/teacher/today', { role: 'teacher', server: recoveredServer });
  await advanceTime(1000);

  expect(recoveredServer.getRequests('post', '/lessons/{id}/start')).toHaveLength(1);
});

test('warns before signing out with queued changes', async () => {
  const server = createLessonServer([createLesson()]);
  server.fail('post', '/lessons/{id}/start', { status: 503, code: 'unavailable' });
  const firstLaunch = await renderApp('/teacher/today', { role: 'teacher', server });
  await pressButton(/Start lesson/);
  await advanceTime(1000);
  firstLaunch.unmount();
  await renderApp('/teacher/settings', { role: 'teacher', server });

  await pressButton(/Sign out/);

  expect(await screen.findByText(/changes to 1 lesson haven't synced/)).toBeVisible();
});
