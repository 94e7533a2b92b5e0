import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import {
  createSitUpKeyframes,
  generatePoseFrames,
  generateSitUpFrames,
  LYING_STANCE,
  projectStance,
  type CaptureOptions,
  type Keyframe,
  type Stance,
} from '@/dev/synthetic-pose'
import { createCameraCounter } from '@/mobile/domain/counting/camera/camera-counter'
import { LEFT_JOINT_INDEX, type Keypoint, type PoseFrame } from '@/mobile/domain/counting/counter-inputs'

import {
  GETTING_DOWN,
  LYING,
  mapKeypoints,
  moveTo,
  OTHER_MOVEMENTS,
  PRONE,
  repeatMovement,
  SITTING,
  SQUATTING,
  STANDING,
  STRAIGHT_LEGS,
} from './camera-movements'

const { shoulder: SHOULDER_INDEX, hip: HIP_INDEX, knee: KNEE_INDEX } = LEFT_JOINT_INDEX

const SEATED_PARTNER: Stance = { hipX: -2.2, hipY: 0, torso: 85, thigh: 45, shin: -45, arm: -30, facing: -1 }
const KNEELING_PARTNER: Stance = { hipX: -2, hipY: 0.5, torso: 40, thigh: -35, shin: 180, arm: -80, facing: -1 }

const processFrames = (frames: PoseFrame[], counter = createCameraCounter(0)) => frames.map(counter.processInput).at(-1)

const countReps = (keyframes: Keyframe[], options?: CaptureOptions) =>
  processFrames(generatePoseFrames(keyframes, { noisePixels: 3, ...options }))

const replaceKeypoints = (frames: PoseFrame[], isReplaced: (index: number) => boolean, keypoints: Keypoint[] | null) =>
  frames.map((frame, index) => (isReplaced(index) ? { ...frame, keypoints } : frame))

const captureArbitrary = fc.record({
  framesPerSecond: fc.integer({ min: 8, max: 30 }),
  isMirrored: fc.boolean(),
  rollDegrees: fc.integer({ min: -15, max: 15 }),
  yawDegrees: fc.integer({ min: -40, max: 40 }),
  pitchDegrees: fc.integer({ min: 0, max: 25 }),
  noisePixels: fc.integer({ min: 0, max: 5 }),
  dropoutRate: fc.constantFrom(0, 0.1, 0.2),
  seed: fc.nat(),
})

const expectCountFromAnyView = (keyframes: Keyframe[], expectedRepCount: number) =>
  fc.assert(
    fc.property(captureArbitrary, options => {
      expect(countReps(keyframes, options)).toBe(expectedRepCount)
    }),
    { seed: 1, numRuns: 15 }
  )

