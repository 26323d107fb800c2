import { showSystemBanner } from './systemBanner';

// The browser prompts when a device is first used, so only an earlier denial is reported.
async function checkPermission(name) {
  return (
    name === 'notifications' ||
    (await navigator.permissions.query({ name })).state !== 'denied'
  );
}

export const permissions = {
  checkPermission,
  requestPermission: checkPermission,
  openSettings: () =>
    showSystemBanner(
      "Settings\nIn the preview, use the browser's site settings.",
    ),
};
