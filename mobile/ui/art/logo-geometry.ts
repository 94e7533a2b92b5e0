import { createArcPath, createCapsulePath, type Disc } from './geometry'

export const LOGO_VIEW_BOX_SIZE = 96

const HEAD: Disc = [20, 22, 11]
const SHOULDER: Disc = [24, 46, 8.5]
const HIP: Disc = [42, 76, 8.5]
const KNEE: Disc = [62, 44, 8.5]
const FOOT: Disc = [82, 76, 8.5]

/** The mark as one filled path: a body folded at the hip, whose legs form an upward chevron. */
export const LOGO_PATH = [
  `${createArcPath(HEAD, 0, 359.9)}Z`,
  createCapsulePath(SHOULDER, HIP),
  createCapsulePath(HIP, KNEE),
  createCapsulePath(KNEE, FOOT),
].join('')
