import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ApiError, createNetworkError } from '@/api/errors';
import { AmountField, FormScreen, type SubmitHandler } from '@/components/ui';
import { createAmountSchema } from '@/utils/formSchemas';

import { renderScreen, testCourse } from '../support';

const schema = z.object({ amountMinor: createAmountSchema(testCourse.currency) });

function AmountForm({ onSubmit }: { onSubmit: SubmitHandler<unknown> }): ReactElement {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { amountMinor: '' } });
  return (
    <FormScreen title="Fee" form={form} submitLabel="Save" onSubmit={onSubmit}>
      <AmountField
        control={form.control}
        name="amountMinor"
        label="Amount"
        currency={testCourse.currency}
      />
    </FormScreen>
  );
}

async function renderFilledForm(
  amountText: string,
  onSubmit: SubmitHandler<unknown> = jest.fn(),
): ReturnType<typeof renderScreen> {
  const result = await renderScreen(<AmountForm onSubmit={onSubmit} />);
  fireEvent.changeText(await screen.findByLabelText('Amount'), amountText);
  return result;
}

async function pressButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('two quick taps submit the parsed values once', async () => {
  const onSubmit = jest.fn(() => new Promise(() => undefined));
  await renderFilledForm('90,5', onSubmit);
  const button = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onSubmit.mock.calls).toEqual([[{ amountMinor: 9050 }]]);
});

test('an unreadable amount gets its message at the field', async () => {
  await renderFilledForm('ninety');

  await pressButton('Save');

  expect(screen.getByText('Enter an amount such as 90 or 90.5')).toBeOnTheScreen();
});

test("the server's field error is shown instead of its title", async () => {
  const errors = [{ field: 'amountMinor', message: 'That is too much' }];
  const error = new ApiError({
    status: 422,
    code: 'invalid',
    title: 'Invalid',
    detail: '',
    errors,
  });
  await renderFilledForm('90', () => Promise.reject(error));

  await pressButton('Save');

  expect(screen.getByText('That is too much')).toBeOnTheScreen();
  expect(screen.queryByText('Invalid')).toBeNull();
});

test('a failed save is explained and keeps the input', async () => {
  await renderFilledForm('90', () => Promise.reject(createNetworkError('offline')));

  await pressButton('Save');

  expect(screen.getByText(/Can't reach Classtally/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('90');
});

test('closing with edits leaves only after Discard', async () => {
  const { getPath } = await renderFilledForm('90');

  await pressButton('Close');
  expect(getPath()).toBe('/screen');

  await pressButton('Discard');
  expect(getPath()).toBe('/');
});

test('leaving after a save asks nothing', async () => {
  const { getPath } = await renderFilledForm('90', () => router.back());

  await pressButton('Save');

  await waitFor(() => expect(getPath()).toBe('/'));
});

test('a submission that saved nothing keeps the question', async () => {
  await renderFilledForm('90', () => false);
  await pressButton('Save');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