describe('reps', () => {
  it.each([1200, 2000, 4000, 8000])('counts sit-ups of %i ms from any view', repDurationMs => {
    expectCountFromAnyView([LYING, ...createSitUpKeyframes(6, { repDurationMs })], 6)
  })

  it.each([2, 3, 5, 60])('counts at %i frames a second', framesPerSecond => {
    expect(processFrames(generateSitUpFrames(20, { framesPerSecond, noisePixels: 3 }))).toBe(20)
  })

  it('counts when 40% of the frames have no body', () => {
    expect(processFrames(generateSitUpFrames(30, { dropoutRate: 0.4 }))).toBe(30)
  })

  it('counts sit-ups with straight legs that fold past upright', () => {
    const reps = createSitUpKeyframes(5, { lyingStance: STRAIGHT_LEGS, peakDegrees: 125 })
    expectCountFromAnyView([moveTo(STRAIGHT_LEGS), ...reps], 5)
  })

  it('counts steady crunches', () => {
    expectCountFromAnyView([LYING, ...createSitUpKeyframes(8, { peakDegrees: 30 })], 8)
  })

  it('counts crunches of 8° once they are steady, and not a single one', () => {
    const countCrunches = (repCount: number) =>
      countReps([LYING, ...createSitUpKeyframes(repCount, { peakDegrees: 8 })], { noisePixels: 1 })
    expect([1, 3, 7].map(countCrunches)).toEqual([0, 3, 7])
  })

  it.each([
    [10, 14],
    [14, 10],
    [10, 10, 14, 10],
  ])('counts crunches on both sides of the single-rep limit: %i°, %i°', (...peaks) => {
    const crunches = peaks.flatMap(peakDegrees => createSitUpKeyframes(1, { peakDegrees }))
    expect(countReps([LYING, ...crunches], { noisePixels: 0 })).toBe(peaks.length)
  })

  it('counts a hip angle from 131° to 59° after reps of a much larger range', () => {
    const lyingStance = { ...LYING_STANCE, thigh: 170 }
    const largeReps = createSitUpKeyframes(3, { lyingStance, peakDegrees: 140 })
    const smallRep = [39, 111, 39].map(torso => moveTo({ ...lyingStance, torso }))
    expect(countReps([moveTo(lyingStance), ...largeReps.slice(0, -2), ...smallRep])).toBe(4)
  })

  it('counts as soon as the hip angle has gone from above 130° to below 60°', () => {
    const frames = generatePoseFrames([LYING, moveTo({ torso: 110 }, 2000)])
    expect(processFrames(frames.slice(0, -8))).toBe(0)
    expect(processFrames(frames.slice(0, -5))).toBe(1)
  })

  it('follows a range that shrinks with fatigue', () => {
    const reps = Array.from({ length: 20 }, (_, index) =>
      createSitUpKeyframes(1, { peakDegrees: 90 - 3.5 * index, repDurationMs: 1500 + 150 * index })
    )
    expect(countReps([LYING, ...reps.flat()])).toBe(20)
  })

  it('counts all crunches after full sit-ups once they are steady', () => {
    expect(countReps([LYING, ...createSitUpKeyframes(4), ...createSitUpKeyframes(6, { peakDegrees: 23 })])).toBe(10)
  })

  it('counts near the top of the rise', () => {
    const twoReps = [LYING, ...createSitUpKeyframes(2)]
    const frames = generatePoseFrames([...twoReps, moveTo(SITTING, 2000)])
    expect(processFrames(frames.slice(0, -8))).toBe(2)
    expect(processFrames(frames)).toBe(3)
  })

  it('counts a rep with a pause halfway and rocking at the top once', () => {
    const movement = [45, 45, 90, 90, 72, 95, 72, 95, 0].map(torso => moveTo({ torso }, 1500))
    expect(countReps([LYING, ...movement])).toBe(1)
  })

  it('counts from one side of the body when the other is hidden', () => {
    const frames = mapKeypoints(generateSitUpFrames(5), (keypoint, index) => (index % 2 ? keypoint : [0, 0, 0.05]))
    expect(processFrames(frames)).toBe(5)
  })

  it('continues after a long rest, a turn to face the other way, and a clock reset', () => {
    const frames = [
      ...generatePoseFrames([LYING, ...createSitUpKeyframes(2), moveTo(LYING_STANCE, 60_000)], { noisePixels: 5 }),
      ...generateSitUpFrames(3, { startMs: 70_000, isMirrored: true }),
      ...generateSitUpFrames(4),
    ]
    expect(processFrames(frames)).toBe(9)
  })

  it('keeps counting crunches after the phone tips over by 30°', () => {
    const before = generateSitUpFrames(4, { peakDegrees: 25, rollDegrees: -15 })
    const after = generateSitUpFrames(10, { peakDegrees: 25, rollDegrees: 15, startMs: 9000 })
    expect(processFrames([...before, ...after])).toBeOneOf([13, 14])
  })
})

