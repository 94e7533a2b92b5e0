import type { ReactElement } from 'react'
import { G } from 'react-native-svg'

import { IllustrationCanvas } from './canvas'
import { Figure } from './figure'
import { createArcPath } from './geometry'
import { MatScene } from './mat-scene'
import { Phone } from './phone'
import { createSitUpPose } from './poses'
import { FilledPath, FilledRect, Label, StrokedPath } from './primitives'

const POSE = createSitUpPose(0, 'holding')
const CALLOUT_PATH = `${createArcPath([0, 0, 56], 101, 439)}L0 70Z`
const SIGNAL_PATH = [30, 40]
  .map(radius => createArcPath([0, 0, radius], -24, 24) + createArcPath([0, 0, radius], 156, 204))
  .join('')

export const MotionSetupIllustration = (): ReactElement => (
  <IllustrationCanvas>
    <G transform="translate(92 50) scale(0.82)">
      <FilledPath path={CALLOUT_PATH} color="accentSurface" />
      <StrokedPath path={SIGNAL_PATH} color="accentGraphic" />
      <Phone />
      <Label text="12" x={0} y={9} fontSize={26} color="onAccent" />
    </G>
    <MatScene hipX={172} matY={178} scale={1.55}>
      <Figure pose={POSE} color="text" />
      <FilledRect x={-68} y={-24} width={35} height={9} radius={3.5} color="onAccent" />
      <FilledRect x={-66.5} y={-22.5} width={32} height={6} radius={2} color="accent" />
    </MatScene>
  </IllustrationCanvas>
)
