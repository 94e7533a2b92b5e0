import type { ReactElement } from 'react'

import { IllustrationCanvas } from './canvas'
import { Figure } from './figure'
import { createArcPath } from './geometry'
import { MatScene } from './mat-scene'
import { createSitUpPose } from './poses'
import { FilledRect, StrokedPath } from './primitives'

const POSE = createSitUpPose(0, 'holding')
const SIGNAL_PATH = [24, 35, 46].map(radius => createArcPath([-46, -20, radius], 232, 308)).join('')

export const MotionSetupIllustration = (): ReactElement => (
  <IllustrationCanvas>
    <MatScene hipX={172} matY={160} scale={1.55}>
      <FilledRect x={-64} y={-23} width={34} height={6.5} radius={2.5} color="accent" />
      <Figure pose={POSE} color="text" />
      <StrokedPath path={SIGNAL_PATH} color="accentGraphic" width={2} />
    </MatScene>
  </IllustrationCanvas>
)
