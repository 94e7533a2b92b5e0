import { defineConfig } from '@lingui/conf'
import { formatter } from '@lingui/format-po'

import { LANGUAGES, SOURCE_LANGUAGE } from './mobile/domain/settings/languages'

export default defineConfig({
  locales: [...LANGUAGES],
  sourceLocale: SOURCE_LANGUAGE,
  catalogs: [
    {
      path: '<rootDir>/locales/{locale}',
      include: ['<rootDir>/mobile', '<rootDir>/config/native-texts.ts'],
      exclude: ['**/*.d.ts'],
    },
  ],
  format: formatter({ lineNumbers: false, printPlaceholdersInComments: false }),
  runtimeConfigModule: ['@/mobile/text/translator', 'translator'],
})
