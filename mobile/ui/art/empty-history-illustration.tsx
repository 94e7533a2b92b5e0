import type { ReactElement } from 'react'

import { IllustrationCanvas } from './canvas'
import { createSectorPath } from './geometry'
import { FilledPath, FilledRect, StrokedPath } from './primitives'

const MAT_PATH =
  'M24 163H258A25 25 0 0 0 258 113A20 20 0 0 0 258 153A15 15 0 0 0 258 123A10 10 0 0 0 258 143A5 5 0 0 0 258 133'

export const EmptyHistoryIllustration = (): ReactElement => (
  <IllustrationCanvas>
    <FilledPath path={createSectorPath([150, 158, 110], 180, 360)} color="accentSurface" />
    <StrokedPath path={MAT_PATH} color="accent" width={6} />
    <FilledRect x={50} y={110} width={22} height={48} radius={6} color="text" />
    <FilledRect x={55} y={100} width={12} height={8} radius={2} color="text" />
  </IllustrationCanvas>
)
