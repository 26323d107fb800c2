import { showSystemBanner } from './systemBanner';

// setTimeout fires immediately for a longer delay.
const MAX_DELAY_MS = 2 ** 31 - 1;

let pressListener = null;
let timers = [];

function displayNotification({ title, body, payload }) {
  showSystemBanner(`${title}\n${body}`, () => pressListener?.(payload));
}

function replaceScheduledNotifications(scheduledNotifications) {
  timers.forEach(timer => clearTimeout(timer));
  timers = [];
  for (const notification of scheduledNotifications) {
    const delayMs = notification.timestampMs - Date.now();
    if (delayMs > 0 && delayMs <= MAX_DELAY_MS) {
      timers.push(setTimeout(displayNotification, delayMs, notification));
    }
  }
}

export const notifications = {
  displayNotification,
  replaceScheduledNotifications,
  cancelAllNotifications() {
    replaceScheduledNotifications([]);
    document
      .querySelectorAll('.system-banner')
      .forEach(banner => banner.remove());
  },
  subscribeToPresses(listener) {
    pressListener = listener;
    return () => {
      pressListener = null;
    };
  },
};
