module.exports = {
  arrowParens: 'avoid',
  importOrder: ['<BUILTIN_MODULES>', '<THIRD_PARTY_MODULES>', '', '^@/', '', '^[./]'],
  plugins: ['@ianvs/prettier-plugin-sort-imports'],
  printWidth: 120,
  semi: false,
  singleQuote: true,
  trailingComma: 'es5',
}
