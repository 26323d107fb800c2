import { showSystemBanner } from './systemBanner';

let pressListener = null;

export const notifications = {
  displayNotification: ({ title, body, payload }) =>
    showSystemBanner(`${title}\n${body}`, () => pressListener?.(payload)),
  cancelAllNotifications: () =>
    document
      .querySelectorAll('.system-banner')
      .forEach(banner => banner.remove()),
  subscribeToPresses(listener) {
    pressListener = listener;
    return () => {
      pressListener = null;
    };
  },
};
