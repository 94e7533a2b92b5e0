const DIGIT_PATTERN = /\p{Nd}/u

/** Unicode encodes each script's decimal digits as ten consecutive code points, from zero. */
const getDigitValue = (codePoint: number): number =>
  DIGIT_PATTERN.test(String.fromCodePoint(codePoint - 1)) ? (getDigitValue(codePoint - 1) + 1) % 10 : 0

/** "٣٠" becomes "30". */
export const convertToLatinDigits = (text: string): string =>
  text.replace(/\p{Nd}/gu, digit => String(getDigitValue(digit.codePointAt(0) ?? 0)))
