import { isDeepStrictEqual } from 'node:util';
import { ConflictError } from './errors.js';

/** Rejects a repeated idempotency key whose `requestValues` differ from the stored row, instead of ignoring the edits. */
export function assertSameRequest(storedRow, requestValues) {
  const changedFields = Object.keys(requestValues).filter(
    field => !isDeepStrictEqual(storedRow[field], requestValues[field]),
  );
  if (changedFields.length > 0) {
    throw new ConflictError(
      'IDEMPOTENCY_KEY_REUSED',
      `idempotencyKey was used for ${storedRow.id} with different ${changedFields.join(', ')}`,
    );
  }
}