describe('movements that are not reps', () => {
  it.each(OTHER_MOVEMENTS)('ignores %s', (_, keyframes) => {
    expectCountFromAnyView(keyframes, 0)
  })

  it('ignores back extensions, which differ from crunches only in the direction of the face', () => {
    const countExtensions = (facing: number) =>
      countReps(repeatMovement({ ...PRONE, facing }, { ...PRONE, torso: 25, thigh: 165, arm: 205, facing }))
    expect([countExtensions(-1), countExtensions(1)]).toEqual([0, 5])
  })

  it('ignores a head that lifts while the shoulders stay down', () => {
    const lyingKeypoints = projectStance(LYING_STANCE)
    const frames = mapKeypoints(generateSitUpFrames(5, { peakDegrees: 15 }), (keypoint, index) =>
      index < SHOULDER_INDEX ? keypoint : lyingKeypoints[index]
    )
    expect(processFrames(frames)).toBe(0)
  })

  it('adds nothing for standing up from the last rep and lying down again', () => {
    const gettingUpAndDown = [SITTING, SQUATTING, STANDING, STANDING, SQUATTING, SITTING].map(stance => moveTo(stance))
    expectCountFromAnyView([LYING, ...createSitUpKeyframes(2), ...gettingUpAndDown, LYING], 3)
  })

  it.each([0, 3])('excludes a twitch after %i reps from the final count', precedingRepCount => {
    const twitch = createSitUpKeyframes(1, { peakDegrees: 20, repDurationMs: 1000 })
    const keyframes = [LYING, ...createSitUpKeyframes(precedingRepCount), ...twitch, ...createSitUpKeyframes(3)]
    expect(countReps(keyframes)).toBe(precedingRepCount + 3)
  })

  it.each([85, -35])('ignores one-frame glitches to %i°', torso => {
    const frames = generatePoseFrames([moveTo(LYING_STANCE, 20_000)], { dropoutRate: 0.2 })
    const glitch = projectStance({ ...LYING_STANCE, torso })
    expect(processFrames(replaceKeypoints(frames, index => index % 15 === 0, glitch))).toBe(0)
  })

  it('ignores a one-frame glitch to lying while the trainee sits', () => {
    const frames = generatePoseFrames([LYING, moveTo(SITTING), moveTo(SITTING, 3000)])
    expect(processFrames(replaceKeypoints(frames, index => index === 35, projectStance(LYING_STANCE)))).toBe(1)
  })

  it.each<[string, (keypoint: Keypoint) => Keypoint]>([
    ['low confidence', ([x, y]) => [x, y, 0.3]],
    ['non-finite coordinates', ([, y, score]) => [NaN, y, score]],
    ['a body of a few pixels', ([x, y, score]) => [x / 10, y / 10, score]],
  ])('ignores frames with %s', (_, transform) => {
    expect(processFrames(mapKeypoints(generateSitUpFrames(3), transform))).toBe(0)
  })
})

describe('from the feet or the head', () => {
  /** The model finds nobody while the shoulders are lower than the knees. */
  const generateEndOnFrames = (keyframes: Keyframe[]) =>
    generatePoseFrames(keyframes, { yawDegrees: 90, noisePixels: 3 }).map(frame =>
      frame.keypoints[SHOULDER_INDEX][1] > frame.keypoints[KNEE_INDEX][1] ? { ...frame, keypoints: null } : frame
    )

  // End-on, the keypoints of that push-up are those of a crunch.
  const distinguishableMovements = OTHER_MOVEMENTS.filter(([name]) => name !== 'push-ups with the hips on the floor')

  it.each([60, 75, 90, 105, -75, -90])('counts sit-ups and no other movement at a yaw of %i°', yawDegrees => {
    for (const pitchDegrees of [0, 10, 20]) {
      const options = { yawDegrees, pitchDegrees }
      expect(countReps([LYING, ...createSitUpKeyframes(6)], options)).toBe(6)
      expect(countReps([LYING, ...createSitUpKeyframes(6, { peakDegrees: 30 })], options)).toBe(6)
      const countedMovements = distinguishableMovements.filter(([, keyframes]) => countReps(keyframes, options) > 0)
      expect(countedMovements.map(([name]) => name)).toEqual([])
    }
  })

  it.each([1100, 1500, 2500, 5000])('counts sit-ups of %i ms whose lower half the knees hide', repDurationMs => {
    expect(processFrames(generateEndOnFrames([LYING, ...createSitUpKeyframes(6, { repDurationMs })]))).toBe(6)
  })

  it('counts the first of them after getting down in view', () => {
    expect(processFrames(generateEndOnFrames([...GETTING_DOWN, ...createSitUpKeyframes(3)]))).toBe(3)
  })

  it('adds nothing when the trainee leaves the top of the frame and comes down into it again', () => {
    const frames = mapKeypoints(
      generateEndOnFrames([LYING, ...createSitUpKeyframes(4, { repDurationMs: 6000 })]),
      ([x, y, score]) => [x, y - 250, score]
    )
    const isAtTopEdge = (index: number) => frames[index].keypoints?.[SHOULDER_INDEX][1] < 38
    expect(processFrames(replaceKeypoints(frames, isAtTopEdge, null))).toBe(4)
  })

  it('adds nothing when the model loses the trainee at the top of each rep, from an angle', () => {
    const rep = [moveTo(SITTING), moveTo(SITTING, 2000), LYING]
    const frames = generatePoseFrames([LYING, ...rep, ...rep, ...rep], { yawDegrees: 55 })
    expect(processFrames(replaceKeypoints(frames, index => index % 40 >= 25 && index % 40 < 33, null))).toBe(3)
  })

  it('adds nothing when a seated trainee uncovers the lens', () => {
    const frames = generateEndOnFrames([moveTo(SITTING, 6000)])
    expect(processFrames(replaceKeypoints(frames, index => index > 20 && index < 35, null))).toBe(0)
  })
})

