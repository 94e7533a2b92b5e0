import type { RgbImage } from './sample-region'

const GRID_SIZE = 24
/** A lamp or a window that covers less than the remaining share of the frame does not make it bright. */
const BRIGHTNESS_QUANTILE = 0.95
const TARGET_BRIGHTNESS = 0.8
const MAX_GAIN = 8

/** The level of the frame's bright parts, from 0 to 1, in the green channel. */
export const measureBrightness = ({ pixels, width, height, bytesPerPixel, bytesPerRow }: RgbImage): number => {
  'worklet'
  const levels = new Uint8Array(GRID_SIZE * GRID_SIZE)
  for (let row = 0; row < GRID_SIZE; row++) {
    const rowOffset = ((((row + 0.5) * height) / GRID_SIZE) | 0) * bytesPerRow
    for (let column = 0; column < GRID_SIZE; column++) {
      const offset = rowOffset + ((((column + 0.5) * width) / GRID_SIZE) | 0) * bytesPerPixel
      levels[row * GRID_SIZE + column] = pixels[offset + 1] as number
    }
  }
  return (levels.sort()[Math.floor(BRIGHTNESS_QUANTILE * levels.length)] as number) / 255
}

/** The factor that gives a frame of `brightness` the exposure of a well-lit one. */
export const getGain = (brightness: number): number => {
  'worklet'
  return Math.min(Math.max(TARGET_BRIGHTNESS / brightness, 1), MAX_GAIN)
}
