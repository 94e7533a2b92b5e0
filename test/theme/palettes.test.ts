import { describe, expect, test } from 'vitest'

import { PALETTES } from '@/mobile/theme/palettes'

/** Relative luminance as WCAG 2 defines it. */
const getLuminance = (hexColor: string) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
  }, 0)

const getContrastRatio = (...hexColors: [string, string]) => {
  const luminances = hexColors.map(getLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

// axe checks neither graphics nor SVG text.
describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  test.each([
    ['text', 4.5, ['background', 'card', 'accentSurface', 'successSurface', 'dangerSurface']],
    ['textMuted', 4.5, ['background', 'card', 'accentSurface']],
    ['accentText', 4.5, ['background', 'card', 'accentSurface']],
    ['success', 4.5, ['background', 'card', 'accentSurface', 'successSurface']],
    ['danger', 4.5, ['background', 'card', 'dangerSurface']],
    ['onAccent', 4.5, ['accent']],
    ['accentGraphic', 3, ['background', 'card', 'track']],
    ['outline', 3, ['background', 'card']],
  ] as const)('%s has a contrast of %d on %j', (token, minRatio, surfaces) => {
    expect(surfaces.filter(surface => getContrastRatio(palette[token], palette[surface]) < minRatio)).toEqual([])
  })
})
