export type ColorScheme = 'dark' | 'light'

const DARK_PALETTE = {
  background: '#121212',
  card: '#1e1e1e',
  border: '#2a2a2a',
  /** Unfilled part of a bar, ring or square. */
  track: '#363636',
  /** Boundary of a control; 3:1 against `background` and `card`. */
  outline: '#7c7c7c',
  text: '#ffffff',
  textMuted: '#adadad',
  /** Fill behind `onAccent`. */
  accent: '#ffc300',
  onAccent: '#161200',
  /** Gold for text; 4.5:1 against `background`, `card` and `accentSurface`. */
  accentText: '#ffc300',
  /** Gold for strokes, bars and icons; 3:1 against `background` and `card`. */
  accentGraphic: '#ffc300',
  accentSurface: '#2e2710',
  success: '#4ade80',
  successSurface: '#14291c',
  danger: '#ff7a70',
  dangerSurface: '#331a18',
  scrim: 'rgba(0, 0, 0, 0.72)',
}

export type ColorToken = keyof typeof DARK_PALETTE
export type Palette = Record<ColorToken, string>

const LIGHT_PALETTE: Palette = {
  background: '#f4f3ef',
  card: '#ffffff',
  border: '#e0ded6',
  track: '#dddacf',
  outline: '#858278',
  text: '#171613',
  textMuted: '#5c5a52',
  accent: '#ffc300',
  onAccent: '#161200',
  accentText: '#7a5a00',
  accentGraphic: '#b08100',
  accentSurface: '#fff3c9',
  success: '#146c36',
  successSurface: '#ddf3e3',
  danger: '#b3261e',
  dangerSurface: '#fde7e4',
  scrim: 'rgba(23, 22, 19, 0.56)',
}

export const PALETTES: Record<ColorScheme, Palette> = { dark: DARK_PALETTE, light: LIGHT_PALETTE }
