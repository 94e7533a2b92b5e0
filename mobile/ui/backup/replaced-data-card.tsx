import { plural, t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import type { RestoreChanges } from '@/mobile/api/use-cases/preview-restore'
import { Card } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Overline, Paragraph } from '@/mobile/ui/ds/typography'

const ChangeList = ({ localSessionCount, lostSessionCount, changedSessionCount }: RestoreChanges): ReactElement => {
  if (localSessionCount === 0)
    return <Paragraph>{t`Only the settings are replaced. This phone has no sessions yet.`}</Paragraph>
  return (
    <>
      <Paragraph>
        {t`The backup replaces your history, badges, plan and settings.`}{' '}
        {plural(localSessionCount, { one: 'This phone has # session now.', other: 'This phone has # sessions now.' })}
      </Paragraph>
      {lostSessionCount > 0 && (
        <Emphasis color="danger">
          {plural(lostSessionCount, {
            one: 'You’ll lose # session that is missing from the backup, or unfinished in it.',
            other: 'You’ll lose # sessions that are missing from the backup, or unfinished in it.',
          })}
        </Emphasis>
      )}
      {changedSessionCount > 0 && (
        <Emphasis>
          {plural(changedSessionCount, {
            one: 'The reps or the date of # session will change.',
            other: 'The reps or the date of # sessions will change.',
          })}
        </Emphasis>
      )}
    </>
  )
}

/** `changes` is null when the data on this phone cannot be read. */
export const ReplacedDataCard = ({ changes }: { changes: RestoreChanges | null }): ReactElement => (
  <Card>
    <Overline color="accentText">{t`What changes`}</Overline>
    {changes ? (
      <ChangeList {...changes} />
    ) : (
      <Paragraph>{t`The backup replaces the data on this phone, which can’t be read.`}</Paragraph>
    )}
  </Card>
)
