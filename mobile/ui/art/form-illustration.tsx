import type { ReactElement } from 'react'
import { G } from 'react-native-svg'

import { IllustrationCanvas } from './canvas'
import { Figure } from './figure'
import { createArcPath } from './geometry'
import { MatScene } from './mat-scene'
import { createSitUpPose } from './poses'
import { FilledDisc, FilledPath, StrokedPath } from './primitives'

const LYING_POSE = createSitUpPose(0, 'crossed')
const RAISED_POSE = createSitUpPose(66, 'crossed')
const ARROW_RADIUS = 88
const ARROW_END_ANGLE = 237

const FRONT_TORSO_PATH = 'M-14 -9H14L11 27Q0 31 -11 27Z'
const FRONT_ARM_PATHS = ['M-17 -5L-19 17L7 1', 'M17 -5L19 17L-7 1']

/** A front view of the chest, since the side view hides one arm. */
const CrossedArmsInset = (): ReactElement => (
  <>
    <FilledDisc disc={[0, 0, 38]} color="accentSurface" />
    <FilledDisc disc={[0, -20, 8.5]} color="text" />
    <FilledPath path={FRONT_TORSO_PATH} color="text" />
    {FRONT_ARM_PATHS.map(path => (
      <G key={path}>
        <StrokedPath path={path} color="onAccent" width={9.5} />
        <StrokedPath path={path} color="accent" width={7} />
      </G>
    ))}
  </>
)

export const FormIllustration = (): ReactElement => (
  <IllustrationCanvas>
    <MatScene hipX={172} matY={178} scale={1.55}>
      <Figure pose={LYING_POSE} color="track" />
      <Figure pose={RAISED_POSE} color="text" foregroundArmColor="accent" />
      <StrokedPath path={createArcPath([0, 0, ARROW_RADIUS], 195, ARROW_END_ANGLE)} color="accentGraphic" width={2} />
      <G transform={`rotate(${ARROW_END_ANGLE}) translate(${ARROW_RADIUS} 0)`}>
        <StrokedPath path="M-5.3 -5.5L0 0L4.7 -6" color="accentGraphic" width={2} />
      </G>
    </MatScene>
    <G transform="translate(270 42)">
      <CrossedArmsInset />
    </G>
  </IllustrationCanvas>
)
