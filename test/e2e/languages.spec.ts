import { getCommandWords, VOICE_LANGUAGES } from '@/mobile/domain/counting/voice/languages/registry'
import {
  enterReps,
  openScenario,
  openTab,
  passIntroCards,
  pressButton,
  selectOption,
} from '@/scripts/browser/app-driver'
import { emitTranscript, enableSimulatedInput } from '@/scripts/browser/device-driver'
import { getTranslationPattern } from '@/test/support/catalog-texts'
import { sampleCases } from '@/test/support/sample-cases'

import { fastForwardClock, fastForwardRest, installControlledClock, startSession } from './support/controlled-clock'
import { listEnglishTexts, recordShownTexts } from './support/english-words'
import { expect, test } from './support/fixtures'
import { expectHeading, expectRepCount, expectText, getText } from './support/page-helpers'

const DEVICE_TAGS = { en: 'en-GB', es: 'es-MX', de: 'de-DE', fr: 'fr-FR', 'pt-BR': 'pt-BR' }

const REP_INTERVAL_MS = 2000

const countAloud = async (page, language, reps) => {
  for (let value = 1; value <= reps; value += 1) {
    await fastForwardClock(page, REP_INTERVAL_MS)
    await emitTranscript(page, VOICE_LANGUAGES[language].spellNumber(value)[0])
  }
}

const finishLastSet = async (page, language, reps) => {
  await countAloud(page, language, reps)
  await expectRepCount(page, reps)
  await fastForwardClock(page, 2000)
  await emitTranscript(page, getCommandWords(language).done)
  await page.clock.resume()
}

const getSpeechTags = page => page.evaluate(() => [...window.speechTags])

for (const [language, locale] of sampleCases(Object.entries(DEVICE_TAGS), 3)) {
  test.describe(locale, () => {
    test.use({ locale })

    test('a new install goes through a workout counted aloud to its summary in one language', async ({ page }) => {
      const translateText = message => getTranslationPattern(language, message)
      await installControlledClock(page)
      await recordShownTexts(page)
      await openScenario(page, 'fresh')
      await enableSimulatedInput(page)
      for (let cardIndex = 0; cardIndex < 3; cardIndex += 1) await pressButton(page, translateText('Next'))
      await selectOption(page, translateText('Voice'))
      await startSession(page, translateText('Start test'))
      await finishLastSet(page, language, 25)
      await pressButton(page, translateText('Done'))

      await startSession(page, translateText('Start'))
      for (const reps of [12, 14, 10, 10]) {
        await countAloud(page, language, reps)
        await fastForwardClock(page, 1000)
        await fastForwardRest(page)
      }
      await finishLastSet(page, language, 31)
      await expect(page.getByRole('group', { name: /, 77$/ })).toBeVisible()

      expect(await getSpeechTags(page)).toEqual([locale])
      if (language !== 'en') expect(await listEnglishTexts(page, language)).toEqual([])
    })
  })
}

test('Settings changes both languages in place, and keeps them after a restart', async ({ page }) => {
  const translateText = message => getTranslationPattern('de', message)
  await installControlledClock(page)
  await openScenario(page, 'week-3')
  await enableSimulatedInput(page)
  await openTab(page, 'History')
  await expectText(page, 'Passed')
  await openTab(page, 'Settings')
  await selectOption(page, 'Voice')
  await pressButton(page, 'Counting language')
  await selectOption(page, 'Español')
  await pressButton(page, 'App language')
  await selectOption(page, 'Deutsch')
  await expect(getText(page, translateText('App language'))).toBeInViewport()
  await openTab(page, translateText('History'))
  await expectText(page, translateText('Passed'))

  await page.goto('/')
  await startSession(page, translateText('Start'))
  await countAloud(page, 'es', 10)
  await expectRepCount(page, 10)
  expect(await getSpeechTags(page)).toEqual(['de-DE'])
})

test.describe('fa-IR', () => {
  test.use({ locale: 'fa-IR' })

  test('an unsupported locale shows English, accepts its own digits and names Gregorian months', async ({ page }) => {
    await openScenario(page, 'fresh')
    await passIntroCards(page)
    await pressButton(page, 'Type my result')
    await enterReps(page, '۳۰')
    await expectHeading(page, 'You start in column 2')
    await pressButton(page, 'Done')
    await openTab(page, 'History')
    const time = await page.evaluate(() => window.upfoldDev.services.clock.getTime())
    const options = { month: 'long', year: 'numeric', timeZone: 'America/New_York' }
    await expectText(page, new Date(time).toLocaleDateString('en', options))
  })
})
