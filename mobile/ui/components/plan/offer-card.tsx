import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { Offer, OfferChoice } from '@/mobile/domain/recommendation/offer'
import { describeChoiceSets, describeOffer, getChoiceLabel } from '@/mobile/text/offer-text'
import { SPACING } from '@/mobile/theme/tokens'
import { useApi } from '@/mobile/ui/data/api-context'
import { useToday } from '@/mobile/ui/data/use-today'
import { BorderedButton, FilledButton, LinkButton } from '@/mobile/ui/ds/buttons'
import { Stack } from '@/mobile/ui/ds/layout'
import { HighlightCard } from '@/mobile/ui/ds/surfaces'
import { Footnote, Heading, Paragraph } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/navigation/routes'

import { SetChips } from './set-chips'

type OfferCardProps = {
  offer: Offer
  /** Shows the recommended sets as chips, for a screen that has no other row of sets. */
  hasSetChips?: boolean
}

/** Give it `key={offer.key}`, so that a double press cannot also answer the offer that follows. */
export const OfferCard = ({ offer, hasSetChips = false }: OfferCardProps): ReactElement => {
  const navigation = useRootNavigation()
  const { plan, sets } = useToday()
  const answer = useMutation(useApi().plan.answerOffer.mutationOptions())
  const { title, body } = describeOffer(offer.reason, plan)

  const selectChoice = (choice: OfferChoice): void =>
    choice.type === 'test'
      ? navigation.navigate('TestBriefing', { kind: choice.kind })
      : answer.mutate({ offerKey: offer.key, choiceType: choice.type })

  return (
    <HighlightCard>
      <Stack gap="xs">
        <Heading>{title}</Heading>
        <Paragraph>{body}</Paragraph>
      </Stack>
      {offer.choices.map((choice, index) => {
        const isRecommended = index === 0
        const AlternativeButton = 'sets' in choice ? BorderedButton : LinkButton
        const Button = isRecommended ? FilledButton : AlternativeButton
        return (
          <Stack key={choice.type} gap="sm" style={Button === LinkButton && styles.link}>
            {'sets' in choice && <Footnote>{describeChoiceSets(choice, sets)}</Footnote>}
            {'sets' in choice && isRecommended && hasSetChips && <SetChips sets={choice.sets} />}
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

const styles = StyleSheet.create({ link: { marginVertical: -SPACING.sm } })
