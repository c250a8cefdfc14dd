import { fireEvent, screen } from '@testing-library/react-native';

import type { Syllabus } from '@/api/schema';
import { SyllabusScreen } from '@/components/syllabus/SyllabusScreen';
import { parseTopicTitles } from '@/utils/syllabus';

import { InMemoryServer, renderScreen } from '../support';
import { pressButton } from '../support/actions';

const syllabus: Syllabus = {
  group: { id: 'algebra', name: 'Algebra' },
  topics: [
    { id: 'fractions', title: 'Fractions', coveredOn: '2027-03-02' },
    { id: 'powers', title: 'Powers' },
    { id: 'roots', title: 'Roots' },
  ],
  coveredCount: 1,
};

async function renderSyllabus(): Promise<InMemoryServer> {
  const server = new InMemoryServer();
  server.respond('get', '/groups/{id}/syllabus', syllabus);
  await renderScreen(<SyllabusScreen groupId="algebra" />, { server, role: 'teacher' });
  return server;
}

test('a pasted list loses its markers and blank lines', () => {
  const actual = parseTopicTitles('1. Fractions\r\n\r\n • Powers \n2) Roots\n1.5 Decimals');

  expect(actual).toEqual(['Fractions', 'Powers', 'Roots', '1.5 Decimals']);
});

test('the progress names the next topic', async () => {
  await renderSyllabus();

  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
  expect(screen.getByText('Next: Powers')).toBeOnTheScreen();
});

test('a moved topic changes position before the server answers', async () => {
  const server = await renderSyllabus();
  server.handle('put', '/groups/{id}/syllabus/order', () => new Promise(() => undefined));

  await pressButton(/^3\. Roots/);
  await pressButton('Move up');

  expect(await screen.findByRole('button', { name: /^2\. Roots/ })).toBeOnTheScreen();
});

test('a refused move is reported and undone', async () => {
  const server = await renderSyllabus();
  const title = 'Someone else changed this syllabus. Try again.';
  server.fail('put', '/groups/{id}/syllabus/order', {
    status: 409,
    code: 'syllabus_changed',
    title,
  });

  await pressButton(/^3\. Roots/);
  await pressButton('Move up');

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^3\. Roots/ })).toBeOnTheScreen();
});

test('an error about one pasted topic says which', async () => {
  const server = await renderSyllabus();
  server.fail('post', '/groups/{id}/syllabus/topics', {
    status: 422,
    code: 'validation_failed',
    errors: [{ field: 'titles.1', message: 'Use at most 200 characters' }],
  });

  await pressButton('Add topics');
  fireEvent.changeText(await screen.findByLabelText('Topics'), 'Graphs\nVectors');
  await pressButton('Add 2 topics');

  expect(await screen.findByText('Topic 2: Use at most 200 characters')).toBeOnTheScreen();
});
