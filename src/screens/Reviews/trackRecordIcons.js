/** The IconCircle props for each of TRACK_RECORD_PARTS. */
export const TRACK_RECORD_ICONS = {
  rating: { name: 'star-outline', tone: 'warning' },
  orderCount: { name: 'package-variant-closed-check' },
  sessionCount: { name: 'video-outline' },
  hireCount: { name: 'briefcase-check-outline' },
  fundedPitchCount: { name: 'lightbulb-on-outline' },
};
