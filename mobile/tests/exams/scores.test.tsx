import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ExamDetail } from '@/api/schema';
import { ExamScreen } from '@/components/exams/ExamScreen';

import { InMemoryServer, renderScreen } from '../support';

const detail: ExamDetail = {
  exam: { id: 'mock', title: 'Mock exam', date: '2027-03-10', maxScore: 40, scoredCount: 2 },
  group: { id: 'algebra', name: 'Algebra' },
  version: 1,
  roster: [
    { student: { id: 'adam', name: 'Adam' } },
    { student: { id: 'bella', name: 'Bella' }, scoreHundredths: 2000 },
    { student: { id: 'caleb', name: 'Caleb' }, scoreHundredths: 3000 },
  ],
};

async function renderExam(): Promise<InMemoryServer> {
  const server = new InMemoryServer();
  server.respond('get', '/exams/{id}', detail);
  server.respond('put', '/exams/{id}/scores', detail);
  await renderScreen(<ExamScreen examId="mock" />, { server, role: 'teacher' });
  return server;
}

async function typeScore(studentName: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(`Score of ${studentName}`), text);
}

async function pressSave(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: /^Save \d/ }));
}

test('only the edited scores are sent, and an emptied one is cleared', async () => {
  const server = await renderExam();
  await typeScore('Adam', '34,25');
  await typeScore('Bella', '');

  await pressSave();

  await waitFor(() =>
    expect(server.getRequests('put', '/exams/{id}/scores')[0]?.body).toEqual({
      scores: [{ studentId: 'adam', scoreHundredths: 3425 }, { studentId: 'bella' }],
    }),
  );
});

test.each([
  ['40.01', 'The maximum is 40'],
  ['3.5.5', 'Enter a number with up to two decimals'],
])('the score %s is refused at its field', async (text, expected) => {
  const server = await renderExam();
  await typeScore('Adam', text);

  await pressSave();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(server.getRequests('put', '/exams/{id}/scores')).toHaveLength(0);
});

test('a failed save keeps the typed scores', async () => {
  const server = await renderExam();
  await typeScore('Adam', '31');
  server.isReachable = false;

  await pressSave();

  expect(await screen.findByText(/Can't reach Classtally/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Score of Adam')).toHaveDisplayValue('31');
});
