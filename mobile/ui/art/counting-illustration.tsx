import type { ReactElement } from 'react'
import { G } from 'react-native-svg'

import { IllustrationCanvas } from './canvas'
import { createArcPath, type Disc } from './geometry'
import { DottedPath, FilledDisc, Label, StrokedPath } from './primitives'

const DIAL: Disc = [160, 100, 60]

const MODE_GLYPHS = [
  {
    mode: 'tap',
    center: '44 48',
    outlinePath: 'M-6 6V-8A3.5 3.5 0 0 1 1 -8V0L10 2Q14 3 13.5 7L12 17H-4L-13 7Q-11 2 -6 6',
    signalPath: createArcPath([-2.5, -8, 10], 175, 365),
  },
  {
    mode: 'voice',
    center: '276 48',
    outlinePath: 'M-5.5 -11A5.5 5.5 0 0 1 5.5 -11V-1A5.5 5.5 0 0 1 -5.5 -1Z',
    signalPath: 'M-12 -1A12 12 0 0 0 12 -1M0 11V17',
  },
  {
    mode: 'camera',
    center: '44 152',
    outlinePath: 'M-13 -9H-8L-5 -14H5L8 -9H13Q17 -9 17 -5V9Q17 13 13 13H-13Q-17 13 -17 9V-5Q-17 -9 -13 -9Z',
    signalPath: 'M-5.5 1A5.5 5.5 0 0 1 5.5 1A5.5 5.5 0 0 1 -5.5 1',
  },
  {
    mode: 'motion',
    center: '276 152',
    outlinePath: 'M-5 -16H5Q9 -16 9 -12V12Q9 16 5 16H-5Q-9 16 -9 12V-12Q-9 -16 -5 -16ZM-2 10H2',
    signalPath: 'M-15 -8Q-19 0 -15 8M15 -8Q19 0 15 8',
  },
]

export const CountingIllustration = (): ReactElement => (
  <IllustrationCanvas>
    <DottedPath path="M79 64L98 72M241 64L222 72M79 136L98 128M241 136L222 128" color="outline" />
    <StrokedPath path={createArcPath(DIAL, 170, 270)} color="track" width={8} />
    <StrokedPath path={createArcPath(DIAL, -90, 180)} color="accent" width={8} />
    <Label text="24" x={160} y={125} fontSize={72} color="text" />
    {MODE_GLYPHS.map(({ mode, center, outlinePath, signalPath }) => (
      <G key={mode} transform={`translate(${center})`}>
        <FilledDisc disc={[0, 0, 32]} color="accentSurface" />
        <StrokedPath path={outlinePath} color="text" />
        <StrokedPath path={signalPath} color="accentGraphic" />
      </G>
    ))}
  </IllustrationCanvas>
)
