import type { ReactElement } from 'react'

import type { LevelProgress } from '@/mobile/domain/progress/level'
import { formatCount } from '@/mobile/text/locale-format'
import { SpreadRow } from '@/mobile/ui/ds/layout'
import { Card, ProgressBar } from '@/mobile/ui/ds/surfaces'
import { Footnote, Heading } from '@/mobile/ui/ds/typography'

export const LevelCard = ({ level, repsToNextLevel, fraction }: LevelProgress): ReactElement => {
  const remainderText =
    repsToNextLevel === null ? 'Top level reached' : `${formatCount(repsToNextLevel, 'rep')} to level ${level + 1}`
  return (
    <Card>
      <SpreadRow>
        <Heading>Level {level}</Heading>
        <Footnote>{remainderText}</Footnote>
      </SpreadRow>
      <ProgressBar fraction={fraction} label={`Level ${level}, ${remainderText}`} />
    </Card>
  )
}
