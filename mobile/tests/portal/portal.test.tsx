import { act, fireEvent, screen } from '@testing-library/react-native';

import type { PortalHome, PortalLesson } from '@/api/schema';
import { createScheduleEntries } from '@/components/portal/scheduleEntries';
import { createHeatmapDays } from '@/components/progress/heatmapDays';
import { getWeekDates } from '@/utils/calendar';

import { createTestUuid, InMemoryServer, renderApp, testChildren } from '../support';

const lesson: PortalLesson = {
  id: createTestUuid(1),
  groupName: 'IELTS Morning',
  teacherName: 'Nora Hale',
  date: '2027-03-18',
  startTime: '09:00',
  durationMinutes: 90,
  scheduledStart: '2027-03-18T09:00:00Z',
  state: 'scheduled',
  isExtra: false,
  hasSubstitute: false,
};

const adamsHome: PortalHome = {
  upcomingLessons: [lesson],
  attendance: { presentCount: 0, lateCount: 0, absentCount: 0, attendedCount: 0, markedCount: 0 },
  grades: { items: [] },
  examResults: [],
  balanceMinor: 18_000,
  unpaidMonths: ['2027-02', '2027-03'],
};

/** The second child's request never gets an answer. */
function createServer(home = adamsHome): InMemoryServer {
  const server = new InMemoryServer();
  server.handle('get', '/portal/students/{id}/home', ({ pathParams }) =>
    pathParams.id === testChildren[0].id ? home : new Promise(() => undefined),
  );
  return server;
}

test("the first render after switching child holds none of the other child's data", async () => {
  await renderApp('/portal/home', { server: createServer(), role: 'parent' });
  await screen.findByText('$180');

  fireEvent.press(screen.getByRole('tab', { name: 'Mia' }));

  expect(screen.getByText('Mia Novak')).toBeOnTheScreen();
  expect(screen.queryByText(/\$180|IELTS|Adam Novak/)).toBeNull();
});

test('a student has no child switcher', async () => {
  await renderApp('/portal/home', { server: createServer(), role: 'student' });

  await screen.findByText('Next lesson · Thursday at 09:00');

  expect(screen.queryByRole('tab', { name: 'Adam' })).toBeNull();
});

test('the last data opens after a restart without a connection', async () => {
  const server = createServer();
  const { unmount } = await renderApp('/portal/home', { server, role: 'parent' });
  await screen.findByText('$180');
  await act(() => jest.advanceTimersByTimeAsync(2000));
  unmount();
  server.isReachable = false;

  await renderApp('/portal/home', { server, role: 'parent' });

  expect(await screen.findByText('$180')).toBeOnTheScreen();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('a cancelled lesson is announced and is not the next lesson', async () => {
  const server = createServer({
    ...adamsHome,
    upcomingLessons: [{ ...lesson, state: 'cancelled' }],
  });

  await renderApp('/portal/home', { server, role: 'student' });

  expect(await screen.findByText('IELTS Morning is cancelled')).toBeOnTheScreen();
  expect(screen.getByText('No lessons coming up')).toBeOnTheScreen();
});

test('a lesson that has ended since the data was loaded is not the next lesson', async () => {
  const endedLesson = { ...lesson, date: '2027-03-15', scheduledStart: '2027-03-15T09:00:00Z' };
  const server = createServer({ ...adamsHome, upcomingLessons: [endedLesson] });

  await renderApp('/portal/home', { server, role: 'student' });

  expect(await screen.findByText('No lessons coming up')).toBeOnTheScreen();
});

test('a moved lesson stands at its former time and at its new one', () => {
  const movedLesson = { ...lesson, movedFrom: { date: '2027-03-16', startTime: '11:00' } };

  const entries = createScheduleEntries(
    [{ lesson: movedLesson, marks: [] }],
    getWeekDates(lesson.date),
  );

  expect(entries).toMatchObject([
    { date: '2027-03-16', isFormerTime: true },
    { date: '2027-03-18', isFormerTime: false },
  ]);
});

test('a day with two lessons takes the colour of its worse mark', () => {
  const days = createHeatmapDays([
    { date: '2027-03-02', groupName: 'Algebra', status: 'present' },
    { date: '2027-03-02', groupName: 'German', status: 'absent' },
  ]);

  expect(days).toMatchObject([{ tone: 'danger', label: 'Present in Algebra, Absent in German' }]);
});

test('"See all" opens the week of the next lesson', async () => {
  const upcomingLessons = ['2027-03-23', '2027-03-25'].map((date, index) => ({
    ...lesson,
    id: createTestUuid(index + 1),
    date,
    scheduledStart: `${date}T09:00:00Z`,
  }));
  const server = createServer({ ...adamsHome, upcomingLessons });
  await renderApp('/portal/home', { server, role: 'student' });

  fireEvent.press(await screen.findByRole('button', { name: 'See all' }));

  expect(await screen.findByText('22 to 28 Mar 2027')).toBeOnTheScreen();
});
