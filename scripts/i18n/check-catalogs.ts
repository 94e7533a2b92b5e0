import { readFileSync } from 'node:fs'

import { compileCatalog, openCatalog, parseLanguages } from './catalog-files'
import { findTranslationFault } from './translation-faults'

/** Fails for a catalog that is stale, uncompiled, incomplete or inconsistent with the source. It writes nothing. */
const checkCatalogs = async (args: string[]): Promise<void> => {
  const catalog = await openCatalog()
  const sourceEntries = await catalog.collect()
  if (!sourceEntries) throw new Error('message extraction failed')
  const sourceIds = Object.keys(sourceEntries).sort()

  for (const language of parseLanguages(args)) {
    const entries = await catalog.read(language)
    const faults = Object.entries(sourceEntries).flatMap(([id, { message = id }]) => {
      const fault = findTranslationFault(message, entries[id]?.translation)
      return fault ? `${fault}: ${message}` : []
    })
    const isExtracted = Object.keys(entries).sort().join() === sourceIds.join()
    const isCompiled = Object.entries(compileCatalog(language, entries)).every(
      ([filePath, content]) => readFileSync(filePath, 'utf8') === content
    )
    if (!isExtracted || !isCompiled) faults.push('the catalog is stale; run `npm run i18n`')
    for (const fault of faults) console.error(`${language}: ${fault}`)
    console.log(`${language}: ${sourceIds.length} messages, ${faults.length} faults`)
    if (faults.length > 0) process.exitCode = 1
  }
}

void checkCatalogs(process.argv.slice(2))
