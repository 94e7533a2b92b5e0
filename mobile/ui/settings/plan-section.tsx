import { t } from '@lingui/core/macro'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'

import { formatSetTargets, getFitLabel } from '@/mobile/text/plan-text'
import { MutationDialog } from '@/mobile/ui/components/mutation-dialog'
import { SettingsSection } from '@/mobile/ui/components/settings-section'
import { useApi } from '@/mobile/ui/data/api-context'
import { useToday } from '@/mobile/ui/data/use-today'
import { ActionRow, ToggleRow } from '@/mobile/ui/ds/controls'
import { showSuccessToast } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Paragraph } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/navigation/routes'

const ResetPlanDialog = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { activeSession } = useToday()
  const resetOptions = useApi().plan.resetPlan.mutationOptions({
    onSuccess: () => showSuccessToast(t`Your plan starts again at Week 1 · Day 1.`),
  })
  return (
    <MutationDialog
      title={t`Reset your plan?`}
      confirmLabel={t`Reset plan`}
      mutationOptions={resetOptions}
      variables={undefined}
      onClose={onClose}
    >
      <Paragraph>{t`You go back to Week 1 · Day 1. Your history, badges and Pro stay.`}</Paragraph>
      {activeSession && (
        <Emphasis>{t`This ends the session you have under way. Its reps are kept in your history.`}</Emphasis>
      )}
    </MutationDialog>
  )
}

const FittedSetsRow = (): ReactElement => {
  const { plan, sets } = useToday()
  const { mutate } = useMutation(useApi().plan.setFittedSets.mutationOptions())
  const targets = formatSetTargets(sets).join(' · ')
  return (
    <ToggleRow
      label={getFitLabel()}
      description={
        plan.isFitted
          ? t`Fitted sets follow your own results. Next workout: ${targets}`
          : t`Fitted sets follow your own results. Now you have the standard sets: ${targets}`
      }
      value={plan.isFitted}
      onChange={isFitted => mutate({ isFitted })}
    />
  )
}

export const PlanSection = (): ReactElement => {
  const navigation = useRootNavigation()
  const [isResetting, setIsResetting] = useState(false)
  return (
    <SettingsSection title={t`Your plan`}>
      <FittedSetsRow />
      <ActionRow label={t`Form and safety`} onPress={() => navigation.navigate('FormGuide')} />
      <ActionRow label={t`Retake test`} onPress={() => navigation.navigate('TestBriefing', { kind: 'retest' })} />
      <ActionRow label={t`Reset plan`} color="danger" onPress={() => setIsResetting(true)} />
      {isResetting && <ResetPlanDialog onClose={() => setIsResetting(false)} />}
    </SettingsSection>
  )
}
