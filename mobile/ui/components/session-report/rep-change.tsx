import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { ChangeFigure } from '@/mobile/ui/components/progress/change-figure'
import type { SessionReport } from '@/mobile/ui/data/use-session-report'

/** The change since last time. A single set without one, such as an extra set, shows the gain of its record. */
export const RepChange = ({
  report: { session, repChange, highlights },
}: {
  report: SessionReport
}): ReactElement | null => {
  if (repChange !== null) {
    return (
      <ChangeFigure
        repChange={repChange}
        caption={t({ message: 'since last time', comment: 'Under a change in reps, such as +4.' })}
      />
    )
  }
  const [record] = highlights
  if (session.sets.length > 1 || record?.type !== 'bestSet' || record.previousReps === 0) return null
  return (
    <ChangeFigure
      repChange={record.reps - record.previousReps}
      caption={t({ message: 'on your old record', comment: 'Under a gain in reps, such as +4.' })}
    />
  )
}
