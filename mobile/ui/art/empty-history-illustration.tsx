import type { ReactElement } from 'react'

import { IllustrationCanvas } from './canvas'
import { createSectorPath } from './geometry'
import { FilledDisc, FilledPath, FilledRect, StrokedPath } from './primitives'

const SUN_PATH = createSectorPath([160, 118, 88], 180, 360)
const MAT_PATH = 'M66 124H240L274 176H22Q16 176 20 171L58 128Q61 124 66 124Z'
const ROLL_PATH = 'M226 120A15 15 0 0 1 248 100L289 138L257 168Z'
const ROLL_SPIRAL_PATH =
  'M274 171A17 17 0 0 0 274 137A14 14 0 0 0 274 165A11 11 0 0 0 274 143A8 8 0 0 0 274 159A5 5 0 0 0 274 149'
const BOTTLE_PATH = 'M106 74H116Q122 78 122 84V114Q122 118 118 118H104Q100 118 100 114V84Q100 78 106 74Z'

export const EmptyHistoryIllustration = (): ReactElement => (
  <IllustrationCanvas>
    <FilledPath path={SUN_PATH} color="accentSurface" />
    <FilledPath path={MAT_PATH} color="accent" />
    <FilledPath path={ROLL_PATH} color="accent" />
    <FilledDisc disc={[274, 154, 22]} color="accent" />
    <StrokedPath path={`M230 125L260 163Q266 171 274 171${ROLL_SPIRAL_PATH}`} color="onAccent" width={2} />
    <FilledPath path={BOTTLE_PATH} color="text" />
    <FilledRect x={105} y={64} width={12} height={8} radius={2} color="text" />
    <FilledRect x={100} y={92} width={22} height={12} radius={0} color="accent" />
  </IllustrationCanvas>
)
