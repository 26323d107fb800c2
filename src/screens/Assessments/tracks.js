import { TRACKS } from '@dandali/common/assessments.js';
import i18next from 'i18next';

export const TRACK_ICONS = {
  frontend: 'code-tags',
  design: 'palette-outline',
  sales: 'handshake-outline',
  data: 'chart-box-outline',
  marketing: 'bullhorn-outline',
  support: 'headset',
};

export function getTrackName(track) {
  return i18next.t(`assessments.tracks.${track}.name`);
}

export function listTrackOptions() {
  return TRACKS.map(value => ({ value, label: getTrackName(value) }));
}
