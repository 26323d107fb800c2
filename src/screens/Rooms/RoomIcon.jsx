import { IconCircle } from '../../components';

const ICON_CIRCLES = {
  chat: { name: 'forum-outline', tone: 'primary' },
  work: { name: 'briefcase-outline', tone: 'warning' },
  code: { name: 'code-tags', tone: 'success' },
  shop: { name: 'storefront-outline', tone: 'warning' },
  travel: { name: 'airplane-takeoff', tone: 'primary' },
  design: { name: 'palette-outline', tone: 'error' },
  money: { name: 'hand-coin-outline', tone: 'warning' },
  farming: { name: 'sprout-outline', tone: 'success' },
  study: { name: 'school-outline', tone: 'primary' },
  laptop: { name: 'laptop', tone: 'primary' },
  health: { name: 'heart-pulse', tone: 'error' },
  music: { name: 'music-note-outline', tone: 'success' },
};

/** `icon` is one of ROOM_ICONS. A value from a newer server gets the default. */
export function RoomIcon({ icon, size = 46 }) {
  return (
    <IconCircle {...(ICON_CIRCLES[icon] ?? ICON_CIRCLES.chat)} size={size} />
  );
}
