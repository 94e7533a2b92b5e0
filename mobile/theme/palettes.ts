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
  /** Gold in both palettes. A fill that carries meaning has an `accentGraphic` edge. */
  accent: '#ffc300',
  onAccent: '#161200',
  /** Accented text; 4.5:1 against `background`, `card`, `accentSurface` and `textHighlight`. */
  accentText: '#ffc300',
  /** Accented strokes, edges and icons; 3:1 against `background` and `card`. */
  accentGraphic: '#ffc300',
  accentSurface: '#2e2710',
  /** Behind a key phrase. */
  textHighlight: 'transparent',
  success: '#4ade80',
  successSurface: '#14291c',
  danger: '#ff7a70',
  dangerSurface: '#331a18',
  scrim: 'rgba(0, 0, 0, 0.72)',
}

export type ColorToken = keyof typeof DARK_PALETTE
export type Palette = Record<ColorToken, string>

/** Gold lacks contrast on a light background, so it is only a fill here. Accented text and strokes are near-black. */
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
  accentText: '#171613',
  accentGraphic: '#26231b',
  accentSurface: '#ffeca8',
  textHighlight: '#ffdd66',
  success: '#0b7538',
  successSurface: '#ddf3e3',
  danger: '#b3261e',
  dangerSurface: '#fde7e4',
  scrim: 'rgba(23, 22, 19, 0.56)',
}

export const PALETTES: Record<ColorScheme, Palette> = { dark: DARK_PALETTE, light: LIGHT_PALETTE }
