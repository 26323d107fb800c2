import { formatLongDate, formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { formatLocation } from '../Shop/listingLabels';

const REGULAR_STATUSES = ['pending_payment', 'paid', 'shipped', 'delivered'];

export const STATUS_TONES = {
  pending_payment: 'warning',
  paid: 'primary',
  shipped: 'primary',
  delivered: 'success',
  cancelled: 'neutral',
  refunded: 'neutral',
};

/** Nothing is paid for a free order, and nothing is shipped for pickup. */
export function getStatusLabel(t, order, status = order.status) {
  if (order.totalMinor === 0 && status === 'paid') {
    return t('orders.statuses.confirmed');
  }
  if (order.totalMinor === 0 && status === 'refunded') {
    return t('orders.statuses.cancelled');
  }
  return t(`orders.statuses.${status}`, { context: order.fulfilment });
}

/** Returns the steps for StepTracker. A cancelled or refunded order ends where it stopped. */
export function listOrderSteps(t, order) {
  const { statusDates } = order;
  const statuses = order.cancellationReason
    ? [...REGULAR_STATUSES.filter(status => statusDates[status]), order.status]
    : REGULAR_STATUSES;
  return statuses.map(status => ({
    label:
      status === 'pending_payment'
        ? t('orders.placed')
        : getStatusLabel(t, order, status),
    time: statusDates[status],
  }));
}

/** Returns the text for the status of `order` and the viewer's next step. */
export function describeOrderProgress(t, order) {
  const { role, status, cancellationReason, dueAt } = order;
  const { name } = order.counterparty;
  if (cancellationReason) {
    return t(`orders.cancellationReasons.${cancellationReason}`, {
      name,
      context: role,
    });
  }
  if (order.isDisputed) {
    return t('orders.progress.disputed');
  }
  return t(`orders.progress.${role}.${status}`, {
    name,
    context: order.fulfilment,
    ...(dueAt && { date: formatLongDate(dueAt), time: formatTime(dueAt) }),
  });
}

export function formatPickupLocations(items) {
  return joinDetails(...new Set(items.map(formatLocation)));
}
