import { t } from '@lingui/core/macro'
import { getDayOfYear } from 'date-fns/getDayOfYear'

import { getElementAt } from '@/mobile/domain/arrays'

/** The count shares no factor with 7, so a fixed weekday cycles through every tip. */
const listTips = (): string[] => [
  t`You get stronger **between workouts**. Resting is part of the plan.`,
  t`Next time, **breathe out on the way up** and in on the way down.`,
  t`A little stiff? **An easy walk** helps more than the sofa.`,
  t`Long sets are won by **an even pace**. Start slower than you want to.`,
  t`If your neck tires first, **cross your arms on your chest**.`,
  t`**A good night’s sleep** is the best start for your next workout.`,
  t`**Lower yourself with control.** The way down is half of every rep.`,
  t`Sore muscles are normal. **Sharp pain is not**, so stop if you feel it.`,
]

/** The tip for the date of `time`, as `RichParagraph` text. */
export const getRestDayTip = (time: number): string => {
  const tips = listTips()
  return getElementAt(tips, getDayOfYear(time) % tips.length)
}
