/* eslint-disable @typescript-eslint/no-non-null-assertion -- Clipping keeps every index of the pixel loops in range. */
import type { InputTensor } from './model-io'
import type { Region } from './region'

/** 8-bit pixels whose first three channels are red, green and blue. `pixels` starts at the top left pixel. */
export type RgbImage = { pixels: Uint8Array; width: number; height: number; bytesPerPixel: number; bytesPerRow: number }

/**
 * Hermes interprets the pixel loops, so they have no branch, call or floating-point operation: rows are clipped in
 * advance, and coordinates are 16.16 fixed point.
 */
const FIXED_ONE = 65536

/**
 * The first column at which `start + column * step` lies in [0, limit). Negating both `step` and the result gives the
 * last such column.
 */
const getFirstColumn = (start: number, step: number, limit: number): number => {
  'worklet'
  if (step === 0) return start >= 0 && start < limit ? -Infinity : Infinity
  return Math.ceil(((step > 0 ? 0 : limit - 1) - start) / step)
}

/** Sets the lookup table of `tensor` for `gain`, and all of its pixels to black. */
const resetTensor = ({ bits, bitsBySum, valuesBySum, minValue }: InputTensor, gain: number): void => {
  'worklet'
  const step = ((1 - minValue) * gain) / (valuesBySum.length - 1)
  valuesBySum.fill(1)
  for (let sum = 0; minValue + sum * step < 1; sum++) valuesBySum[sum] = minValue + sum * step
  bits.fill(bitsBySum[0] as number)
}

/** Views that start at the red, green and blue byte of the pixel at `offset`; each saves an addition for every read. */
const getChannelViews = (pixels: Uint8Array, offset: number): [Uint8Array, Uint8Array, Uint8Array] => {
  'worklet'
  return [pixels.subarray(offset), pixels.subarray(offset + 1), pixels.subarray(offset + 2)]
}

/** The square that holds all of `image`, centered between black bars. */
export const getLetterboxRegion = ({ width, height }: RgbImage): Region => {
  'worklet'
  return { centerX: width / 2, centerY: height / 2, edgeX: Math.max(width, height), edgeY: 0 }
}

/** Fills `tensor`, whose `sampleCount` is 4, with the letterboxed `image` times `gain`, averaging 2 × 2 pixels for each. */
export const sampleLetterbox = (image: RgbImage, gain: number, tensor: InputTensor): InputTensor => {
  'worklet'
  const { pixels, width, height, bytesPerPixel, bytesPerRow } = image
  const { size, bits, bitsBySum } = tensor
  const [r0, g0, b0] = getChannelViews(pixels, 0)
  const [r1, g1, b1] = getChannelViews(pixels, bytesPerPixel)
  const [r2, g2, b2] = getChannelViews(pixels, bytesPerRow)
  const [r3, g3, b3] = getChannelViews(pixels, bytesPerRow + bytesPerPixel)
  // A block is addressed by its top left pixel, so the last row and column start none.
  const limitX = (width - 1) * FIXED_ONE
  const limitY = (height - 1) * FIXED_ONE
  const step = Math.round((Math.max(width, height) / size) * FIXED_ONE) | 0
  const originX = (limitX - (size - 1) * step) >> 1
  const originY = (limitY - (size - 1) * step) >> 1
  const firstColumn = Math.max(0, getFirstColumn(originX, step, limitX))
  const lastColumn = Math.min(size - 1, -getFirstColumn(originX, -step, limitX))

  resetTensor(tensor, gain)
  for (let row = 0, y = originY; row < size && y < limitY; row++, y += step) {
    if (y < 0) continue
    const rowOffset = (y >> 16) * bytesPerRow
    const endIndex = ((row * size + lastColumn + 1) * 3) | 0
    let x = (originX + firstColumn * step) | 0
    for (let index = ((row * size + firstColumn) * 3) | 0; index < endIndex; index += 3) {
      const offset = rowOffset + (x >> 16) * bytesPerPixel
      bits[index] = bitsBySum[r0[offset]! + r1[offset]! + r2[offset]! + r3[offset]!]!
      bits[index + 1] = bitsBySum[g0[offset]! + g1[offset]! + g2[offset]! + g3[offset]!]!
      bits[index + 2] = bitsBySum[b0[offset]! + b1[offset]! + b2[offset]! + b3[offset]!]!
      x += step
    }
  }
  return tensor
}

/** Fills `tensor`, whose `sampleCount` is 1, with the nearest pixels of `region` times `gain`; black outside the image. */
export const sampleRegion = (image: RgbImage, region: Region, gain: number, tensor: InputTensor): InputTensor => {
  'worklet'
  const { pixels, bytesPerPixel, bytesPerRow } = image
  const { size, bits, bitsBySum } = tensor
  const [red, green, blue] = getChannelViews(pixels, 0)
  const limitX = image.width * FIXED_ONE
  const limitY = image.height * FIXED_ONE
  const stepX = Math.round((region.edgeX / size) * FIXED_ONE) | 0
  const stepY = Math.round((region.edgeY / size) * FIXED_ONE) | 0
  const originX = Math.round(region.centerX * FIXED_ONE - ((size - 1) / 2) * (stepX - stepY))
  const originY = Math.round(region.centerY * FIXED_ONE - ((size - 1) / 2) * (stepX + stepY))

  resetTensor(tensor, gain)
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
      bits[index] = bitsBySum[red[offset]!]!
      bits[index + 1] = bitsBySum[green[offset]!]!
      bits[index + 2] = bitsBySum[blue[offset]!]!
      x += stepX
      y += stepY
    }
  }
  return tensor
}
