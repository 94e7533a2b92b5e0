import type { ReactElement } from 'react'
import { G } from 'react-native-svg'

import { IllustrationCanvas } from './canvas'
import { Figure } from './figure'
import { createArcPath } from './geometry'
import { MatScene } from './mat-scene'
import { createSitUpPose } from './poses'
import { StrokedPath } from './primitives'

const LYING_POSE = createSitUpPose(0, 'crossed')
const RAISED_POSE = createSitUpPose(66, 'crossed')
const ARROW_RADIUS = 88
const ARROW_END_ANGLE = 237

export const FormIllustration = (): ReactElement => (
  <IllustrationCanvas>
    <MatScene hipX={172} matY={178} scale={1.55}>
      <Figure pose={LYING_POSE} color="track" />
      <Figure pose={RAISED_POSE} color="text" />
      <StrokedPath path={createArcPath([0, 0, ARROW_RADIUS], 195, ARROW_END_ANGLE)} color="accentGraphic" width={2} />
      <G transform={`rotate(${ARROW_END_ANGLE}) translate(${ARROW_RADIUS} 0)`}>
        <StrokedPath path="M-5.3 -5.5L0 0L4.7 -6" color="accentGraphic" width={2} />
      </G>
    </MatScene>
  </IllustrationCanvas>
)
