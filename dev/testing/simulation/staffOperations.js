import {
  OPEN_WITHDRAWAL_STATUSES,
  WITHDRAWAL_TRANSITIONS,
} from '@dandali/common/withdrawals.js';
import { pickItem, pickRow, recordWrite, sendAsUser } from './requests.js';

const NOTE = 'Checked against the records.';
const REPORT_TARGETS = [
  { targetType: 'listing', table: 'listings' },
  { targetType: 'pitch', table: 'pitches' },
  { targetType: 'mentor', table: 'mentorProfiles' },
];

/** Four members report an item. One may be its author, and three reports hide it. */
async function reportItem(simulation, { targetIndex, percent }) {
  const { targetType, table } = pickItem(REPORT_TARGETS, percent);
  const row = await pickRow(simulation.db(table), targetIndex);
  if (!row) {
    return;
  }
  for (const member of simulation.members.slice(0, 4)) {
    await sendAsUser(simulation, member, 'POST /reports', {
      targetType,
      targetId: row.id,
      reason: 'spam',
    });
  }
}

async function decideReports(simulation, { targetIndex, flag }) {
  const { db, members, moderator } = simulation;
  const report = await pickRow(
    db('reports').where({ status: 'open' }),
    targetIndex,
  );
  if (!report) {
    return;
  }
  const { targetType, targetId } = report;
  const url = `/staff/reports/${targetType}/${targetId}`;
  // A removed mentor never returns, so only one can be removed.
  const isRemovable = targetType !== 'mentor' || targetId === members[0].id;
  const { contentHash } = await sendAsUser(simulation, moderator, `GET ${url}`);
  await sendAsUser(simulation, moderator, `POST ${url}/decide`, {
    outcome: flag && isRemovable ? 'removed' : 'dismissed',
    contentHash,
    note: NOTE,
  });
}

async function decideWithdrawal(simulation, { targetIndex, percent }) {
  const { db, moderator } = simulation;
  const withdrawal = await pickRow(
    db('withdrawals').whereIn('status', OPEN_WITHDRAWAL_STATUSES),
    targetIndex,
  );
  if (withdrawal) {
    const status = pickItem(WITHDRAWAL_TRANSITIONS[withdrawal.status], percent);
    const reply = await sendAsUser(
      simulation,
      moderator,
      `PATCH /staff/withdrawals/${withdrawal.id}`,
      { status, note: NOTE },
    );
    recordWrite(
      simulation,
      'withdrawals',
      reply && { id: withdrawal.id, status },
    );
  }
}

async function resolveDispute(simulation, { targetIndex, flag }) {
  const { db, moderator } = simulation;
  const dispute = await pickRow(
    db('disputes').where({ status: 'open' }),
    targetIndex,
  );
  if (dispute) {
    const outcome = flag ? 'refunded' : 'released';
    const reply = await sendAsUser(
      simulation,
      moderator,
      `POST /staff/disputes/${dispute.id}/resolve`,
      { outcome, note: NOTE },
    );
    recordWrite(
      simulation,
      'disputes',
      reply && { id: dispute.id, status: outcome },
    );
  }
}

async function recordManualRefund(simulation, { targetIndex }) {
  const { db, moderator } = simulation;
  const refund = await pickRow(
    db('refunds').where({ status: 'failed' }),
    targetIndex,
  );
  if (refund) {
    const reply = await sendAsUser(
      simulation,
      moderator,
      `POST /staff/refunds/${refund.id}/complete`,
      { note: NOTE },
    );
    recordWrite(
      simulation,
      'refunds',
      reply && { id: refund.id, status: 'succeeded' },
    );
  }
}

function changeSuspension(simulation, { flag }) {
  const member = simulation.members.at(-2);
  member.isSignedOut ||= flag;
  const route = `POST /staff/members/${member.id}/${flag ? 'suspend' : 'reinstate'}`;
  return sendAsUser(simulation, simulation.moderator, route, { note: NOTE });
}

export const STAFF_OPERATIONS = [
  [reportItem, 2],
  [decideReports, 2],
  [changeSuspension, 1],
  [decideWithdrawal, 3],
  [resolveDispute, 3],
  [recordManualRefund, 1],
];
