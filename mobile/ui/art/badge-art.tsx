import type { ReactElement } from 'react'
import { G } from 'react-native-svg'

import type { BadgeCode } from '@/mobile/domain/progress/badges'

import { BADGE_DESIGNS, BADGE_VIEW_BOX_SIZE } from './badge-designs'
import { SquareCanvas } from './canvas'
import { FilledPath, Label, StrokedPath } from './primitives'

const EARNED_COLORS = { plate: 'accent', emblem: 'onAccent', caption: 'onAccent' } as const
const UNEARNED_COLORS = { plate: 'track', emblem: 'outline', caption: 'textMuted' } as const
const CENTER = BADGE_VIEW_BOX_SIZE / 2

type BadgeArtProps = { code: BadgeCode; isEarned: boolean; size: number }

export const BadgeArt = ({ code, isEarned, size }: BadgeArtProps): ReactElement => {
  const { platePath, emblemPath, caption } = BADGE_DESIGNS[code]
  const colors = isEarned ? EARNED_COLORS : UNEARNED_COLORS
  return (
    <SquareCanvas size={size} viewBoxSize={BADGE_VIEW_BOX_SIZE}>
      <G transform={`translate(${CENTER} ${CENTER})`}>
        <FilledPath path={platePath} color={colors.plate} />
        {/* The stroke rounds the plate's corners. */}
        <StrokedPath path={platePath} color={colors.plate} width={5} />
        <G transform="scale(0.93)">
          <StrokedPath path={platePath} color={colors.emblem} width={1.5} />
        </G>
        <FilledPath path={emblemPath} color={colors.emblem} />
        <Label text={caption} x={0} y={26} fontSize={26} color={colors.caption} />
      </G>
    </SquareCanvas>
  )
}
