import type { ReactElement } from 'react'

import { Fill, Row } from '../layout'
import { FillBar } from './progress-bar'

type SegmentBarProps = { segmentCount: number; filledCount: number; initialFilledCount?: number }

/** Decorative: the text beside it gives the same figures. Segments after `initialFilledCount` fill when it mounts. */
export const SegmentBar = ({
  segmentCount,
  filledCount,
  initialFilledCount = filledCount,
}: SegmentBarProps): ReactElement => (
  <Row gap="xs">
    {Array.from({ length: segmentCount }, (_, index) => (
      <Fill key={index}>
        <FillBar
          fraction={Number(index < filledCount)}
          initialFraction={Number(index < initialFilledCount)}
          height={8}
        />
      </Fill>
    ))}
  </Row>
)
