import type { ReactElement } from 'react'

import type { RestoreChanges } from '@/mobile/api/use-cases/preview-restore'
import { formatCount } from '@/mobile/text/locale-format'
import { Card } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Overline, Paragraph } from '@/mobile/ui/ds/typography'

const ChangeList = ({ localSessionCount, lostSessionCount, changedSessionCount }: RestoreChanges): ReactElement => {
  if (localSessionCount === 0) return <Paragraph>Only the settings. This phone has no sessions yet.</Paragraph>
  return (
    <>
      <Paragraph>
        The {formatCount(localSessionCount, 'session')}, badges, plan position and settings on this phone.
      </Paragraph>
      {lostSessionCount > 0 && (
        <Emphasis color="danger">
          You’ll lose {formatCount(lostSessionCount, 'session')} that the backup doesn’t have, or has only unfinished.
        </Emphasis>
      )}
      {changedSessionCount > 0 && (
        <Emphasis>The reps or the date of {formatCount(changedSessionCount, 'session')} will change.</Emphasis>
      )}
    </>
  )
}

/** `changes` is null when the data on this phone cannot be read. */
export const ReplacedDataCard = ({ changes }: { changes: RestoreChanges | null }): ReactElement => (
  <Card>
    <Overline color="accentText">It replaces</Overline>
    {changes ? <ChangeList {...changes} /> : <Paragraph>The data on this phone, which can’t be read.</Paragraph>}
  </Card>
)
