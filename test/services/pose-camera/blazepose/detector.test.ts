import { describe, expect, it } from 'vitest'

import { decodeBodyRegions } from '@/mobile/services/pose-camera/blazepose/detector'

const LETTERBOX_REGION = { centerX: 224, centerY: 112, edgeX: 448, edgeY: 0 }

const decodeAnchors = (...anchors: { index: number; logit: number; hipAndScalePoint?: number[] }[]) => {
  const outputs = { coordinates: new Float32Array(2254 * 12), scores: new Float32Array(2254).fill(-10) }
  for (const { index, logit, hipAndScalePoint = [0, 0, 0, -20] } of anchors) {
    outputs.scores[index] = logit
    outputs.coordinates.set([0, 0, 30, 30, ...hipAndScalePoint], index * 12)
  }
  return decodeBodyRegions(outputs, LETTERBOX_REGION)
}

describe('decodeBodyRegions', () => {
  it('finds nothing below a probability of 0.2', () => {
    expect(decodeAnchors({ index: 7, logit: -1.5 })).toHaveLength(0)
    expect(decodeAnchors({ index: 7, logit: 0 })[0].score).toBe(0.5)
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
      { centerX: expect.closeTo(x), centerY: expect.closeTo(y), edgeX: expect.closeTo(100), edgeY: 0 },
    ])
  })

  it('rotates the region of a body whose head is on the right', () => {
    expect(decodeAnchors({ index: 2104, logit: 1, hipAndScalePoint: [-10, 5, 30, 5] })).toMatchObject([
      { centerX: expect.closeTo(204), centerY: expect.closeTo(122), edgeX: 0, edgeY: expect.closeTo(200) },
    ])
  })

  it('averages the anchors of each face, in order of score', () => {
    const regions = decodeAnchors({ index: 0, logit: 2 }, { index: 2, logit: 2 }, { index: 40, logit: 3 })
    expect(regions.map(({ centerX }) => Math.round(centerX))).toEqual([328, 16])
  })
})
