import { expect, it, vi } from 'vitest'

import { DEFAULT_SETTINGS } from '@/mobile/domain/settings/settings'
import { activateLocale } from '@/mobile/text/active-locale'
import { getTranslationPattern } from '@/test/support/catalog-texts'
import { openPlacedApp } from '@/test/support/test-app'

it('translates the pending notifications, the live activity and the widgets after a change of language', async () => {
  const app = await openPlacedApp()
  await app.client.settings.updateSettings.mutate({ remindersEnabled: true })
  await app.performWorkout([12])
  await app.waitForEffects()
  const publishSnapshot = vi.spyOn(app.widgetPublisher, 'publishSnapshot')

  activateLocale(DEFAULT_SETTINGS, { languageTags: ['de-DE'] })
  await app.client.lifecycle.applyDeadlines.mutate()
  await app.waitForEffects()

  const listTitles = channel => [
    ...new Set(app.notifier.getPending().flatMap(alert => (alert.channel === channel ? alert.text.title : []))),
  ]
  expect(listTitles('rest')).toEqual([expect.stringMatching(getTranslationPattern('de', 'Rest is over'))])
  expect(listTitles('reminder')).toEqual([expect.stringMatching(getTranslationPattern('de', 'Time for your sit-ups'))])
  expect(app.liveActivity.getActivity().title).not.toMatch(/\b(Week|Day)\b/)
  expect(publishSnapshot).toHaveBeenCalledOnce()
})
