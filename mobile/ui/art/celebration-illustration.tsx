import type { ReactElement } from 'react'
import { G } from 'react-native-svg'

import { IllustrationCanvas } from './canvas'
import { Figure } from './figure'
import { createStarPath, expandDisc, getPolarPoint, type Disc } from './geometry'
import { VICTORY_POSE } from './poses'
import { FilledDisc, FilledPath, FilledRect, Label } from './primitives'

const HALO: Disc = [160, 84, 82]

const STAR_ORBIT = expandDisc(HALO, 26)
const STARS_PATH = [-32, -11, 8, 25]
  .flatMap((angle, index) => {
    const radius = 13 - index * 2
    return [angle, 180 - angle].map(starAngle =>
      createStarPath([...getPolarPoint(STAR_ORBIT, starAngle), radius], 5, radius * 0.54)
    )
  })
  .join('')

export const CelebrationIllustration = (): ReactElement => (
  <IllustrationCanvas>
    <FilledDisc disc={HALO} color="accentSurface" />
    <FilledPath path={STARS_PATH} color="accent" />
    <FilledRect x={44} y={166} width={60} height={30} radius={4} color="track" />
    <FilledRect x={108} y={144} width={104} height={52} radius={4} color="accent" />
    <FilledRect x={216} y={176} width={60} height={20} radius={4} color="track" />
    <Label text="200" x={160} y={187} fontSize={50} color="onAccent" />
    <G transform="translate(160 84) scale(0.66)">
      <Figure pose={VICTORY_POSE} color="text" />
    </G>
  </IllustrationCanvas>
)
