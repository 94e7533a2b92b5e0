import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'

import { useApi } from '@/mobile/ui/data/api-context'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { MutationError } from '@/mobile/ui/data/query-gate'
import { ActionRow } from '@/mobile/ui/ds/controls'
import { DestructiveDialog } from '@/mobile/ui/ds/modals'
import { showSuccessToast } from '@/mobile/ui/ds/surfaces'
import { Paragraph } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/root/routes'

import { SettingsSection } from './settings-section'

const ResetPlanDialog = ({ onClose }: { onClose: () => void }): ReactElement => {
  const reset = useMutation(
    useApi().plan.resetPlan.mutationOptions({
      ...NO_ERROR_TOAST,
      onSuccess: () => {
        onClose()
        showSuccessToast('Your plan starts again at Week 1 · Day 1.')
      },
    })
  )
  return (
    <DestructiveDialog
      title="Reset your plan?"
      confirmLabel="Reset plan"
      isBusy={reset.isPending}
      onConfirm={reset.mutate}
      onCancel={onClose}
    >
      <Paragraph>You go back to Week 1 · Day 1 of your column. Your history, badges and Pro stay.</Paragraph>
      <MutationError error={reset.error} />
    </DestructiveDialog>
  )
}

export const PlanSection = (): ReactElement => {
  const navigation = useRootNavigation()
  const [isResetting, setIsResetting] = useState(false)
  return (
    <SettingsSection title="Your plan">
      <ActionRow label="Form and safety" onPress={() => navigation.navigate('FormGuide')} />
      <ActionRow label="Retake test" onPress={() => navigation.navigate('TestBriefing', { kind: 'retest' })} />
      <ActionRow label="Reset plan" color="danger" onPress={() => setIsResetting(true)} />
      {isResetting && <ResetPlanDialog onClose={() => setIsResetting(false)} />}
    </SettingsSection>
  )
}
