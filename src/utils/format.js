import i18next from 'i18next';

const MAX_BADGE_COUNT = 99;

export function formatNumber(value) {
  return i18next.t('format.number', { value });
}

/** "7" or "99+" */
export function formatBadgeCount(count) {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export function formatFileSize(byteCount) {
  const kilobytes = Math.ceil(byteCount / 1024);
  if (kilobytes < 1024) {
    return i18next.t('format.kilobytes', { value: kilobytes });
  }
  return i18next.t('format.megabytes', { value: kilobytes / 1024 });
}

/** Joins the non-empty parts of a metadata line: "Kijani Labs · Kenya". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

function padDigits(value) {
  return String(value).padStart(2, '0');
}

/** "4:05" or "1:04:05" */
export function formatDuration(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padDigits(Math.floor(totalSeconds) % 60);
  return hours > 0
    ? `${hours}:${padDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}
