export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, page: 40 } as const

export const RADII = { control: 4, card: 10, pill: 999 } as const

export const FONT_FAMILIES = {
  body: 'Saira_400Regular',
  strong: 'Saira_600SemiBold',
  display: 'SairaCondensed_700Bold',
} as const

export const MIN_TARGET_SIZE = 48
export const MAX_CONTENT_WIDTH = 640
