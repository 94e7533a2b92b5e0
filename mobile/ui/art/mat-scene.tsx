import type { ReactElement, ReactNode } from 'react'
import { G } from 'react-native-svg'

import { SIT_UP_HIP_HEIGHT } from './poses'
import { FilledRect } from './primitives'

type MatSceneProps = { hipX: number; matY: number; scale: number; children: ReactNode }

/** A mat in side view, with its top at `matY`. `children` use the coordinate system of a sit-up pose. */
export const MatScene = ({ hipX, matY, scale, children }: MatSceneProps): ReactElement => (
  <G transform={`translate(${hipX} ${matY - SIT_UP_HIP_HEIGHT * scale}) scale(${scale})`}>
    {children}
    <FilledRect x={-102} y={SIT_UP_HIP_HEIGHT + 1.5} width={188} height={5} radius={2.5} color="accent" />
  </G>
)
