import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dandali/server/src/lib/time.js';
import { MAX_REFUND_ATTEMPT_COUNT } from '@dandali/server/src/modules/payments/refunds.js';
import { pickItem } from './requests.js';

// Most equal a timeout, so that steps also happen exactly at deadlines.
const CLOCK_JUMPS_MS = [
  MINUTE_MS,
  14 * MINUTE_MS,
  15 * MINUTE_MS,
  HOUR_MS,
  DAY_MS,
  2 * DAY_MS,
  14 * DAY_MS,
];
// Longer than any timeout or pitch of the simulation.
const SETTLEMENT_JUMP_MS = 40 * DAY_MS;
// A purchase may need a poll, a timeout and every refund attempt, and each gateway method may lose one reply.
const SETTLEMENT_ROUND_COUNT = MAX_REFUND_ATTEMPT_COUNT + 5;

function advanceClock({ clock }, { targetIndex }) {
  clock.advanceTime(pickItem(CLOCK_JUMPS_MS, targetIndex));
}

async function advanceToNextBooking({ db, clock }) {
  const booking = await db('bookings')
    .where({ status: 'confirmed' })
    .where('startAt', '>', clock.getCurrentTime())
    .orderBy('startAt')
    .first();
  // A concurrent step may have advanced the clock further.
  if (booking?.startAt > clock.getCurrentTime()) {
    clock.setTime(booking.startAt);
  }
}

async function runTasks({ periodicTasks, runTask }) {
  for (const task of periodicTasks) {
    await runTask(task);
  }
}

/** Lets every deadline pass and runs the tasks, with no further action by members or staff. */
export async function settleSimulation(simulation) {
  for (let index = 0; index < SETTLEMENT_ROUND_COUNT; index++) {
    simulation.clock.advanceTime(SETTLEMENT_JUMP_MS);
    await runTasks(simulation);
  }
}

export const TIME_OPERATIONS = [
  [advanceClock, 3],
  [advanceToNextBooking, 2],
  [runTasks, 4],
];
