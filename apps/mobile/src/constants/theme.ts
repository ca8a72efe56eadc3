import type { TextStyle, ViewStyle } from 'react-native';

/** Dark only. Pure white means "press me" or "selected"; hue is kept for levels and pixel art. */
export const colour = {
  base: '#08080A',
  sunken: '#0F0F12',
  panel: '#16161A',
  raised: '#1E1E23',
  /** A fill that lets a glow show through. */
  veil: 'rgba(255, 255, 255, 0.06)',
  veilStrong: 'rgba(255, 255, 255, 0.12)',
  frost: 'rgba(18, 18, 22, 0.78)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  hairline: 'rgba(255, 255, 255, 0.10)',
  /** The edge of a control: 3:1 against every fill. */
  outline: '#71717A',
  text: '#F5F5F7',
  muted: '#A1A1AA',
  action: '#FFFFFF',
  onAction: '#0A0A0B',
  danger: '#FB7185',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;

export const corner = { sm: 10, md: 14, lg: 20, xl: 28, pill: 999 } as const;

/** The two cuts are separate families, so never set `fontWeight`. */
export const font = { regular: 'ComicRelief_400Regular', bold: 'ComicRelief_700Bold' } as const;

export const typeScale = {
  hero: { fontFamily: font.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  heading: { fontFamily: font.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  title: { fontFamily: font.bold, fontSize: 20, lineHeight: 26 },
  lead: { fontFamily: font.bold, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: font.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: font.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: font.bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

/** The least that a thumb can hit, in points. */
export const TAP_SIZE = 44;
export const DOCK_HEIGHT = 62;

export const layout = {
  screen: { flex: 1, backgroundColor: colour.base },
  /** Keeps a phone's line length on tablets and desktop browsers. */
  column: { width: '100%', maxWidth: 560, alignSelf: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  centred: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
} as const satisfies Record<string, ViewStyle>;
