type Point = readonly [x: number, y: number]
export type Disc = readonly [x: number, y: number, radius: number]

const RADIANS_PER_DEGREE = Math.PI / 180

/** `angle` is in degrees, clockwise from the positive x axis, as in an SVG `rotate()`. */
export const getPolarPoint = ([x, y, radius]: Disc, angle: number): Point => [
  x + radius * Math.cos(angle * RADIANS_PER_DEGREE),
  y + radius * Math.sin(angle * RADIANS_PER_DEGREE),
]

const formatPolarPoint = (disc: Disc, angle: number): string =>
  getPolarPoint(disc, angle)
    .map(coordinate => coordinate.toFixed(2))
    .join(' ')

/** Rotates the disc clockwise about the origin by `angle` degrees. */
export const rotateDisc = ([x, y, radius]: Disc, angle: number): Disc => [
  ...getPolarPoint([0, 0, Math.hypot(x, y)], Math.atan2(y, x) / RADIANS_PER_DEGREE + angle),
  radius,
]

export const expandDisc = ([x, y, radius]: Disc, margin: number): Disc => [x, y, radius + margin]

const formatArc = (disc: Disc, startAngle: number, endAngle: number): string => {
  const [, , radius] = disc
  const largeArcFlag = endAngle - startAngle > 180 ? 1 : 0
  return `${formatPolarPoint(disc, startAngle)}A${radius} ${radius} 0 ${largeArcFlag} 1 ${formatPolarPoint(disc, endAngle)}`
}

export const createArcPath = (disc: Disc, startAngle: number, endAngle: number): string =>
  `M${formatArc(disc, startAngle, endAngle)}`

export const createCirclePath = (disc: Disc): string => `M${formatArc(disc, 0, 180)}L${formatArc(disc, 180, 360)}Z`

export const createPolylinePath = (discs: readonly Disc[]): string => `M${discs.map(([x, y]) => `${x} ${y}`).join('L')}`

export const createSectorPath = (disc: Disc, startAngle: number, endAngle: number): string =>
  `${createArcPath(disc, startAngle, endAngle)}L${disc[0]} ${disc[1]}Z`

/** The convex hull of two discs, neither of which may contain the other. */
export const createCapsulePath = (start: Disc, end: Disc): string => {
  const deltaX = end[0] - start[0]
  const deltaY = end[1] - start[1]
  const axisAngle = Math.atan2(deltaY, deltaX) / RADIANS_PER_DEGREE
  const tangentAngle = Math.acos((start[2] - end[2]) / Math.hypot(deltaX, deltaY)) / RADIANS_PER_DEGREE
  const startCap = formatArc(start, axisAngle + tangentAngle, axisAngle + 360 - tangentAngle)
  const endCap = formatArc(end, axisAngle - tangentAngle, axisAngle + tangentAngle)
  return `M${startCap}L${endCap}Z`
}

/** A star whose tips lie on `disc`, with the first tip at the top. */
export const createStarPath = (disc: Disc, tipCount: number, tipLength: number): string => {
  const vertices = Array.from({ length: tipCount * 2 }, (_, index) =>
    formatPolarPoint(expandDisc(disc, -(index % 2) * tipLength), (index * 180) / tipCount - 90)
  )
  return `M${vertices.join('L')}Z`
}
