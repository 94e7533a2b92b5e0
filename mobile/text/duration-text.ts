import { secondsInMinute } from 'date-fns/constants'

/** "1:05". */
export const formatMinutesAndSeconds = (totalSeconds: number): string =>
  `${Math.floor(totalSeconds / secondsInMinute)}:${String(totalSeconds % secondsInMinute).padStart(2, '0')}`
