import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { PropsWithChildren, ReactElement } from 'react'

import { IconButton } from '../buttons'
import { Fill, Row } from '../layout'

type StepperProps = PropsWithChildren<{
  decrementLabel: string
  incrementLabel: string
  onStep: (direction: -1 | 1) => void
}>

export const Stepper = ({ decrementLabel, incrementLabel, onStep, children }: StepperProps): ReactElement => (
  <Row gap="xs">
    <IconButton glyph={Minus} label={decrementLabel} onPress={() => onStep(-1)} />
    <Fill>{children}</Fill>
    <IconButton glyph={Plus} label={incrementLabel} onPress={() => onStep(1)} />
  </Row>
)
