import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { createInputTensors } from '@/mobile/services/pose-camera/blazepose/model-io'
import { sampleLetterbox, sampleRegion, type RgbImage } from '@/mobile/services/pose-camera/blazepose/sample-region'

const WIDTH = 200
const HEIGHT = 120

/** Red holds x, green holds y and blue is 255; alpha and the row padding are 99. */
const createGradientImage = (bytesPerPixel: number): RgbImage => {
  const bytesPerRow = WIDTH * bytesPerPixel + 8
  const pixels = new Uint8Array(bytesPerRow * HEIGHT).fill(99)
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) pixels.set([x, y, 255], y * bytesPerRow + x * bytesPerPixel)
  }
  return { pixels, width: WIDTH, height: HEIGHT, bytesPerPixel, bytesPerRow }
}

describe('sampleLetterbox', () => {
  it.each([3, 4])('centers the image between black bars, at %i bytes per pixel', bytesPerPixel => {
    const { values } = sampleLetterbox(createGradientImage(bytesPerPixel), 1, createInputTensors().detector)
    let mismatchCount = 0
    for (let index = 0; index < 224 * 224; index++) {
      const x = (((index % 224) + 0.5) * WIDTH) / 224
      const y = ((Math.floor(index / 224) + 0.5) * WIDTH) / 224 - (WIDTH - HEIGHT) / 2
      const [red, green, blue] = values.slice(index * 3, index * 3 + 3).map(value => (value + 1) * 127.5)
      const isBlockMean = blue === 255 && Math.abs(red + 0.5 - x) < 0.51 && Math.abs(green + 0.5 - y) < 0.51
      const isPadding = red + green + blue === 0 && Math.min(x, y, WIDTH - x, HEIGHT - y) < 0.51
      if (!isBlockMean && !isPadding) mismatchCount++
    }
    expect(mismatchCount).toBe(0)
  })

  it('averages a checkerboard of single pixels to gray', () => {
    const pixels = new Uint8Array(301 * 301 * 3).map((_, index) => (Math.floor(index / 3) % 2) * 255)
    const image = { pixels, width: 301, height: 301, bytesPerPixel: 3, bytesPerRow: 903 }
    expect([...new Set(sampleLetterbox(image, 1, createInputTensors().detector).values)]).toEqual([expect.closeTo(0)])
  })
})

describe('sampleRegion', () => {
  it.each([3, 4])('matches the exact transform for any region, at %i bytes per pixel', bytesPerPixel => {
    const image = createGradientImage(bytesPerPixel)
    const tensor = createInputTensors().landmarker
    const center = fc.integer({ min: -100, max: 300 })
    const edge = fc.oneof(fc.constant(0), fc.integer({ min: -600, max: 600 }), fc.integer({ min: -150, max: 150 }))
    const regions = fc.record({ centerX: center, centerY: center, edgeX: edge, edgeY: edge })

    fc.assert(
      fc.property(regions, region => {
        sampleRegion(image, region, 1, tensor)
        let mismatchCount = 0
        for (let index = 0; index < 256 * 256; index++) {
          const u = ((index % 256) + 0.5) / 256 - 0.5
          const v = ((index >> 8) + 0.5) / 256 - 0.5
          const x = region.centerX + u * region.edgeX - v * region.edgeY
          const y = region.centerY + u * region.edgeY + v * region.edgeX
          const red = tensor.values[index * 3] * 255
          const green = tensor.values[index * 3 + 1] * 255
          const blue = tensor.values[index * 3 + 2] * 255
          const isNearestPixel = blue === 255 && Math.abs(red + 0.5 - x) < 0.51 && Math.abs(green + 0.5 - y) < 0.51
          const isPadding = red + green + blue === 0 && Math.min(x, y, WIDTH - x, HEIGHT - y) < 0.01
          if (!isNearestPixel && !isPadding) mismatchCount++
        }
        expect(mismatchCount).toBe(0)
      }),
      { seed: 1, numRuns: 30 }
    )
  })
})
