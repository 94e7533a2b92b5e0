/** Mutable, so that the counter allocates nothing per sample. */
export type Vector = { x: number; y: number; z: number }

export const cloneVector = ({ x, y, z }: Vector): Vector => ({ x, y, z })

/** Moves `target` toward `source` by `weight`, from 0 (unchanged) to 1 (a copy). */
export const blendVector = (target: Vector, source: Vector, weight: number): void => {
  target.x += (source.x - target.x) * weight
  target.y += (source.y - target.y) * weight
  target.z += (source.z - target.z) * weight
}

export const copyVector = (target: Vector, source: Vector): void => {
  target.x = source.x
  target.y = source.y
  target.z = source.z
}

const getDotProduct = (left: Vector, right: Vector): number => left.x * right.x + left.y * right.y + left.z * right.z

export const getMagnitude = (vector: Vector): number => Math.sqrt(getDotProduct(vector, vector))

export const getDistance = (left: Vector, right: Vector): number =>
  Math.sqrt((left.x - right.x) ** 2 + (left.y - right.y) ** 2 + (left.z - right.z) ** 2)

export const getCrossProduct = (left: Vector, right: Vector): Vector => ({
  x: left.y * right.z - left.z * right.y,
  y: left.z * right.x - left.x * right.z,
  z: left.x * right.y - left.y * right.x,
})

/** From 0 to 180; 0 when either vector has no length. */
export const getAngleDegrees = (left: Vector, right: Vector): number => {
  const scale = getMagnitude(left) * getMagnitude(right)
  if (scale === 0) return 0
  return (Math.acos(Math.max(-1, Math.min(1, getDotProduct(left, right) / scale))) * 180) / Math.PI
}
