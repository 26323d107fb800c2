import { USD_RATE_MICROS } from '@dandali/common/exchange.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { notifyStaff } from '../notifications/staff.js';
import { getExchangeRates, saveExchangeRates } from '../payments/rates.js';
import { logStaffAction } from '../users/staff.js';

const MAX_REMINDER_LEAD_DAYS = 2;

/** Returns the instant up to which an expiry counts as due for renewal. */
export function getRenewalCutoffTime({ clock, config }) {
  const leadDays = Math.min(
    MAX_REMINDER_LEAD_DAYS,
    config.EXCHANGE_RATE_TTL_DAYS / 2,
  );
  return addMilliseconds(clock.getCurrentTime(), leadDays * DAY_MS);
}

function getRateStatus(context, { expiresAt }) {
  if (expiresAt <= context.clock.getCurrentTime()) {
    return 'expired';
  }
  return expiresAt <= getRenewalCutoffTime(context) ? 'expiring' : 'current';
}

/** Returns every rate in one page, those that expire first at the top. ISO 4217 bounds the row count. */
export async function listExchangeRates(context) {
  const rows = await context
    .db('exchangeRates')
    .orderBy(['expiresAt', 'currency']);
  return {
    items: rows.map(row => ({ ...row, status: getRateStatus(context, row) })),
    nextCursor: null,
  };
}

/** "1 USD = 1550 → 1600 NGN". Staff read the log in any language, so the text has no words. */
function formatRateChange(currency, ratesMicros) {
  const rates = ratesMicros
    .filter(Boolean)
    .map(rateMicros => rateMicros / USD_RATE_MICROS);
  return `1 USD = ${rates.join(' → ')} ${currency}`;
}

export async function updateExchangeRate(
  context,
  { staffId, currency, rateMicros },
) {
  await context.db.transaction(async trx => {
    const previousRate = await trx('exchangeRates').where({ currency }).first();
    await saveExchangeRates(context, trx, { [currency]: rateMicros });
    await logStaffAction(context, trx, {
      actorId: staffId,
      action: 'exchange_rate_updated',
      targetId: currency,
      reason: formatRateChange(currency, [
        previousRate?.rateMicros,
        rateMicros,
      ]),
    });
  });
  context.io.emit('rates:changed', {
    currency,
    exchangeRates: await getExchangeRates(context, context.db),
  });
}

export function remindStaffOfExpiringRates(context) {
  return context.db.transaction(async trx => {
    const count = await trx('exchangeRates')
      .where({ remindedAt: null })
      .where('expiresAt', '<=', getRenewalCutoffTime(context))
      .update({ remindedAt: context.clock.getCurrentTime() });
    if (count > 0) {
      await notifyStaff(context, trx, {
        type: 'rates_expiring',
        params: { count },
      });
    }
  });
}
