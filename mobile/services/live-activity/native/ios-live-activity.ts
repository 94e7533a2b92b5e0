import { createLiveActivity } from 'expo-widgets'
import pLimit from 'p-limit'

import { buildActivityContent } from '@/mobile/widgets/activity-content'
import { LAYOUT_THEME } from '@/mobile/widgets/ios/layout-theme'
import { WorkoutActivity } from '@/mobile/widgets/ios/workout-activity'

import type { LiveActivity } from '../live-activity'

/** The trainee has turned live activities off, or has dismissed this one during the call. Neither is a failure. */
const EXPECTED_ERROR_CODES: unknown[] = ['ERR_LIVE_ACTIVITIES_NOT_SUPPORTED', 'ERR_LIVE_ACTIVITY_NOT_FOUND']

const rethrowUnexpectedError = (error: { code?: string }): void => {
  if (!EXPECTED_ERROR_CODES.includes(error.code)) throw error
}

export const createIosLiveActivity = (): LiveActivity => {
  const factory = createLiveActivity('WorkoutActivity', WorkoutActivity)
  const enqueueTask = pLimit(1)

  const endInstances = async (instances: ReturnType<typeof factory.getInstances>): Promise<void> => {
    await Promise.all(instances.map(instance => instance.end('immediate').catch(rethrowUnexpectedError)))
  }

  return {
    showActivity: state =>
      enqueueTask(async () => {
        const props = { content: buildActivityContent(state), theme: LAYOUT_THEME }
        const staleDate = new Date(props.content.staleAt)
        const [instance, ...duplicates] = factory.getInstances()
        await endInstances(duplicates)
        // No URL: a tap returns to the open screen, where a link would navigate away from the workout.
        if (instance) await instance.update(props, staleDate)
        else factory.start(props, undefined, staleDate)
      }).catch(rethrowUnexpectedError),
    endActivity: () => enqueueTask(() => endInstances(factory.getInstances())),
  }
}
