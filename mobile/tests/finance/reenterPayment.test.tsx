import { fireEvent, screen } from '@testing-library/react-native';

import { effect } from '../students/fixtures';
import { InMemoryServer, renderApp } from '../support';
import { duePreview, paymentDetail, teacher } from './fixtures';

const teacherLineLabel = 'Split for Omar Reyes';

async function voidAndReenter(manual: boolean): Promise<void> {
  const splits = [
    { teacher, amountMinor: 6000, groupNames: [] },
    { amountMinor: 3000, groupNames: [] },
  ];
  const server = new InMemoryServer();
  server.respond('get', '/payments/{id}', { ...paymentDetail, manual, splits });
  server.respond('post', '/payments/preview', duePreview);
  server.handle('post', '/payments/{id}/void', ({ body }) => {
    if (!body.dryRun) {
      server.respond('get', '/payments/{id}', { ...paymentDetail, manual, splits: [] });
    }
    return effect;
  });
  await renderApp(`/admin/payments/${paymentDetail.id}`, { server });

  fireEvent.press(await screen.findByRole('button', { name: 'Correct payment' }));
  fireEvent.press(await screen.findByText('Void and re-enter'));
  await screen.findByText('Owes $75');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Wrong date');
  fireEvent.press(screen.getByRole('button', { name: 'Void and re-enter' }));
  await screen.findByLabelText('Amount');
}

function enterAmount(amountText: string): void {
  fireEvent.changeText(screen.getByLabelText('Amount'), amountText);
}

test('a manual split is carried over', async () => {
  await voidAndReenter(true);

  expect(screen.getByLabelText(teacherLineLabel)).toHaveDisplayValue('60');
  expect(screen.getByLabelText('Split for The course')).toHaveDisplayValue('30');
});

test('an automatic split is not carried over', async () => {
  await voidAndReenter(false);

  expect(screen.queryByLabelText(teacherLineLabel)).toBeNull();
});

test('a carried split applies only while the amount is unchanged', async () => {
  await voidAndReenter(true);

  enterAmount('9');
  expect(screen.queryByLabelText(teacherLineLabel)).toBeNull();

  enterAmount('90');
  expect(await screen.findByLabelText(teacherLineLabel)).toHaveDisplayValue('60');
});
