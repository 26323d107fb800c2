const BANNER_DURATION_MS = 4000;

/** Shows `text` in place of system UI that a phone would draw. */
export function showSystemBanner(text, onClick) {
  const banner = Object.assign(document.createElement('div'), {
    className: 'system-banner',
    role: 'status',
    textContent: text,
  });
  banner.addEventListener('click', () => {
    banner.remove();
    onClick?.();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
