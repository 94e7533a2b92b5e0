import lingui from 'eslint-plugin-lingui'

/** An identifier, an SVG path and the product's names. */
const TECHNICAL_PATTERNS = [
  '^[^A-Z\\s]\\S*$',
  '^(HK)?([A-Z][a-z]+){2,}$',
  '^[A-Z]+(_[A-Z]+)+$',
  '^M-?\\d',
  '^(UPFOLD|Upfold( Pro)?)$',
]

/** Props, keys and variables whose strings are for programmers. */
const TECHNICAL_NAMES = [
  'fonts',
  'initialRouteName',
  'name',
  'routeName',
  'screen',
  'timeZone',
  'transform',
  'truncate',
  'type',
  { regex: { pattern: '_(ERROR_CODE|ID|KEY|PATH|URL)S?$' } },
]

/** Functions and classes whose string arguments are for programmers. */
const TECHNICAL_FUNCTIONS = [
  'Error',
  '[A-Z]*Error',
  'RegExp',
  'reloadAppAsync',
  'require',
  'resetStackToScreen',
  'super',
  '*.{navigate,replace,popTo,reset,refine,includes,startsWith}',
  'navigation.{push,dispatch}',
]

/** The ESLint rules that find a text that is not marked for translation, or is translated at module load. */
export const translationLint = {
  files: ['mobile/{api/effects,services,text,ui,widgets,workout}/**/*.{ts,tsx}'],
  ignores: ['mobile/services/{crash-reporter,pose-camera,sql-driver}/**', 'mobile/ui/art/*.ts'],
  plugins: { lingui },
  rules: {
    'lingui/no-expression-in-message': 'error',
    'lingui/no-single-variables-to-translate': 'error',
    'lingui/no-unlocalized-strings': [
      'error',
      {
        ignore: TECHNICAL_PATTERNS,
        ignoreNames: TECHNICAL_NAMES,
        ignoreFunctions: TECHNICAL_FUNCTIONS,
      },
    ],
    'lingui/t-call-in-function': 'error',
  },
}

const UNMARKED_TEMPLATE_SELECTOR =
  'TemplateLiteral:not(TaggedTemplateExpression > *, CallExpression[callee.name=/^(t|plural)$/] *, NewExpression *)'

/** Options of `no-restricted-syntax`. They find a lone lower-case word, which the rules above take for an identifier. */
export const LOWER_CASE_TEXT_RESTRICTIONS = [
  'JSXText[value=/^\\s*[a-z]+\\s*$/]',
  'JSXAttribute[name.name=/(label|title)$/i] > Literal[value=/^[a-z]+$/]',
  `${UNMARKED_TEMPLATE_SELECTOR} > TemplateElement[value.raw=/^\\W* [a-z]+[ .,]*$|^[a-z]+ $/]`,
].map(selector => ({ selector, message: 'Mark the text for translation.' }))
