import {
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import type { LessonDetail } from '@/api/schema';
import * as togglesModule from '@/components/lessons/AttendanceToggles';
import { LessonScreen } from '@/components/lessons/LessonScreen';
import { LessonSyncTask } from '@/components/lessonSync/LessonSyncTask';

import { type InMemoryServer, renderScreen, type TestRole } from '../support';
import { createLesson, createLessonServer, createStartedLesson, LESSON_ID } from './fixtures';

async function renderLesson(
  lesson: LessonDetail,
  role: TestRole = 'teacher',
): Promise<InMemoryServer> {
  const server = createLessonServer([lesson]);
  await renderScreen(
    <>
      <LessonScreen lessonId={LESSON_ID} />
      <LessonSyncTask />
    </>,
    { role, server },
  );
  await screen.findByText('Adam Novak');
  return server;
}

function createLockedLesson(): LessonDetail {
  const editWindow = { closesAt: '2027-03-08T11:30:00Z', closingDate: '2027-03-08' };
  return createLesson({ state: 'done', date: '2027-03-01' }, { editWindow });
}

afterEach(() => jest.restoreAllMocks());

test('renders one row when a student is marked', async () => {
  const renderToggles = jest.spyOn(togglesModule, 'AttendanceToggles');
  await renderLesson(createStartedLesson());
  renderToggles.mockClear();

  fireEvent.press(screen.getByRole('radio', { name: 'Caleb Stone late' }));

  expect(renderToggles.mock.calls.map(([props]) => props.studentName)).toEqual(['Caleb Stone']);
});

test('clears a status when its toggle is tapped again', async () => {
  await renderLesson(createStartedLesson());

  fireEvent.press(screen.getByRole('radio', { name: 'Adam Novak absent' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Adam Novak absent' }));

  expect(screen.getByLabelText('Unmarked: 3')).toBeVisible();
});

test('marks only the unmarked students present', async () => {
  await renderLesson(createStartedLesson());
  fireEvent.press(screen.getByRole('radio', { name: 'Adam Novak absent' }));

  fireEvent.press(screen.getByRole('button', { name: 'Mark the rest present' }));

  expect(screen.getByLabelText('Present: 2')).toBeVisible();
  expect(screen.getByLabelText('Absent: 1')).toBeVisible();
});

test('leaves no grade behind when the typed one is above 100', async () => {
  const server = await renderLesson(createStartedLesson());

  fireEvent.changeText(screen.getByLabelText('Adam Novak grade'), '15');
  fireEvent.changeText(screen.getByLabelText('Adam Novak grade'), '150');

  expect(screen.getByText('Enter a grade from 0 to 100')).toBeVisible();
  await waitFor(() => expect(server.getRequests('post', '/attendance/sync')).toHaveLength(1));
  const items = server.getRequests('post', '/attendance/sync')[0]?.body.items;
  expect(items?.map((item) => item.score)).toEqual([15, undefined]);
});

test('keeps a confirmed mark when the connection drops before the next fetch', async () => {
  const server = await renderLesson(createStartedLesson());
  server.handle('post', '/attendance/sync', ({ body }) => {
    server.isReachable = false;
    return { items: body.items.map(({ id }) => ({ id, outcome: 'applied' as const })) };
  });

  fireEvent.press(screen.getByRole('radio', { name: 'Adam Novak late' }));
  await waitForElementToBeRemoved(() => screen.queryByText('Pending sync'));

  expect(screen.getByRole('radio', { name: 'Adam Novak late' })).toBeChecked();
});

test('starts with the first topic that is not covered', async () => {
  const server = await renderLesson(createLesson());
  server.isReachable = false;

  fireEvent.press(screen.getByRole('button', { name: 'Start lesson' }));

  expect(screen.getByText('Writing task 2')).toBeVisible();
});

test('shows why a start was refused, with Retry and Discard', async () => {
  const server = await renderLesson(createLesson());
  server.fail('post', '/lessons/{id}/start', {
    status: 409,
    code: 'lesson_cancelled',
    title: 'This lesson was cancelled.',
  });

  fireEvent.press(screen.getByRole('button', { name: 'Start lesson' }));

  expect(await screen.findByText(/This lesson was cancelled/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Discard' })).toBeVisible();
});

test('locks the roster for a teacher after the edit window, and says why', async () => {
  await renderLesson(createLockedLesson());

  expect(screen.getByText(/Only an admin can change it now/)).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Adam Novak present' })).toBeDisabled();
});

test('lets an admin edit after the edit window', async () => {
  await renderLesson(createLockedLesson(), 'admin');

  expect(screen.getByRole('radio', { name: 'Adam Novak present' })).toBeEnabled();
});
