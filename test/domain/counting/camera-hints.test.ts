import { describe, expect, it } from 'vitest'

import {
  createSitUpKeyframes,
  generatePoseFrames,
  generateSitUpFrames,
  LYING_STANCE,
  projectStance,
} from '@/dev/synthetic-pose'
import { replayPoseFrames } from '@/scripts/replay/replay-inputs'

import {
  GETTING_DOWN,
  HIGH_PLANK,
  LYING,
  mapKeypoints,
  moveTo,
  PRONE,
  repeatMovement,
  SITTING,
  STANDING,
} from './camera-movements'

const SIT_UP_FRAMES = generateSitUpFrames(6)
const PUSH_UPS = repeatMovement(PRONE, HIGH_PLANK)
const PARTNER_KEYPOINTS = projectStance({ ...SITTING, hipX: -2 })

const editFrames = (getChanges, frames = SIT_UP_FRAMES) =>
  frames.map((frame, index) => ({ ...frame, ...getChanges(frame, index) }))
const concatenateClips = (...clips) =>
  clips.reduce((frames, clip) => [
    ...frames,
    ...editFrames(({ timestampMs }) => ({ timestampMs: frames.at(-1).timestampMs + 100 + timestampMs }), clip),
  ])
const getHintChanges = frames => replayPoseFrames(0, frames).hintChanges

describe.each([
  ['an empty room', 'noBody', editFrames(() => ({ keypoints: null }))],
  ['a standing person', 'noBody', generatePoseFrames([moveTo(STANDING, 13_000)])],
  ['darkness', 'tooDark', editFrames(() => ({ keypoints: null, brightness: 0.05 }))],
  [
    'sporadic detections in dim light',
    'tooDark',
    editFrames(({ keypoints }, index) => ({ keypoints: index % 40 === 5 ? keypoints : null, brightness: 0.2 })),
  ],
  [
    'knees outside the frame',
    'tooClose',
    mapKeypoints(SIT_UP_FRAMES, ([x, y, score]) => [x - 300, y, x < 300 ? 0.1 : score]),
  ],
  ['a distant trainee', 'tooFar', mapKeypoints(SIT_UP_FRAMES, ([x, y, score]) => [x / 6, y / 6, score])],
  [
    'a partner in most frames',
    'otherPerson',
    editFrames(({ keypoints }, index) => ({ keypoints: index % 8 ? PARTNER_KEYPOINTS : keypoints })),
  ],
  ['2 frames a second', 'lowFrameRate', generateSitUpFrames(6, { framesPerSecond: 2 })],
  ['push-ups', 'movementNotCounted', generatePoseFrames(PUSH_UPS)],
  ['push-ups seen from the head', 'endOnView', generatePoseFrames(PUSH_UPS, { yawDegrees: -90 })],
])('%s', (_, expectedHint, frames) => {
  it(`raises ${expectedHint} within 10 s of the start`, () => {
    const [[timestampMs, hint]] = getHintChanges(frames)
    expect(hint).toBe(expectedHint)
    expect(timestampMs).toBeLessThanOrEqual(10_000)
  })

  it('raises it within 10 s in the middle of a set, until reps count again', () => {
    const changes = getHintChanges(concatenateClips(SIT_UP_FRAMES, frames, SIT_UP_FRAMES))
    const startMs = SIT_UP_FRAMES.length * 100
    expect(changes.map(([, hint]) => hint)).toEqual([expectedHint, null])
    expect(changes[0][0] - startMs).toBeLessThanOrEqual(10_000)
    expect(changes[1][0] - startMs - frames.at(-1).timestampMs).toBeLessThan(5000)
  })
})

it.each([
  [
    'getting down, slow reps and a long rest',
    [...GETTING_DOWN, ...createSitUpKeyframes(3, { repDurationMs: 7000 }), moveTo(LYING_STANCE, 30_000)],
  ],
  ['a long hold at the top', [LYING, moveTo(SITTING), moveTo(SITTING, 30_000), LYING]],
  ['lying down after 7 s', [moveTo(STANDING, 4000), ...GETTING_DOWN, ...createSitUpKeyframes(3)]],
])('raises no hint for %s, even in dim light', (_, keyframes) => {
  const frames = generatePoseFrames(keyframes, { noisePixels: 4, dropoutRate: 0.1 })
  expect(getHintChanges(editFrames(() => ({ brightness: 0.2 }), frames))).toEqual([])
})

it('raises movementNotCounted when the trainee no longer lies back', () => {
  const frames = generatePoseFrames([LYING, ...repeatMovement({ torso: 110 }, { torso: 72 })])
  expect(getHintChanges(frames)).toEqual([[expect.any(Number), 'movementNotCounted']])
})

it('raises no hint after a pause of the camera', () => {
  expect(getHintChanges([...SIT_UP_FRAMES, ...generateSitUpFrames(2, { startMs: 90_000 })])).toEqual([])
})
