import type { ReactElement } from 'react'

import type { RestoreChanges } from '@/mobile/api/use-cases/preview-restore'
import { formatCount } from '@/mobile/text/locale-format'
import { Card } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Overline, Paragraph } from '@/mobile/ui/ds/typography'

const ChangeList = ({ localSessionCount, lostSessionCount, changedSessionCount }: RestoreChanges): ReactElement => {
  if (localSessionCount === 0)
    return <Paragraph>Only the settings are replaced. This phone has no sessions yet.</Paragraph>
  return (
    <>
      <Paragraph>
        The backup replaces your history, badges, plan and settings. This phone has{' '}
        {formatCount(localSessionCount, 'session')} now.
      </Paragraph>
      {lostSessionCount > 0 && (
        <Emphasis color="danger">
          You’ll lose {formatCount(lostSessionCount, 'session')} missing from the backup, or unfinished in it.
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
    <Overline color="accentText">What changes</Overline>
    {changes ? (
      <ChangeList {...changes} />
    ) : (
      <Paragraph>The backup replaces the data on this phone, which can’t be read.</Paragraph>
    )}
  </Card>
)
