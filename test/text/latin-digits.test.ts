import { expect, it } from 'vitest'

import { convertToLatinDigits } from '@/mobile/text/latin-digits'

it.each(['latn', 'arab', 'arabext', 'beng', 'deva', 'fullwide', 'mymr', 'thai', 'adlm'])(
  'converts %s digits',
  numberingSystem => {
    const text = (9_876_543_210).toLocaleString('en', { numberingSystem, useGrouping: false })
    expect(convertToLatinDigits(`${text} x`)).toBe('9876543210 x')
  }
)
