import { useId, type ReactElement } from 'react'
import { ClipPath, Defs, G, Path } from 'react-native-svg'

import type { ColorToken } from '@/mobile/theme/palettes'

import { createCapsulePath, expandDisc, type Disc } from './geometry'
import type { Pose } from './poses'
import { FilledDisc, FilledPath } from './primitives'

const ARM_GAP = 2.4
const CLIP_BOUNDS_PATH = 'M-150 -150H150V150H-150Z'

const createSegmentPaths = (joints: readonly Disc[]): string[] =>
  joints.flatMap((joint, index) => {
    const nextJoint = joints[index + 1]
    return nextJoint ? [createCapsulePath(joint, nextJoint)] : []
  })

/** Clips `path` out of `children`, so that the gap shows whichever surface is behind the figure. */
const Cutout = ({ path, children }: { path: string; children: ReactElement }): ReactElement => {
  const clipId = useId()
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={CLIP_BOUNDS_PATH + path} clipRule="evenodd" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`} clipRule="evenodd">
        {children}
      </G>
    </>
  )
}

export const Limb = ({ joints, color }: { joints: readonly Disc[]; color: ColorToken }): ReactElement => (
  <FilledPath path={createSegmentPaths(joints).join('')} color={color} />
)

type FigureProps = { pose: Pose; hasLegs?: boolean; color: ColorToken; foregroundArmColor?: ColorToken }

/** The pictogram athlete, with its hip at the origin. */
export const Figure = ({ pose, hasLegs = true, color, foregroundArmColor = color }: FigureProps): ReactElement => {
  const armJoints: readonly Disc[] = pose.foregroundArm ?? []
  const bodyPath = [pose.torso, ...(hasLegs ? pose.legs : []), ...pose.arms].flatMap(createSegmentPaths).join('')
  // The gap closes towards the shoulder (index 0), which keeps the arm attached.
  const gapPaths = createSegmentPaths(armJoints.map((joint, index) => expandDisc(joint, index === 0 ? -0.5 : ARM_GAP)))
  return (
    <>
      {gapPaths.reduce(
        (body, gapPath) => (
          <Cutout path={gapPath}>{body}</Cutout>
        ),
        <FilledPath path={bodyPath} color={color} />
      )}
      {pose.foregroundArm && <Limb joints={armJoints} color={foregroundArmColor} />}
      <FilledDisc disc={pose.head} color={color} />
    </>
  )
}