describe('other people', () => {
  it.each<[string, Stance]>([
    ['a seated partner', SEATED_PARTNER],
    ['a partner who kneels on the feet', KNEELING_PARTNER],
    ['a passer-by', STANDING],
  ])('counts only the trainee when the model alternates with %s', (_, stance) => {
    const addPerson = (frames: PoseFrame[]) => replaceKeypoints(frames, index => index % 9 < 4, projectStance(stance))
    expect(processFrames(addPerson(generatePoseFrames([moveTo(LYING_STANCE, 20_000)])))).toBe(0)
    expect(processFrames(addPerson(generateSitUpFrames(10)))).toBe(10)
  })

  it('counts one of two people who do sit-ups together', () => {
    const frames = generateSitUpFrames(8)
    const neighborFrames = generateSitUpFrames(8, { lyingStance: { ...LYING_STANCE, hipX: 2 } })
    expect(processFrames(frames.map((frame, index) => (index % 2 ? frame : neighborFrames[index])))).toBe(8)
  })
})

describe('state', () => {
  it('continues from setRepCount without counting the current rep again', () => {
    const frames = generatePoseFrames([LYING, moveTo(SITTING), moveTo(SITTING), LYING, ...createSitUpKeyframes(2)])
    const counter = createCameraCounter(7)
    expect(processFrames(frames.slice(0, 27), counter)).toBe(8)
    counter.setRepCount(7)
    expect(processFrames(frames.slice(27), counter)).toBe(9)
  })

  it.each([0, 10])('loses no rep after a twitch is undone %i frames after it counted', delayFrameCount => {
    const twitch = createSitUpKeyframes(1, { peakDegrees: 20, repDurationMs: 1000 })
    const frames = generatePoseFrames([LYING, ...twitch, LYING, LYING, ...createSitUpKeyframes(3)])
    const undoIndex = frames.map(createCameraCounter(0).processInput).indexOf(1) + 1 + delayFrameCount
    const counter = createCameraCounter(0)
    expect(processFrames(frames.slice(0, undoIndex), counter)).toBe(1)
    counter.setRepCount(0)
    expect(processFrames(frames.slice(undoIndex), counter)).toBe(3)
  })

  it('stops at 300', () => {
    expect(processFrames(generateSitUpFrames(305))).toBe(300)
  })

  it('tracks from lying down until the trainee has been out of view for two seconds', () => {
    const counter = createCameraCounter(0)
    const isTrackingAfter = (stance: Stance, options: CaptureOptions) => {
      processFrames(generatePoseFrames([moveTo(stance)], options), counter)
      return counter.isTracking()
    }
    expect(isTrackingAfter(STANDING, { startMs: 0 })).toBe(false)
    expect(isTrackingAfter(SITTING, { startMs: 1000 })).toBe(false)
    expect(isTrackingAfter(LYING_STANCE, { startMs: 2000 })).toBe(true)
    expect(isTrackingAfter(SITTING, { startMs: 3000 })).toBe(true)
    expect(isTrackingAfter(SITTING, { startMs: 4000, dropoutRate: 1 })).toBe(true)
    expect(isTrackingAfter(SEATED_PARTNER, { startMs: 5500 })).toBe(false)
  })

  it('exposes the joints of the last frame only', () => {
    const counter = createCameraCounter(0)
    const keypoints = projectStance(LYING_STANCE)
    processFrames(generatePoseFrames([LYING]), counter)
    expect(counter.getTrackedJoints()).toEqual({
      shoulder: keypoints[SHOULDER_INDEX],
      hip: keypoints[HIP_INDEX],
      knee: keypoints[KNEE_INDEX],
    })
    processFrames(generatePoseFrames([LYING], { startMs: 1000, dropoutRate: 1 }), counter)
    expect(counter.getTrackedJoints()).toBeNull()
  })
})
