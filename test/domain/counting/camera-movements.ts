import { LYING_STANCE, type Keyframe, type Stance } from '@/dev/synthetic-pose'
import type { Keypoint, PoseFrame } from '@/mobile/domain/counting/counter-inputs'

export const STRAIGHT_LEGS: Stance = { ...LYING_STANCE, thigh: 178, shin: 182 }
export const SITTING: Stance = { ...LYING_STANCE, torso: 85 }
export const STANDING: Stance = { hipX: -0.8, hipY: 1.6, torso: 90, thigh: 270, shin: 270, arm: 270, facing: 1 }
export const SQUATTING: Stance = { hipX: -0.3, hipY: 0.7, torso: 135, thigh: 180, shin: 295, arm: 180, facing: 1 }
export const PRONE: Stance = { hipX: 0, hipY: 0.1, torso: 3, thigh: 183, shin: 183, arm: 190, facing: -1 }
export const HIGH_PLANK: Stance = { hipX: -0.1, hipY: 0.6, torso: 23, thigh: 203, shin: 203, arm: 270, facing: -1 }

export const moveTo = (stance: Partial<Stance>, durationMs = 1000): Keyframe => ({
  stance: { ...LYING_STANCE, ...stance },
  durationMs,
})
export const LYING = moveTo(LYING_STANCE)

export const repeatMovement = (from: Partial<Stance>, to: Partial<Stance>) => [
  moveTo(from),
  ...Array.from({ length: 5 }, () => [moveTo(to), moveTo(from)]).flat(),
]

export const mapKeypoints = (frames: PoseFrame[], transform: (keypoint: Keypoint, index: number) => Keypoint) =>
  frames.map(frame => ({ ...frame, keypoints: frame.keypoints?.map(transform) ?? null }))

export const GETTING_DOWN = [moveTo(STANDING), moveTo(SQUATTING), moveTo(SITTING), LYING, LYING]

/** Movements that hold no rep. */
export const OTHER_MOVEMENTS: [string, Keyframe[]][] = [
  ['lying still', [moveTo(LYING_STANCE, 20_000)]],
  ['getting down', GETTING_DOWN],
  ['squats', repeatMovement(STANDING, SQUATTING)],
  ['toe touches', repeatMovement(STANDING, { ...STANDING, torso: 200 })],
  ['push-ups', repeatMovement(PRONE, HIGH_PLANK)],
  ['push-ups with the hips on the floor', repeatMovement(PRONE, { ...PRONE, torso: 45, arm: 300 })],
  [
    'getting up by the arms',
    [PRONE, HIGH_PLANK, { ...HIGH_PLANK, thigh: 300 }, STANDING].map(stance => moveTo(stance)),
  ],
  [
    'pikes from a plank',
    repeatMovement(HIGH_PLANK, { ...HIGH_PLANK, hipY: 1.2, torso: -30, thigh: 230, shin: 230, arm: 310 }),
  ],
  ['leg raises', repeatMovement({ thigh: 180, shin: 180 }, { thigh: 55, shin: 55 })],
  ['glute bridges', repeatMovement(LYING_STANCE, { hipX: 0.13, hipY: 0.5, torso: -30, thigh: 160 })],
  ['someone walking past', repeatMovement({ ...STANDING, hipX: -2.5, thigh: 245 }, { ...STANDING, hipX: 2.5 })],
]
