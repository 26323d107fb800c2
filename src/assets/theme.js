const SHARED_COLORS = {
  brand: '#075CAB',
  coin: '#F5B324',
  onCoin: '#8A5300',
  heroStart: '#075CAB',
  heroEnd: '#003A70',
  onHero: '#FFFFFF',
  heroHighlight: 'rgba(255, 255, 255, 0.16)',
  heroShade: 'rgba(0, 20, 45, 0.3)',
  // Behind full-screen photos and video.
  mediaBackground: '#000000',
  // Behind white controls and text on top of video.
  mediaOverlay: 'rgba(8, 14, 22, 0.7)',
  badge: '#C62828',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.16)',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  primary: '#075CAB',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E7F0FA',
  background: '#F7F8FA',
  surface: '#FFFFFF',
  surfaceVariant: '#EEF0F3',
  surfaceRaised: '#FFFFFF',
  border: '#E3E6EB',
  outline: '#8A9099',
  text: '#212121',
  textSecondary: '#5F6368',
  success: '#1E7B3C',
  successContainer: '#E6F4EA',
  warning: '#8A5300',
  warningContainer: '#FFF4DC',
  star: '#CC8200',
  error: '#C62828',
  errorContainer: '#FDECEA',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  primary: '#8EC2F5',
  onPrimary: '#062A4D',
  primaryContainer: '#16304B',
  background: '#111418',
  surface: '#1B1F25',
  surfaceVariant: '#272C34',
  surfaceRaised: '#3A414B',
  border: '#2D333B',
  outline: '#6F7782',
  text: '#E8EAED',
  textSecondary: '#A9B0B8',
  success: '#7FD49A',
  successContainer: '#14301E',
  warning: '#F5C65B',
  warningContainer: '#3A2C0D',
  star: '#F5B324',
  error: '#F2A09A',
  errorContainer: '#3D1A18',
};

/** Pairs of colour tokens for tags, icon circles and notices. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
};

/** Backgrounds for initials. Each has a contrast of at least 4.5 with white. */
export const MONOGRAM_COLORS = [
  '#0B7A6B',
  '#B4491F',
  '#5B3FA8',
  '#075CAB',
  '#A62E63',
  '#4F6B1E',
  '#8A5300',
];

export const TYPOGRAPHY = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  chip: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
};

export const PAGE_MARGIN = 16;
export const CARD_GAP = 12;
export const RADIUS = { card: 12, hero: 16, sheet: 24, pill: 999 };
export const CONTROL_HEIGHT = 48;
export const TOUCH_TARGET = 44;
