import type { ReactElement } from 'react'
import { G } from 'react-native-svg'

import { IllustrationCanvas } from './canvas'
import { Figure } from './figure'
import { createSitUpPose } from './poses'
import { FilledRect, Label, StrokedPath } from './primitives'

const POSE = createSitUpPose(54, 'reaching')
const FLOOR_Y = 182
const STEP_HEIGHTS = [20, 44, 76, 120]

export const GoalIllustration = (): ReactElement => (
  <IllustrationCanvas>
    {STEP_HEIGHTS.map((height, index) => (
      <FilledRect
        key={height}
        x={176 + index * 30}
        y={FLOOR_Y - height}
        width={26}
        height={height}
        radius={4}
        color={index === STEP_HEIGHTS.length - 1 ? 'accent' : 'track'}
      />
    ))}
    <StrokedPath path="M178 134Q222 112 243 66M233 71L243 66L246 77" color="accentGraphic" />
    <Label text="200" x={279} y={51} fontSize={44} color="text" />
    <G transform="translate(80 167.6) scale(1.2)">
      <Figure pose={POSE} color="text" />
    </G>
    <FilledRect x={12} y={FLOOR_Y + 2} width={296} height={6} radius={3} color="accent" />
  </IllustrationCanvas>
)
