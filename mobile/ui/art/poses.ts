import { rotateDisc, type Disc } from './geometry'

type Arm = readonly [shoulder: Disc, elbow: Disc, hand: Disc]
type Leg = readonly [hip: Disc, knee: Disc, ankle: Disc, toe: Disc]

/** Joint positions relative to the hip. A joint's radius is half the body's thickness at that joint. */
export type Pose = {
  head: Disc
  torso: readonly [hip: Disc, waist: Disc, chest: Disc]
  legs: readonly [Leg, ...Leg[]]
  /** Arms that merge with the silhouette. */
  arms: readonly Arm[]
  /** An arm in front of the torso, separated from it by a gap. */
  foregroundArm: Arm | null
}

/** Distance from the hip to the floor in a sit-up pose. */
export const SIT_UP_HIP_HEIGHT = 12

const HIP: Disc = [0, 0, SIT_UP_HIP_HEIGHT]

// prettier-ignore
const LYING_ARMS = {
  crossed: [[-52, 1, 7], [-29, -19, 5.6], [-56, -16.5, 4.2]],
  holding: [[-52, 0, 7], [-24, -19, 5.6], [-50, -28, 4.2]],
  reaching: [[-52, -1, 7], [-34, -27, 5.4], [-21, -56, 4.2]],
} as const satisfies Record<string, Arm>

// prettier-ignore
const BENT_LEG: Leg = [HIP, [33, -37, 8.2], [56, 6.4, 5.2], [71, 8.6, 3.4]]

/** A side view with the feet to the right. `torsoAngle` is in degrees above the floor. */
export const createSitUpPose = (torsoAngle: number, armPosition: keyof typeof LYING_ARMS): Pose => {
  const raiseJoint = (joint: Disc): Disc => rotateDisc(joint, torsoAngle)
  const [shoulder, elbow, hand] = LYING_ARMS[armPosition]
  // The spine curls and the chin tucks in proportion to `torsoAngle`.
  const flexion = torsoAngle / 60
  return {
    head: raiseJoint([-81 + flexion, -0.5 - 9 * flexion, 12]),
    torso: [HIP, raiseJoint([-23, 0.5 + 2.5 * flexion, 11.5]), raiseJoint([-51, -1.5, 13.5])],
    legs: [BENT_LEG],
    arms: [],
    foregroundArm: [raiseJoint(shoulder), raiseJoint(elbow), raiseJoint(hand)],
  }
}

// prettier-ignore
export const VICTORY_POSE: Pose = {
  head: [0, -79, 12],
  torso: [[0, 0, 13], [0, -18, 12.5], [0, -46, 16.5]],
  legs: [
    [[-4, 0, 10], [-17, 42, 7.6], [-26, 83, 5], [-36, 85, 3.4]],
    [[4, 0, 10], [17, 42, 7.6], [26, 83, 5], [36, 85, 3.4]],
  ],
  arms: [
    [[-11, -52, 8], [-37, -70, 6], [-47, -99, 5]],
    [[11, -52, 8], [37, -70, 6], [47, -99, 5]],
  ],
  foregroundArm: null,
}
