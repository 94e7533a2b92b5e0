import { describe, expect, it } from 'vitest'

import { decodeLandmarks } from '@/mobile/services/pose-camera/blazepose/landmarker'

const HEAD_RIGHT_REGION = { centerX: 300, centerY: 200, edgeX: 0, edgeY: 512 }

describe('decodeLandmarks', () => {
  it('maps landmarks to COCO keypoints in image pixels', () => {
    const coordinates = new Float32Array(195)
    coordinates.set([128, 64, 0, 20], 11 * 5)
    coordinates.set([128, 128, 0, 0], 24 * 5)
    coordinates.set([96, 160, 0, -20], 25 * 5)
    coordinates.set([128, 128, 0, 0, 0, 128, 48], 33 * 5)
    const { keypoints, region } = decodeLandmarks({ coordinates, scores: Float32Array.of(0.9) }, HEAD_RIGHT_REGION)

    expect(region).toEqual({ centerX: 300, centerY: 200, edgeX: 0, edgeY: 400 })
    expect(keypoints).toHaveLength(17)
    expect(keypoints[5]).toEqual([428, 200, expect.closeTo(1)])
    expect(keypoints[12]).toEqual([300, 200, 0.5])
    expect(keypoints[13]).toEqual([236, 136, expect.closeTo(0)])
  })

  it('takes the confidence from the heatmap cells under the landmarks', () => {
    const coordinates = new Float32Array(195)
    coordinates.set([41, 82], 11 * 5)
    coordinates.set([-3, 82], 12 * 5)
    const heatmaps = new Float32Array(64 * 64 * 39).fill(-20)
    heatmaps[(20 * 64 + 10) * 39 + 11] = 20
    heatmaps[(20 * 64 - 1) * 39 + 12] = 20
    const outputs = { coordinates, scores: Float32Array.of(1), heatmaps }
    expect(decodeLandmarks(outputs, HEAD_RIGHT_REGION).confidence).toBeCloseTo(0.5)
  })

  it('returns null for a low pose score', () => {
    expect(
      decodeLandmarks({ coordinates: new Float32Array(195), scores: Float32Array.of(0.4) }, HEAD_RIGHT_REGION)
    ).toBeNull()
  })
})
