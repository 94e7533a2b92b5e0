import type { ReactElement } from 'react'

import { Fill, Row } from '../layout'
import { FillBar } from './progress-bar'

type SegmentBarProps = { segmentCount: number; filledCount: number }

/** Decorative: the text beside it gives the same figures. */
export const SegmentBar = ({ segmentCount, filledCount }: SegmentBarProps): ReactElement => (
  <Row gap="xs">
    {Array.from({ length: segmentCount }, (_, index) => (
      <Fill key={index}>
        <FillBar fraction={Number(index < filledCount)} height={8} />
      </Fill>
    ))}
  </Row>
)
