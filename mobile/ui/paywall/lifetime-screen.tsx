import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { GoalIllustration } from '@/mobile/ui/art/goal-illustration'
import { RenewalBanner } from '@/mobile/ui/components/billing/billing-banners'
import { useBillingStatus, useManageSubscription } from '@/mobile/ui/data/use-billing'
import { useToday } from '@/mobile/ui/data/use-today'
import { FilledButton, LinkButton } from '@/mobile/ui/ds/buttons'
import { Page, PageHeader, Stack } from '@/mobile/ui/ds/layout'
import { HeroCard, IllustrationFrame, InfoBanner, useAnnouncement } from '@/mobile/ui/ds/surfaces'
import { LargeHeading, Paragraph } from '@/mobile/ui/ds/typography'
import type { RootScreenProps } from '@/mobile/ui/navigation/routes'

import { AchievementCard } from './achievement-card'
import { PurchasePage } from './purchase-page'

const OwnershipCard = (): ReactElement => {
  const title = t`Lifetime is yours`
  const message = t`Pro stays active for good.`
  useAnnouncement(`${title}. ${message}`)
  return (
    <HeroCard style={styles.ownership}>
      <IllustrationFrame>
        <GoalIllustration />
      </IllustrationFrame>
      <Stack gap="xs" role="status">
        <LargeHeading isCentered color="accentText">
          {title}
        </LargeHeading>
        <Paragraph isCentered>{message}</Paragraph>
      </Stack>
    </HeroCard>
  )
}

/** Sells Lifetime to a subscriber. No app store lets an app cancel a subscription, so this links to their settings. */
export const LifetimeScreen = ({ navigation }: RootScreenProps<'Lifetime'>): ReactElement => {
  const { product, proStatus } = useToday().access
  const { isSubscriptionRenewing } = useBillingStatus()
  const manageProps = useManageSubscription()
  const header = <PageHeader title={t`Switch to Lifetime`} subtitle="Upfold Pro" onBack={navigation.goBack} />

  if (product === 'lifetime' && proStatus !== 'expired') {
    const DoneButton = isSubscriptionRenewing ? LinkButton : FilledButton
    return (
      <Page
        footer={
          <>
            {isSubscriptionRenewing && <FilledButton {...manageProps} />}
            <DoneButton label={t`Done`} onPress={navigation.goBack} />
          </>
        }
      >
        {header}
        {isSubscriptionRenewing && <RenewalBanner />}
        <OwnershipCard />
      </Page>
    )
  }
  return (
    <PurchasePage productIds={['lifetime']} terms={t`Pay once and keep Pro, with nothing to renew.`}>
      {header}
      <InfoBanner
        title={t`Lifetime doesn’t cancel your subscription`}
        message={t`Only you can cancel it, in the store. Upfold takes you there after the purchase.`}
      />
      <AchievementCard />
    </PurchasePage>
  )
}

const styles = StyleSheet.create({ ownership: { flexGrow: 1, justifyContent: 'center' } })
