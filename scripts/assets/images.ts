import type { Page } from '@playwright/test'

import { PALETTES } from '@/mobile/theme/palettes'
import { LOGO_PATH, LOGO_VIEW_BOX_SIZE } from '@/mobile/ui/art/logo-geometry'

type ImageSpec = {
  size: number
  /** Side of the mark's view box as a fraction of `size`. */
  markScale: number
  markColor: string
  /** The image is transparent where no backdrop covers it. */
  backdrop?: { color: string; cornerRadius: number }
}

const { accent, background } = PALETTES.dark
// Android tints monochrome and notification icons through their alpha channel.
const TINTABLE_COLOR = '#ffffff'
// Keeps the mark inside the adaptive icon's safe zone, a circle of 66 dp on a canvas of 108 dp.
const ADAPTIVE_MARK_SCALE = 0.48

export const IMAGE_SPECS: Record<string, ImageSpec> = {
  icon: { size: 1024, markScale: 0.7, markColor: accent, backdrop: { color: background, cornerRadius: 0 } },
  'adaptive-icon': { size: 1024, markScale: ADAPTIVE_MARK_SCALE, markColor: accent },
  'monochrome-icon': { size: 1024, markScale: ADAPTIVE_MARK_SCALE, markColor: TINTABLE_COLOR },
  'splash-icon': { size: 1024, markScale: 0.8, markColor: accent },
  'notification-icon': { size: 96, markScale: 0.96, markColor: TINTABLE_COLOR },
  favicon: { size: 48, markScale: 0.8, markColor: accent, backdrop: { color: background, cornerRadius: 10 } },
}

const createSvg = ({ size, markScale, markColor, backdrop }: ImageSpec): string => {
  const markSize = size * markScale
  const margin = (size - markSize) / 2
  const transform = `translate(${margin} ${margin}) scale(${markSize / LOGO_VIEW_BOX_SIZE})`
  return `<svg width="${size}" height="${size}" style="position: fixed; inset: 0">
    ${backdrop ? `<rect width="100%" height="100%" rx="${backdrop.cornerRadius}" fill="${backdrop.color}"/>` : ''}
    <path d="${LOGO_PATH}" fill="${markColor}" transform="${transform}"/>
  </svg>`
}

/** Returns a PNG. Chromium omits the alpha channel of a fully opaque image, as the App Store requires of an icon. */
export const renderImage = async (page: Page, spec: ImageSpec): Promise<Buffer> => {
  await page.setViewportSize({ width: spec.size, height: spec.size })
  await page.setContent(createSvg(spec))
  return page.screenshot({ omitBackground: true })
}
