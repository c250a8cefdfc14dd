import { ApiError, createNetworkError } from '@/api/errors';
import { type SaveOperations, saveOnce } from '@/services/idempotentSave';

const STORAGE_KEY = 'unconfirmed-payment';

type Operations = jest.Mocked<SaveOperations<number, string>>;

/** Returns operations whose first save, of the body 90, got no response. */
async function arrangeUnconfirmedSave(): Promise<Operations> {
  const operations: Operations = {
    send: jest.fn().mockRejectedValueOnce(createNetworkError('lost')).mockResolvedValue('new'),
    findSaved: jest.fn(),
  };
  await expect(saveOnce(STORAGE_KEY, 90, operations)).rejects.toThrow('network_error');
  return operations;
}

function getClientIds(operations: Operations): string[] {
  return operations.send.mock.calls.map(([, clientId]) => clientId);
}

test('a retry of a recorded body returns the record without sending it again', async () => {
  const operations = await arrangeUnconfirmedSave();
  operations.findSaved.mockResolvedValue('earlier');

  const actual = await saveOnce(STORAGE_KEY, 90, operations);

  expect(actual).toEqual({ status: 'saved', record: 'earlier' });
  expect(operations.send).toHaveBeenCalledTimes(1);
});

test('a recorded attempt with another body is reported instead of sending the new one', async () => {
  const operations = await arrangeUnconfirmedSave();
  operations.findSaved.mockResolvedValue('earlier');

  const actual = await saveOnce(STORAGE_KEY, 40, operations);

  expect(actual).toEqual({ status: 'earlierSaved', record: 'earlier' });
  expect(operations.send).toHaveBeenCalledTimes(1);
});

test('an attempt that was not recorded passes its client id on', async () => {
  const operations = await arrangeUnconfirmedSave();

  await saveOnce(STORAGE_KEY, 40, operations);

  const [firstId, secondId] = getClientIds(operations);
  expect(secondId).toBe(firstId);
});

test('a confirmed save frees the next one to use a new client id', async () => {
  const operations = await arrangeUnconfirmedSave();
  await saveOnce(STORAGE_KEY, 90, operations);

  await saveOnce(STORAGE_KEY, 90, operations);

  const [, confirmedId, nextId] = getClientIds(operations);
  expect(nextId).not.toBe(confirmedId);
});

test('nothing is sent while the earlier attempt cannot be looked up', async () => {
  const operations = await arrangeUnconfirmedSave();
  operations.findSaved.mockRejectedValue(createNetworkError('offline'));

  await expect(saveOnce(STORAGE_KEY, 40, operations)).rejects.toThrow('network_error');

  expect(operations.send).toHaveBeenCalledTimes(1);
});

test('an earlier request that arrives after the look-up is reported', async () => {
  const operations = await arrangeUnconfirmedSave();
  operations.findSaved.mockResolvedValueOnce(undefined).mockResolvedValue('earlier');
  operations.send.mockRejectedValue(
    new ApiError({ status: 409, code: 'client_id_reused', title: '', detail: '', errors: [] }),
  );

  const actual = await saveOnce(STORAGE_KEY, 40, operations);

  expect(actual).toEqual({ status: 'earlierSaved', record: 'earlier' });
});

test('a refused body is not mistaken for the earlier attempt', async () => {
  const operations = await arrangeUnconfirmedSave();
  operations.send.mockRejectedValue(
    new ApiError({ status: 422, code: 'invalid', title: '', detail: '', errors: [] }),
  );
  await expect(saveOnce(STORAGE_KEY, 40, operations)).rejects.toThrow('invalid');
  operations.findSaved.mockResolvedValue('earlier');

  const actual = await saveOnce(STORAGE_KEY, 40, operations);

  expect(actual.status).toBe('earlierSaved');
});
