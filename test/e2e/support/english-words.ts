import { compileMessage } from '@lingui/message-utils/compileMessage'

import { VOICE_LANGUAGES } from '@/mobile/domain/counting/voice/languages/registry'
import { getBiasPhrases } from '@/mobile/domain/counting/voice/voice-language'
import { readCatalogEntries } from '@/test/support/catalog-texts'

import { getCues } from './page-helpers'

const splitWords = texts =>
  texts
    .join(' ')
    .toLowerCase()
    .match(/\p{L}{3,}/gu) ?? []

const listLiterals = tokens =>
  tokens.flatMap(token =>
    typeof token === 'string'
      ? token
      : Object.values(token[2] ?? {})
          .filter(Array.isArray)
          .flatMap(listLiterals)
  )

const listMessageTexts = messages => messages.filter(Boolean).flatMap(message => listLiterals(compileMessage(message)))

/** The first days of a year's months cover every month name and weekday name. */
const listDateTexts = language =>
  ['long', 'short'].flatMap(width =>
    Array.from({ length: 12 }, (_, monthIndex) =>
      new Date(2027, monthIndex, 1).toLocaleDateString(language, { weekday: width, month: width })
    )
  )

/** From the next load on, records every text and screen-reader label of the app, however briefly it is shown. */
export const recordShownTexts = page =>
  page.addInitScript(() => {
    window.shownTexts = new Set()
    const recordTexts = () => {
      for (const element of document.querySelectorAll('#root *, [aria-modal] *')) {
        if (element.ariaLabel) window.shownTexts.add(element.ariaLabel)
        for (const node of element.childNodes) if (node instanceof Text) window.shownTexts.add(node.data)
      }
    }
    const options = { subtree: true, childList: true, characterData: true, attributeFilter: ['aria-label'] }
    new MutationObserver(recordTexts).observe(document, options)
  })

/** The shown and spoken texts with a word that occurs in the English messages or dates, and never in `language`'s. */
export const listEnglishTexts = async (page, language) => {
  const entries = readCatalogEntries(language)
  const englishWords = new Set(
    splitWords([...listMessageTexts(entries.map(entry => entry.message)), ...listDateTexts('en')])
  )
  const translatedWords = new Set(
    splitWords([
      ...listMessageTexts(entries.map(entry => entry.translation)),
      ...listDateTexts(language),
      await page.evaluate(() => window.upfoldDev.services.healthStore.displayName),
      ...getBiasPhrases(VOICE_LANGUAGES[language]),
    ])
  )
  const texts = [...(await page.evaluate(() => [...window.shownTexts])), ...(await getCues(page, 'speech'))]
  return texts.filter(text => splitWords([text]).some(word => englishWords.has(word) && !translatedWords.has(word)))
}
