import { writeFileSync } from 'node:fs'

import { compileCatalog, openCatalog, parseLanguages } from './catalog-files'

/** Extracts the source's messages into the catalogs that `args` names, and compiles these. */
const updateCatalogs = async (args: string[]): Promise<void> => {
  const languages = parseLanguages(args)
  const catalog = await openCatalog()
  const isExtracted = await catalog.make({ locale: languages, clean: true, overwrite: false, orderBy: 'origin' })
  if (!isExtracted) throw new Error('message extraction failed')
  for (const language of languages) {
    const files = compileCatalog(language, await catalog.read(language))
    for (const [filePath, content] of Object.entries(files)) writeFileSync(filePath, content)
  }
}

void updateCatalogs(process.argv.slice(2))
