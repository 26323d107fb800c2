// Compares the database with external state: the replies that clients received and the records of the gateway.
import { BOOKING_TRANSITIONS } from '@dandali/common/bookings.js';
import { ORDER_TRANSITIONS } from '@dandali/common/orders.js';
import { PITCH_TRANSITIONS } from '@dandali/common/pitches.js';
import { WITHDRAWAL_TRANSITIONS } from '@dandali/common/withdrawals.js';
import { fetchColumnValues } from '@dandali/server/src/lib/database.js';
import { findMoneyInvariantViolations } from '@dandali/server/src/modules/payments/invariants.js';
import { sendAsUser } from './requests.js';

// A status that is not listed is final.
const TRANSITIONS_BY_TABLE = {
  orders: ORDER_TRANSITIONS,
  bookings: BOOKING_TRANSITIONS,
  pitches: PITCH_TRANSITIONS,
  withdrawals: WITHDRAWAL_TRANSITIONS,
  backings: { pending: ['succeeded', 'cancelled'], succeeded: ['refunded'] },
  listings: { active: ['sold', 'hidden'] },
  payments: {},
  refunds: {},
  disputes: {},
};

function isStatusReachable(transitions, status, laterStatus) {
  const nextStatuses = transitions[status] ?? [];
  return (
    status === laterStatus ||
    nextStatuses.some(next => isStatusReachable(transitions, next, laterStatus))
  );
}

/** Returns a violation for each acknowledged row that is missing, or whose status cannot follow the acknowledged one. */
export async function findLostWrites({ db, acknowledgedWrites }) {
  const violations = [];
  for (const [table, transitions] of Object.entries(TRANSITIONS_BY_TABLE)) {
    const writes = acknowledgedWrites.filter(write => write.table === table);
    const rows = await db(table).select('id', 'status');
    const statusById = new Map(rows.map(row => [row.id, row.status]));
    for (const { id, status = statusById.get(id) } of writes) {
      if (
        !statusById.has(id) ||
        !isStatusReachable(transitions, status, statusById.get(id))
      ) {
        violations.push({
          invariant: `An acknowledged write to ${table} persists`,
          id,
        });
      }
    }
  }
  return violations;
}

function matchesGateway(payment, record) {
  const isCharged = record?.status === 'succeeded';
  if (isCharged !== (payment.status === 'succeeded')) {
    return false;
  }
  if (!payment.refundStatus) {
    return !record?.refundRequestCount;
  }
  if (record.refundOutcome === 'failed') {
    return payment.refundStatus !== 'pending';
  }
  return (
    payment.refundStatus === 'succeeded' && record.refundRequestCount === 1
  );
}

async function findGatewayMismatches({ db, paymentGateway }) {
  const payments = await db('payments')
    .leftJoin('refunds', 'refunds.id', 'payments.id')
    .select('payments.id', 'payments.status', {
      refundStatus: 'refunds.status',
    });
  return payments
    .filter(
      payment =>
        !matchesGateway(payment, paymentGateway.findRecord(payment.id)),
    )
    .map(payment => ({
      invariant:
        'Each charge is recorded, and each refund is paid once or waits for staff',
      ...payment,
      gatewayRecord: paymentGateway.findRecord(payment.id),
    }));
}

async function findBalanceMismatches(simulation) {
  const violations = [];
  for (const member of simulation.members.filter(user => !user.isSignedOut)) {
    const { balance } = await sendAsUser(simulation, member, 'GET /wallet');
    const deltas = await fetchColumnValues(
      simulation.db('coinLedger').where({ userId: member.id }),
      'delta',
    );
    if (balance !== deltas.reduce((sum, delta) => sum + delta, 0)) {
      violations.push({
        invariant: "A balance equals its ledger's sum",
        id: member.id,
      });
    }
  }
  return violations;
}

/** Returns `{ invariant, id }` for each violation that remains after `settleSimulation`. */
export async function findFinalViolations(simulation) {
  const { db, clock } = simulation;
  return [
    ...(await findMoneyInvariantViolations(db, {
      overdueTime: clock.getCurrentTime(),
    })),
    ...(await findLostWrites(simulation)),
    ...(await findGatewayMismatches(simulation)),
    ...(await findBalanceMismatches(simulation)),
  ];
}
