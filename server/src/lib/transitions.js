import { canTransition } from '@dandali/common/transitions.js';
import { ConflictError } from './errors.js';

export function assertTransition(transitions, currentStatus, nextStatus) {
  if (!canTransition(transitions, currentStatus, nextStatus)) {
    throw new ConflictError(
      'INVALID_TRANSITION',
      `Status cannot change from ${currentStatus} to ${nextStatus}`,
      { currentStatus },
    );
  }
}
