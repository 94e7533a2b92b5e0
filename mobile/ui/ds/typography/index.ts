export * from './fitted-numeral'
export * from './icon'
export * from './text'
