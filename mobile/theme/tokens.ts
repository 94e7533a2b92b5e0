export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, page: 40 } as const

export const RADII = { control: 4, card: 10, pill: 999 } as const

export const FONT_FAMILIES = {
  body: 'Saira_400Regular',
  strong: 'Saira_600SemiBold',
  display: 'SairaCondensed_700Bold',
} as const

/** Font sizes, each with its line height. */
export const TEXT_SIZES = {
  caption: { fontSize: 12, lineHeight: 18 },
  small: { fontSize: 14, lineHeight: 20 },
  button: { fontSize: 15, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 24 },
  heading: { fontSize: 22, lineHeight: 28 },
  numeral: { fontSize: 26, lineHeight: 32 },
  title: { fontSize: 28, lineHeight: 34 },
  large: { fontSize: 30, lineHeight: 36 },
  display: { fontSize: 42, lineHeight: 44 },
  hero: { fontSize: 60, lineHeight: 72 },
} as const

/** The most that the system's text size enlarges a text with `isScaleCapped`. */
export const CAPPED_FONT_SCALE = 1.4

export const DURATIONS_MS = { stagger: 60, rep: 140, enter: 280, grow: 700, celebrate: 1100 } as const

export const MIN_TARGET_SIZE = 48
export const MAX_CONTENT_WIDTH = 640
