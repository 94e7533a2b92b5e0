import type { ReactElement } from 'react'
import { G } from 'react-native-svg'

import { IllustrationCanvas } from './canvas'
import { Figure } from './figure'
import { createSitUpPose } from './poses'
import { DottedPath, FilledPath, Label } from './primitives'

const TICKET_PATH = 'M8 0H86Q94 0 94 8V76A6 6 0 0 0 94 88V128Q94 136 86 136H8Q0 136 0 128V88A6 6 0 0 0 0 76V8Q0 0 8 0Z'

const TICKETS = [
  { pose: createSitUpPose(18, 'reaching'), hipX: 50 },
  { pose: createSitUpPose(36, 'reaching'), hipX: 46 },
  { pose: createSitUpPose(54, 'reaching'), hipX: 42 },
]

export const TrialIllustration = (): ReactElement => (
  <IllustrationCanvas>
    {TICKETS.map(({ pose, hipX }, index) => (
      <G key={hipX} transform={`translate(${11 + index * 102} ${50 - index * 18})`}>
        <FilledPath path={TICKET_PATH} color="accent" />
        <G transform={`translate(${hipX} 60) scale(0.48)`}>
          <Figure pose={pose} color="onAccent" />
        </G>
        <DottedPath path="M13.5 82H82" color="onAccent" />
        <Label text={String(index + 1)} x={47} y={122} fontSize={38} color="onAccent" />
      </G>
    ))}
  </IllustrationCanvas>
)
