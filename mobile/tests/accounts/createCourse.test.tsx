import { fireEvent, screen } from '@testing-library/react-native';

import { CreateCourseScreen } from '@/components/accounts/CreateCourseScreen';
import { listTimeZoneOptions } from '@/utils/timeZones';

import { InMemoryServer, renderScreen } from '../support';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'az-AZ', currencyCode: 'AZN' }],
  getCalendars: () => [{ timeZone: 'Asia/Baku' }],
}));

function renderEditor(server = new InMemoryServer()): Promise<unknown> {
  const items = [{ code: 'AZN', symbol: '₼', minorUnitDigits: 2 }];
  server.respond('get', '/currencies', { items });
  return renderScreen(<CreateCourseScreen />, { role: 'choosingCourse', server });
}

test("the currency and time zone default to the device's", async () => {
  await renderEditor();

  expect(await screen.findByText('Azerbaijan Manat')).toBeOnTheScreen();
  expect(screen.getByText('Baku, Azerbaijan')).toBeOnTheScreen();
});

test("the server's field error is shown and the typed name is kept", async () => {
  const server = new InMemoryServer();
  const errors = [{ field: 'timeZone', message: 'Choose a known time zone' }];
  server.fail('post', '/courses', { status: 422, code: 'invalid', errors });
  await renderEditor(server);

  fireEvent.changeText(await screen.findByLabelText('Course name'), 'Baku Prep');
  fireEvent.press(screen.getByRole('button', { name: 'Create course' }));

  expect(await screen.findByText('Choose a known time zone')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Baku Prep')).toBeOnTheScreen();
});

test("a device's alias for a time zone is listed first, under the zone's city", () => {
  const [firstOption] = listTimeZoneOptions('Asia/Calcutta');

  expect(firstOption).toMatchObject({ value: 'Asia/Calcutta', label: 'Kolkata, India' });
});
