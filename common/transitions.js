/** `transitions` maps each status to the statuses that may follow it. */
export function canTransition(transitions, currentStatus, nextStatus) {
  return transitions[currentStatus].includes(nextStatus);
}
