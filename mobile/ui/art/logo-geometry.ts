import { createCapsulePath, createCirclePath, type Disc } from './geometry'

export const LOGO_VIEW_BOX_SIZE = 96

const HEAD: Disc = [15.5, 29, 10.5]
const HAND: Disc = [53, 25, 5.5]
const SHOULDER: Disc = [25, 49.5, 7.5]
const HIP: Disc = [46, 73, 8]
const FOOT: Disc = [85, 29, 6.5]

/** The mark as one filled path: a body folding upward, whose torso and legs form a check mark. */
export const LOGO_PATH = [
  createCirclePath(HEAD),
  createCapsulePath(HAND, SHOULDER),
  createCapsulePath(SHOULDER, HIP),
  createCapsulePath(HIP, FOOT),
].join('')
