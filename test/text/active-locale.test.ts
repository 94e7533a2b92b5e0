import { plural } from '@lingui/core/macro'
import { expect, it } from 'vitest'

import { DEFAULT_SETTINGS } from '@/mobile/domain/settings/settings'
import { activateLocale, getActiveLocale } from '@/mobile/text/active-locale'
import { formatFullDate, formatNumber, formatTime } from '@/mobile/text/locale-format'

const DATE = new Date(2027, 0, 7, 18, 5)

it.each([
  [['es-MX'], {}, { language: 'es', countingLanguage: 'es', speechTag: 'es-MX', recognitionTag: 'es-MX' }],
  [['it-CH', 'fr-CH', 'en'], {}, { language: 'fr', speechTag: 'fr-FR', recognitionTag: 'fr-CH' }],
  [['pt-PT'], {}, { language: 'pt-BR', speechTag: 'pt-BR' }],
  [['zh-Hans-CN'], {}, { language: 'en', formatTag: 'en-CN-u-ca-gregory-nu-latn', speechTag: 'en-US' }],
  [['en-GB'], { language: 'de' }, { language: 'de', countingLanguage: 'de', speechTag: 'de-DE' }],
  [['en-US', 'es-419'], { countingLanguage: 'es' }, { language: 'en', speechTag: 'en-US', recognitionTag: 'es-419' }],
])('resolves the device languages %j with the settings %j', (languageTags, settings, expectedLocale) => {
  activateLocale({ ...DEFAULT_SETTINGS, ...settings }, { languageTags })
  expect(getActiveLocale()).toMatchObject(expectedLocale)
})

it.each([
  [{ languageTags: ['en-US'] }, /^Thursday, January 7, 2027 6:05[ \u00a0]PM 12,000$/],
  [{ languageTags: ['en-US'], uses24HourClock: true }, /2027 18:05 12,000$/],
  [{ languageTags: ['en-US'], regionCode: 'DE' }, /^Thursday,? 7 January 2027 18:05 12\.000$/],
  [{ languageTags: ['de-AT'] }, /^Donnerstag, 7\. Jänner 2027 18:05 12\u00a0000$/],
  [{ languageTags: ['fr-FR'] }, /^jeudi 7 janvier 2027 18:05 12\u00a0000$/],
  [{ languageTags: ['fa-IR'] }, /^Thursday, January 7, 2027 .* 12,000$/],
  [{ languageTags: ['ar-SA-u-nu-arab'] }, /^Thursday, January 7, 2027 .* 12,000$/],
  [{ languageTags: ['th-TH'] }, /^Thursday, January 7, 2027 /],
])(
  'formats by the region of %j, with Gregorian dates and characters that the fonts have',
  (device, expectedPattern) => {
    activateLocale(DEFAULT_SETTINGS, device)
    expect([formatFullDate(DATE), formatTime(DATE), formatNumber(12_000)].join(' ')).toMatch(expectedPattern)
    expect(plural({ count: 12_000 }, { other: '#' })).toBe(formatNumber(12_000))
  }
)
