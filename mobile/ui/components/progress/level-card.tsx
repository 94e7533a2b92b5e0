import { plural, t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import type { LevelProgress } from '@/mobile/domain/progress/level'
import { SpreadRow } from '@/mobile/ui/ds/layout'
import { Card, ProgressBar } from '@/mobile/ui/ds/surfaces'
import { Footnote, Heading } from '@/mobile/ui/ds/typography'

export const LevelCard = ({ level, repsToNextLevel, fraction }: LevelProgress): ReactElement => {
  const levelText = t`Level ${level}`
  const nextLevel = level + 1
  const remainderText =
    repsToNextLevel === null
      ? t`Top level reached`
      : plural(repsToNextLevel, { one: `# rep to level ${nextLevel}`, other: `# reps to level ${nextLevel}` })
  return (
    <Card>
      <SpreadRow>
        <Heading>{levelText}</Heading>
        <Footnote>{remainderText}</Footnote>
      </SpreadRow>
      <ProgressBar fraction={fraction} label={`${levelText}, ${remainderText}`} />
    </Card>
  )
}
