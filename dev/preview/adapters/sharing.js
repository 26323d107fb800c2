import { showSystemBanner } from './systemBanner';

export const sharing = {
  copyText: text => navigator.clipboard.writeText(text),
  async shareText(message) {
    await navigator.clipboard.writeText(message);
    showSystemBanner(`Copied for sharing\n${message}`);
  },
};
