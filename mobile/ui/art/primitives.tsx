import type { ReactElement } from 'react'
import { Circle, Path, Rect, Text } from 'react-native-svg'

import { usePalette } from '@/mobile/theme/palette-context'
import type { ColorToken } from '@/mobile/theme/palettes'
import { FONT_FAMILIES } from '@/mobile/theme/tokens'

import type { Disc } from './geometry'

const LINE_WIDTH = 3

type PathProps = { path: string; color: ColorToken }
type PositionedProps = { x: number; y: number; color: ColorToken }
type StrokedPathProps = PathProps & { width?: number }
type FilledRectProps = PositionedProps & { width: number; height: number; radius: number }
type LabelProps = PositionedProps & { text: string; fontSize: number }

export const FilledPath = ({ path, color }: PathProps): ReactElement => <Path d={path} fill={usePalette()[color]} />

export const StrokedPath = ({ path, color, width = LINE_WIDTH }: StrokedPathProps): ReactElement => (
  <Path
    d={path}
    fill="none"
    stroke={usePalette()[color]}
    strokeWidth={width}
    strokeLinecap="round"
    strokeLinejoin="round"
  />
)

export const DottedPath = ({ path, color }: PathProps): ReactElement => (
  <Path
    d={path}
    fill="none"
    stroke={usePalette()[color]}
    strokeWidth={2}
    strokeLinecap="round"
    strokeDasharray="0.1 6"
  />
)

export const FilledDisc = ({ disc: [x, y, radius], color }: { disc: Disc; color: ColorToken }): ReactElement => (
  <Circle cx={x} cy={y} r={radius} fill={usePalette()[color]} />
)

export const FilledRect = ({ color, radius, ...bounds }: FilledRectProps): ReactElement => (
  <Rect {...bounds} rx={radius} fill={usePalette()[color]} />
)

/** `x` is the center of the text and `y` is its baseline. */
export const Label = ({ text, color, ...layout }: LabelProps): ReactElement => (
  <Text {...layout} fill={usePalette()[color]} fontFamily={FONT_FAMILIES.display} textAnchor="middle">
    {text}
  </Text>
)
