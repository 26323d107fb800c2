import { BusinessRuleError, ForbiddenError } from '../../lib/errors.js';
import { addUserRole, findUser, removeUserRole } from '../users/queries.js';
import { selectUnsettledPitches } from './deletion/queries.js';
import {
  closeJobs,
  closeProgrammes,
  pauseMentorProfile,
  unpublishBusiness,
} from './offers.js';
import { getAccount } from './service.js';

function assertMemberRole({ roleInitializers }, role) {
  if (!roleInitializers.has(role)) {
    throw new ForbiddenError(
      'ROLE_NOT_AVAILABLE',
      `Members cannot enable or disable the role ${role}`,
    );
  }
}

export async function enableRole(context, { userId, role }) {
  assertMemberRole(context, role);
  const initializeRole = context.roleInitializers.get(role);
  await context.db.transaction(async trx => {
    if (await addUserRole(trx, { userId, role })) {
      await initializeRole(context, trx, await findUser(trx, userId));
    }
  });
  return getAccount(context, { userId });
}

async function assertNoOpenSales({ db }, userId) {
  const order = await db('orders')
    .where({ sellerId: userId })
    .whereIn('status', ['paid', 'shipped'])
    .first('id');
  if (order) {
    throw new BusinessRuleError(
      'ROLE_HAS_OPEN_ORDERS',
      `Order ${order.id} of sellerId ${userId} is not delivered`,
    );
  }
}

async function assertNoUnsettledPitches(context, userId) {
  const pitch = await selectUnsettledPitches(context, userId).first('id');
  if (pitch) {
    throw new BusinessRuleError(
      'ROLE_HAS_OPEN_PITCHES',
      `Pitch ${pitch.id} of founderId ${userId} is not settled`,
    );
  }
}

async function closeSellerOffers(context, userId) {
  await assertNoOpenSales(context, userId);
  await context
    .db('listings')
    .where({ sellerId: userId })
    .update({ status: 'hidden' });
  await unpublishBusiness(context, userId);
}

/** Each function closes the offers of its role, or throws while other members' money depends on them. */
const ROLE_FINALIZERS = {
  seller: closeSellerOffers,
  mentor: pauseMentorProfile,
  employer: closeJobs,
  founder: assertNoUnsettledPitches,
  provider: closeProgrammes,
};

/** The role is removed last, so a failed request leaves no offer open without it and can be repeated. */
export async function disableRole(context, { userId, role }) {
  assertMemberRole(context, role);
  await ROLE_FINALIZERS[role](context, userId);
  await removeUserRole(context.db, { userId, role });
  return getAccount(context, { userId });
}
