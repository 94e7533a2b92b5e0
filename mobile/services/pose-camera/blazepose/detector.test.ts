import { describe, expect, it } from 'vitest'

import { decodeBodyRegions, writeDetectorInput } from './detector'
import { createInputTensors } from './model-io'

const WHITE_IMAGE = {
  pixels: new Uint8Array(448 * 224 * 3).fill(255),
  width: 448,
  height: 224,
  bytesPerPixel: 3,
  bytesPerRow: 448 * 3,
}

const decodeAnchors = (...anchors: { index: number; logit: number; hipAndScalePoint?: number[] }[]) => {
  const outputs = { coordinates: new Float32Array(2254 * 12), scores: new Float32Array(2254).fill(-10) }
  for (const { index, logit, hipAndScalePoint = [0, 0, 0, -20] } of anchors) {
    outputs.scores[index] = logit
    outputs.coordinates.set([0, 0, 30, 30, ...hipAndScalePoint], index * 12)
  }
  return decodeBodyRegions(outputs, WHITE_IMAGE)
}

describe('writeDetectorInput', () => {
  it('centres the image between black bars, from -1 to 1', () => {
    const tensor = createInputTensors().detector
    writeDetectorInput(WHITE_IMAGE, tensor)
    const getValues = (startRow: number, endRow: number) => [
      ...new Set(tensor.values.subarray(startRow * 224 * 3, endRow * 224 * 3)),
    ]
    expect([getValues(0, 56), getValues(56, 168), getValues(168, 224)]).toEqual([[-1], [1], [-1]])
  })
})

describe('decodeBodyRegions', () => {
  it('finds nothing below a probability of 0.2, and is confident above 0.5', () => {
    expect(decodeAnchors({ index: 7, logit: -1.5 })).toHaveLength(0)
    expect(decodeAnchors({ index: 7, logit: -0.1 })[0].isConfident).toBe(false)
    expect(decodeAnchors({ index: 7, logit: 0.1 })[0].isConfident).toBe(true)
  })

  it.each([
    [0, 8, -104],
    [59, 24, -88],
    [1567, 440, 328],
    [1568, 16, -96],
    [1960, 32, -80],
    [2253, 416, 304],
  ])('maps anchor %i to (%i, %i) in the image', (index, x, y) => {
    expect(decodeAnchors({ index, logit: 1 })).toMatchObject([
      { centerX: expect.closeTo(x), centerY: expect.closeTo(y), edgeX: 100, edgeY: 0 },
    ])
  })

  it('rotates the region of a body whose head is on the right', () => {
    expect(decodeAnchors({ index: 2104, logit: 1, hipAndScalePoint: [-10, 5, 30, 5] })).toMatchObject([
      { centerX: 204, centerY: 122, edgeX: 0, edgeY: 200 },
    ])
  })

  it('keeps the best anchor of each face, in order of score', () => {
    const regions = decodeAnchors({ index: 0, logit: 1 }, { index: 2, logit: 2 }, { index: 40, logit: 3 })
    expect(regions.map(({ centerX }) => Math.round(centerX))).toEqual([328, 24])
  })
})
