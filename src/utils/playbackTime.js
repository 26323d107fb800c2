import i18next from 'i18next';

function roundToMinutes(seconds) {
  return Math.max(1, Math.round(seconds / 60));
}

/** "24 min" */
export function formatAudioDuration(seconds) {
  return i18next.t('player.duration', { minutes: roundToMinutes(seconds) });
}

/** "18 min left" */
export function formatRemainingTime(seconds) {
  return i18next.t('player.remaining', { minutes: roundToMinutes(seconds) });
}
