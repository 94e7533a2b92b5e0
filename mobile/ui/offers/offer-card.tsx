import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import type { PlanState } from '@/mobile/domain/plan/plan-state'
import type { Offer, OfferChoice } from '@/mobile/domain/recommendation/offer'
import { SetChips } from '@/mobile/ui/components/set-chips'
import { useApi } from '@/mobile/ui/data/api-context'
import { BorderedButton, FilledButton } from '@/mobile/ui/ds/buttons'
import { Stack } from '@/mobile/ui/ds/layout'
import { HighlightCard } from '@/mobile/ui/ds/surfaces'
import { Heading, Overline, Paragraph } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/root/routes'

import { describeMove, describeOffer, getChoiceLabel } from './offer-text'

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
        const isRecommended = index === 0
        const Button = isRecommended ? FilledButton : BorderedButton
        return (
          <Stack key={choice.type} gap="sm">
            {isRecommended && <Overline color="accentText">Recommended</Overline>}
            {choice.type === 'move' && <Overline>{describeMove(choice, plan)}</Overline>}
            {choice.type === 'move' && <SetChips sets={choice.sets} />}
            <Button
              label={getChoiceLabel(choice, offer.reason, plan)}
              isDisabled={answer.isPending}
              onPress={() => selectChoice(choice)}
            />
          </Stack>
        )
      })}
    </HighlightCard>
  )
}
