export type Point = { x: number; y: number }

/** A square in image pixels. (`edgeX`, `edgeY`) runs along its top edge, so it gives both size and rotation. */
export type Region = { centerX: number; centerY: number; edgeX: number; edgeY: number }

/** The side of the landmark model's input, in distances from the hip to the scale point. */
const REGION_SCALE = 2.5

export const getRegionSize = ({ edgeX, edgeY }: Region): number => {
  'worklet'
  return Math.hypot(edgeX, edgeY)
}

/** Maps a position in `region`, from -0.5 to 0.5 on each axis, to image pixels. */
export const toImagePoint = ({ x, y }: Point, { centerX, centerY, edgeX, edgeY }: Region): Point => {
  'worklet'
  return { x: centerX + x * edgeX - y * edgeY, y: centerY + x * edgeY + y * edgeX }
}

/** Centered on `hip`, and rotated so that `scalePoint`, which lies beyond the head, is straight up. */
export const createBodyRegion = (hip: Point, scalePoint: Point): Region => {
  'worklet'
  return {
    centerX: hip.x,
    centerY: hip.y,
    edgeX: REGION_SCALE * (hip.y - scalePoint.y),
    edgeY: REGION_SCALE * (scalePoint.x - hip.x),
  }
}
