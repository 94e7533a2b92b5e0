import type { ReactElement } from 'react'
import { G } from 'react-native-svg'

import { IllustrationCanvas } from './canvas'
import { Figure } from './figure'
import { createStarPath, type Disc } from './geometry'
import { VICTORY_POSE } from './poses'
import { FilledPath, FilledRect, Label, StrokedPath } from './primitives'

// prettier-ignore
const STARS: Disc[] = [[172, 62, 11], [212, 48, 17], [252, 62, 11]]
const STARS_PATH = STARS.map(star => createStarPath(star, 5, star[2] * 0.54)).join('')

export const CelebrationIllustration = (): ReactElement => (
  <IllustrationCanvas>
    <FilledRect x={124} y={84} width={176} height={98} radius={4} color="accent" />
    <Label text="200" x={212} y={166} fontSize={96} color="onAccent" />
    <FilledPath path={STARS_PATH} color="accent" />
    <StrokedPath path="M142 34L147 40M178 18L181 25M246 18L243 25M283 34L277 40M299 64L292 66" color="outline" />
    <G transform="translate(66 106.8) scale(0.85)">
      <Figure pose={VICTORY_POSE} color="text" />
    </G>
    <FilledRect x={12} y={184} width={296} height={6} radius={3} color="accent" />
  </IllustrationCanvas>
)
