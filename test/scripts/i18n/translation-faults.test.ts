import { expect, it } from 'vitest'

import { findTranslationFault } from '@/scripts/i18n/translation-faults'

const MESSAGE = '**{count, plural, one {# rep} other {# reps}}** on {date}'

it.each([
  'Am {date}: **{count, plural, =0 {keine} one {eine Wdh.} other {# Wdh.}}**',
  '{count, plural, one {**# rép.** le {date}\u202f!} other {**# rép.** le {date}\u202f!}}',
])('accepts %s', translation => {
  expect(findTranslationFault(MESSAGE, translation)).toBeNull()
})

it.each([
  ['', 'missing translation'],
  ['**{count, plural, one {# Wdh.} other {# Wdh.}}** am {datum}', 'placeholders'],
  ['**{count, plural, one {Wdh.} other {Wdh.}}** am {date}', 'placeholders'],
  ['**{count} Wdh.** am {date}', 'placeholders'],
  ['**{count, plural, one {# Wdh.}}** am {date}', 'ICU syntax'],
  ['**{count, plural, one {# Wdh.} other {# Wdh.}** am {date}', 'ICU syntax'],
  ['**{count, plural, one {# Wdh.} other {# Wdh.}} am {date}', 'delimiters'],
  ['{count, plural, one {# Wdh.} other {# Wdh.}} am {date}', 'delimiters'],
  ["**{count, plural, one {# rép.} other {# rép.}}** l'{date}", 'straight quote'],
  ['**{count, plural, one {# Wdh.} other {# Wdh.}}** am {date} ✓', 'fonts lack'],
])('rejects "%s" with "%s"', (translation, expectedFault) => {
  expect(findTranslationFault(MESSAGE, translation)).toContain(expectedFault)
})
