import type { InputTensor } from './model-io'

/** 8-bit pixels whose first three channels are red, green and blue. `pixels` starts at the top left pixel. */
export type RgbImage = { pixels: Uint8Array; width: number; height: number; bytesPerPixel: number; bytesPerRow: number }

/** A square in image pixels. (`edgeX`, `edgeY`) runs along its top edge, so it gives both size and rotation. */
export type Region = { centerX: number; centerY: number; edgeX: number; edgeY: number }

/** Coordinates in the pixel loop are 16.16 fixed point. */
const FIXED_ONE = 65536

/** The first column at which `start + column * step` lies in [0, limit). */
const getFirstColumn = (start: number, step: number, limit: number): number => {
  'worklet'
  if (step === 0) return start >= 0 && start < limit ? -Infinity : Infinity
  return Math.ceil(((step > 0 ? 0 : limit - 1) - start) / step)
}

/**
 * Fills `tensor` with `region` of `image` by nearest-neighbour sampling, with black outside the image. Each row is
 * clipped first, so the pixel loop has no branch, call or floating-point operation: Hermes interprets it.
 */
export const sampleRegion = (image: RgbImage, region: Region, tensor: InputTensor): void => {
  'worklet'
  const { pixels, bytesPerPixel, bytesPerRow } = image
  const { size, bits, bitsByByte } = tensor
  const limitX = image.width * FIXED_ONE
  const limitY = image.height * FIXED_ONE
  const stepX = Math.round((region.edgeX / size) * FIXED_ONE) | 0
  const stepY = Math.round((region.edgeY / size) * FIXED_ONE) | 0
  const originX = Math.round(region.centerX * FIXED_ONE - ((size - 1) / 2) * (stepX - stepY))
  const originY = Math.round(region.centerY * FIXED_ONE - ((size - 1) / 2) * (stepX + stepY))

  bits.fill(bitsByByte[0] as number)
  for (let row = 0; row < size; row++) {
    const rowX = originX - row * stepY
    const rowY = originY + row * stepX
    const firstColumn = Math.max(0, getFirstColumn(rowX, stepX, limitX), getFirstColumn(rowY, stepY, limitY))
    const lastColumn = Math.min(size - 1, -getFirstColumn(rowX, -stepX, limitX), -getFirstColumn(rowY, -stepY, limitY))
    if (firstColumn > lastColumn) continue

    let x = (rowX + firstColumn * stepX) | 0
    let y = (rowY + firstColumn * stepY) | 0
    const endIndex = ((row * size + lastColumn + 1) * 3) | 0
    for (let index = ((row * size + firstColumn) * 3) | 0; index < endIndex; index += 3) {
      const offset = (y >> 16) * bytesPerRow + (x >> 16) * bytesPerPixel
      bits[index] = bitsByByte[pixels[offset] as number] as number
      bits[index + 1] = bitsByByte[pixels[offset + 1] as number] as number
      bits[index + 2] = bitsByByte[pixels[offset + 2] as number] as number
      x += stepX
      y += stepY
    }
  }
}
