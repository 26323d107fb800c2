import { renderHook } from '@testing-library/react-native';
import { useAppendRequest, useCreateRequest } from './idempotency';

const BASKET = { title: 'Basket', stock: 5 };
const LARGE_BASKET = { title: 'Large basket', stock: 5 };

/** Binds a rendered request hook to a mock client. `failAttempt` sends values whose POST rejects with `statusCode`. */
function bindMockClient({ result }) {
  const client = {
    post: jest.fn().mockResolvedValue({ id: '7' }),
    patch: jest.fn(),
    put: jest.fn(),
  };
  function sendValues(values) {
    return result.current(client, values);
  }
  async function failAttempt(values, statusCode) {
    const error = Object.assign(new Error('POST failed'), { statusCode });
    client.post.mockRejectedValueOnce(error);
    await expect(sendValues(values)).rejects.toBe(error);
  }
  return { client, sendValues, failAttempt };
}

function renderCreateRequest(options) {
  return bindMockClient(renderHook(() => useCreateRequest('/items', options)));
}

function renderAppendRequest() {
  return bindMockClient(renderHook(() => useAppendRequest('/items')));
}

function countIdempotencyKeys(client) {
  const keys = client.post.mock.calls.map(([, body]) => body.idempotencyKey);
  return new Set(keys).size;
}

describe('useCreateRequest', () => {
  test('sends no update when the same values are retried', async () => {
    const { client, sendValues, failAttempt } = renderCreateRequest();
    await failAttempt(BASKET);

    await sendValues(BASKET);

    expect(client.patch).not.toHaveBeenCalled();
  });

  test('keeps its key when the values are edited', async () => {
    const { client, sendValues, failAttempt } = renderCreateRequest();
    await failAttempt(BASKET);

    await sendValues(LARGE_BASKET);

    expect(countIdempotencyKeys(client)).toBe(1);
  });

  test('patches only the values edited after a lost reply', async () => {
    const { client, sendValues, failAttempt } = renderCreateRequest();
    await failAttempt(BASKET);

    await sendValues(LARGE_BASKET);

    expect(client.patch.mock.calls).toEqual([
      ['/items/7', { title: 'Large basket' }],
    ]);
  });

  test('patches an edit whose own first attempt also failed', async () => {
    const { client, sendValues, failAttempt } = renderCreateRequest();
    await failAttempt(BASKET);
    await failAttempt(LARGE_BASKET);

    await sendValues(LARGE_BASKET);

    expect(client.patch.mock.calls).toEqual([
      ['/items/7', { title: 'Large basket' }],
    ]);
  });

  test('sends all values when updateMethod is PUT', async () => {
    const { client, sendValues, failAttempt } = renderCreateRequest({
      updateMethod: 'PUT',
    });
    await failAttempt(BASKET);

    await sendValues(LARGE_BASKET);

    expect(client.put.mock.calls).toEqual([['/items/7', LARGE_BASKET]]);
  });

  test('sends no update after an attempt that the server rejected', async () => {
    const { client, sendValues, failAttempt } = renderCreateRequest();
    await failAttempt(BASKET, 422);

    await sendValues(LARGE_BASKET);

    expect(client.patch).not.toHaveBeenCalled();
  });
});

describe('useAppendRequest', () => {
  test('reuses the key when the same values are retried', async () => {
    const { client, sendValues, failAttempt } = renderAppendRequest();
    await failAttempt(BASKET);

    await sendValues(BASKET);

    expect(countIdempotencyKeys(client)).toBe(1);
  });

  test('reuses the key when the values are edited', async () => {
    const { client, sendValues, failAttempt } = renderAppendRequest();
    await failAttempt(BASKET);

    await sendValues(LARGE_BASKET);

    expect(countIdempotencyKeys(client)).toBe(1);
  });
});
