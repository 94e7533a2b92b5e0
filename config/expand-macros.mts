import { transformSync } from '@babel/core'

const MACRO_IMPORT_PATTERN = /^import .* from '@lingui\/core\/macro'/m

/**
 * Expands Lingui's macros for the tools that do not read babel.config.js. Returns TypeScript with the line numbers of
 * `source`, or `undefined` if it has no macro.
 */
export const expandMacros = (source: string, filename: string): string | undefined => {
  if (!MACRO_IMPORT_PATTERN.test(source)) return undefined
  const result = transformSync(source, {
    filename,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.tsx') ? ['typescript', 'jsx'] : ['typescript'] },
    plugins: ['@lingui/babel-plugin-lingui-macro'],
  })
  return result?.code ?? undefined
}
