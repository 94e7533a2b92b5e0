// Spellers that share nothing with n2words or the app's language data.

const splitDigits = (value: number) => ({
  hundreds: Math.floor(value / 100),
  remainder: value % 100,
  tens: Math.floor(value / 10) % 10,
  units: value % 10,
})

const joinWords = (words: unknown[], separator = ' ') => words.filter(Boolean).join(separator)

/** The words of `text`, with the first at `startIndex`. */
const createTable = (startIndex: number, text: string) => [...Array(startIndex).fill(''), ...text.split(/\s+/)]

const SPANISH_UNITS = createTable(
  1,
  `uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciséis diecisiete dieciocho
  diecinueve veinte veintiuno veintidós veintitrés veinticuatro veinticinco veintiséis veintisiete veintiocho veintinueve`
)
const SPANISH_TENS = createTable(3, 'treinta cuarenta cincuenta sesenta setenta ochenta noventa')
const SPANISH_HUNDREDS = createTable(1, 'ciento doscientos trescientos')

export const spellSpanish = (value: number) => {
  if (value === 100) return 'cien'
  const { hundreds, remainder, tens, units } = splitDigits(value)
  const ending = SPANISH_UNITS[remainder] ?? joinWords([SPANISH_TENS[tens], SPANISH_UNITS[units]], ' y ')
  return joinWords([SPANISH_HUNDREDS[hundreds], ending])
}

const GERMAN_UNITS = createTable(
  1,
  `ein zwei drei vier fünf sechs sieben acht neun zehn elf zwölf dreizehn vierzehn fünfzehn sechzehn siebzehn achtzehn
  neunzehn`
)
const GERMAN_TENS = createTable(2, 'zwanzig dreißig vierzig fünfzig sechzig siebzig achtzig neunzig')

export const spellGerman = (value: number) => {
  const { hundreds, remainder, tens, units } = splitDigits(value)
  const ending = GERMAN_UNITS[remainder] ?? joinWords([GERMAN_UNITS[units], GERMAN_TENS[tens]], 'und')
  return joinWords([hundreds && `${GERMAN_UNITS[hundreds]}hundert`, remainder === 1 ? 'eins' : ending], '')
}

const FRENCH_UNITS = createTable(
  1,
  'un deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze seize dix-sept dix-huit dix-neuf'
)

/** `upperTens` are the words for 70, 80 and 90. A word that repeats the one before it continues with 10 to 19. */
const createFrenchSpeller = (upperTens: string) => (value: number) => {
  const tensWords = createTable(2, `vingt trente quarante cinquante soixante ${upperTens}`)
  const { hundreds, remainder, tens, units } = splitDigits(value)
  const unitWord = FRENCH_UNITS[tensWords[tens] === tensWords[tens - 1] ? units + 10 : units]
  const separator = units === 1 && tensWords[tens] !== 'quatre-vingt' ? ' et ' : '-'
  const ending = FRENCH_UNITS[remainder] ?? joinWords([tensWords[tens], unitWord], separator)
  const text = joinWords([hundreds > 1 && FRENCH_UNITS[hundreds], hundreds && 'cent', ending])
  return text.replace(/(quatre-vingt| cent)$/, '$1s')
}

export const spellFrench = createFrenchSpeller('soixante quatre-vingt quatre-vingt')
export const spellBelgianFrench = createFrenchSpeller('septante quatre-vingt nonante')
export const spellSwissFrench = createFrenchSpeller('septante huitante nonante')

const PORTUGUESE_UNITS = createTable(
  1,
  'um dois três quatro cinco seis sete oito nove dez onze doze treze quatorze quinze dezesseis dezessete dezoito dezenove'
)
const PORTUGUESE_TENS = createTable(2, 'vinte trinta quarenta cinquenta sessenta setenta oitenta noventa')
const PORTUGUESE_HUNDREDS = createTable(1, 'cento duzentos trezentos')

export const spellPortuguese = (value: number) => {
  if (value === 100) return 'cem'
  const { hundreds, remainder, tens, units } = splitDigits(value)
  const ending = PORTUGUESE_UNITS[remainder] ?? joinWords([PORTUGUESE_TENS[tens], PORTUGUESE_UNITS[units]], ' e ')
  return joinWords([PORTUGUESE_HUNDREDS[hundreds], ending], ' e ')
}
