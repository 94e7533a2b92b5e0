import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import type { PlanState } from '@/mobile/domain/plan/plan-state'
import type { Offer, OfferChoice } from '@/mobile/domain/recommendation/offer'
import { formatSetTargets } from '@/mobile/ui/components/plan-text'
import { SetChips } from '@/mobile/ui/components/set-chips'
import { useApi } from '@/mobile/ui/data/api-context'
import { BorderedButton, FilledButton, LinkButton } from '@/mobile/ui/ds/buttons'
import { Stack } from '@/mobile/ui/ds/layout'
import { Divider, HighlightCard } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Footnote, Heading, Overline, Paragraph } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/root/routes'

import { describeChoiceSets, describeOffer, getChoiceLabel } from './offer-text'

type ChoiceProps = { choice: OfferChoice; label: string; isDisabled: boolean; onPress: () => void }

const RecommendedChoice = ({ choice, ...buttonProps }: ChoiceProps): ReactElement => {
  const preview = describeChoiceSets(choice)
  return (
    <Stack gap="sm">
      <Overline color="accentText">Recommended</Overline>
      {preview && <SetChips sets={preview.sets} />}
      {preview && <Footnote>{preview.caption}</Footnote>}
      <FilledButton {...buttonProps} />
    </Stack>
  )
}

const AlternativeChoice = ({ choice, ...buttonProps }: ChoiceProps): ReactElement => {
  const preview = describeChoiceSets(choice)
  if (!preview) return <LinkButton {...buttonProps} />
  return (
    <>
      <Divider />
      <Stack gap="xs">
        <Emphasis>{formatSetTargets(preview.sets).join(' · ')}</Emphasis>
        <Footnote>{preview.caption}</Footnote>
      </Stack>
      <BorderedButton {...buttonProps} />
    </>
  )
}

/** Give it `key={offer.key}`, so that a double press cannot also answer the offer that follows. */
export const OfferCard = ({ offer, plan }: { offer: Offer; plan: PlanState }): ReactElement => {
  const navigation = useRootNavigation()
  const answer = useMutation(useApi().plan.answerOffer.mutationOptions())
  const { title, body } = describeOffer(offer.reason, plan)

  const selectChoice = (choice: OfferChoice): void =>
    choice.type === 'test'
      ? navigation.navigate('TestBriefing', { kind: choice.kind })
      : answer.mutate({ offerKey: offer.key, choiceType: choice.type })

  return (
    <HighlightCard>
      <Heading>{title}</Heading>
      <Paragraph>{body}</Paragraph>
      {offer.choices.map((choice, index) => {
        const Choice = index === 0 ? RecommendedChoice : AlternativeChoice
        return (
          <Choice
            key={choice.type}
            choice={choice}
            label={getChoiceLabel(choice, offer.reason, plan)}
            isDisabled={answer.isPending}
            onPress={() => selectChoice(choice)}
          />
        )
      })}
    </HighlightCard>
  )
}
