import { computeHmac } from '../../lib/hmac.js';
import { sendNotification } from '../notifications/service.js';

/** Stores the HMAC of `deviceId`, and notifies an existing member who has not used that device before. */
export async function recordDevice(context, trx, { user, deviceId }) {
  const insertedRows = await trx('userDevices')
    .insert({
      userId: user.id,
      deviceHmac: computeHmac(context.config, 'device', deviceId),
    })
    .onConflict()
    .ignore()
    .returning('userId');
  if (insertedRows.length > 0 && user.profileCompletedAt) {
    await sendNotification(context, trx, {
      userId: user.id,
      type: 'device_signed_in',
    });
  }
}
