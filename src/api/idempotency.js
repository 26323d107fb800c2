import { nanoid } from 'nanoid/non-secure';
import { useRef, useState } from 'react';
import { pickChangedValues } from '../utils/changes';

/** Returns a key that stays the same for every submission attempt of the calling form. */
export function useIdempotencyKey() {
  const [idempotencyKey] = useState(nanoid);
  return idempotencyKey;
}

function isClientError({ statusCode }) {
  return statusCode >= 400 && statusCode < 500;
}

/**
 * Returns the `sendRequest` of a form that creates one editable item under `path`.
 * The server ignores the values of a repeated key, so edits made between attempts follow as an update.
 * `updateMethod` is 'PATCH', which sends the changed values, or 'PUT', which sends all of them.
 */
export function useCreateRequest(path, { updateMethod = 'PATCH' } = {}) {
  const idempotencyKey = useIdempotencyKey();
  // The values of each attempt that the server may have stored.
  const attemptsRef = useRef([]);

  async function createItem(client, values) {
    attemptsRef.current.push(values);
    try {
      return await client.post(path, { ...values, idempotencyKey });
    } catch (error) {
      if (isClientError(error)) {
        attemptsRef.current.pop();
      }
      throw error;
    }
  }

  return async function sendRequest(client, values) {
    const changes = {};
    for (const attemptValues of attemptsRef.current) {
      Object.assign(changes, pickChangedValues(values, attemptValues));
    }
    const item = await createItem(client, values);
    if (Object.keys(changes).length === 0) {
      return item;
    }
    const itemPath = `${path}/${item.id}`;
    return updateMethod === 'PUT'
      ? client.put(itemPath, values)
      : client.patch(itemPath, changes);
  };
}

/**
 * Returns the `sendRequest` of a form that appends an immutable item under `path`.
 * If an attempt with other values was stored, the server answers IDEMPOTENCY_KEY_REUSED and stores no second item.
 */
export function useAppendRequest(path) {
  const idempotencyKey = useIdempotencyKey();
  return (client, values) => client.post(path, { ...values, idempotencyKey });
}
