import { getDayOfYear } from 'date-fns/getDayOfYear'

import { getElementAt } from '@/mobile/domain/arrays'

/** The count shares no factor with 7, so a fixed weekday cycles through every tip. */
const TIPS = [
  'You get stronger **between workouts**. Resting is part of the plan.',
  'Next time, **breathe out on the way up** and in on the way down.',
  'A little stiff? **An easy walk** helps more than the sofa.',
  'Long sets are won by **an even pace**. Start slower than you want to.',
  'If your neck tires first, **cross your arms on your chest**.',
  '**A good night’s sleep** is the best start for your next workout.',
  '**Lower yourself with control.** The way down is half of every rep.',
  'Sore muscles are normal. **Sharp pain is not**, so stop if you feel it.',
]

/** The tip for the date of `time`, as `RichParagraph` text. */
export const getRestDayTip = (time: number): string => getElementAt(TIPS, getDayOfYear(time) % TIPS.length)
