import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { rethrowAs } from '@/mobile/domain/app-error'
import { useServices } from '@/mobile/ui/data/services-context'
import { useToday } from '@/mobile/ui/data/use-today'
import { BorderedButton } from '@/mobile/ui/ds/buttons'
import { ActionRow } from '@/mobile/ui/ds/controls'
import { Emphasis } from '@/mobile/ui/ds/typography'
import { describeAccess } from '@/mobile/ui/paywall/product-text'
import { useRestorePurchases } from '@/mobile/ui/paywall/use-restore-purchases'
import { useRootNavigation } from '@/mobile/ui/root/routes'

import { SettingsSection } from './settings-section'

export const ProSection = (): ReactElement => {
  const navigation = useRootNavigation()
  const { billing } = useServices()
  const { access } = useToday()
  const { restorePurchases, isRestoring, restoreBanner } = useRestorePurchases()
  const management = useMutation({
    mutationFn: () => billing.openSubscriptionSettings().catch(rethrowAs('storeUnreachable')),
  })
  const isActive = access.proStatus === 'active'
  return (
    <SettingsSection title="Upfold Pro">
      <Emphasis color={isActive ? 'success' : 'textMuted'}>{describeAccess(access)}</Emphasis>
      {!isActive && (
        <BorderedButton
          label={access.proStatus === 'unconfirmed' ? 'Confirm purchase' : 'Get Pro'}
          onPress={() => navigation.navigate('Paywall', { intent: 'upgrade' })}
        />
      )}
      <ActionRow label="Restore purchases" isBusy={isRestoring} onPress={restorePurchases} />
      {restoreBanner}
      <ActionRow label="Manage subscription" isBusy={management.isPending} onPress={management.mutate} />
    </SettingsSection>
  )
}
