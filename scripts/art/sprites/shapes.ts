/** Returns whether the pixel at `x`, `y` is inside the shape. */
export type Shape = (x: number, y: number) => boolean

type Segment = { fromX: number; fromY: number; toX: number; toY: number }

/** Parses SVG-style `points` ("x,y x,y") into segments; the last one returns to the first point. */
function parseSegments(points: string): Segment[] {
  const coordinates = points.split(' ').map((point) => point.split(',').map(Number))
  return coordinates.map(([fromX = 0, fromY = 0], index) => {
    const [toX = 0, toY = 0] = coordinates[(index + 1) % coordinates.length] ?? []
    return { fromX, fromY, toX, toY }
  })
}

function getSegmentDistance({ fromX, fromY, toX, toY }: Segment, x: number, y: number): number {
  const deltaX = toX - fromX
  const deltaY = toY - fromY
  const projection = ((x - fromX) * deltaX + (y - fromY) * deltaY) / (deltaX ** 2 + deltaY ** 2)
  const ratio = Math.max(0, Math.min(1, projection || 0))
  return Math.hypot(x - fromX - ratio * deltaX, y - fromY - ratio * deltaY)
}

/** The radii are padded by 0.4 so that no single pixel protrudes at the four extremes. */
export function createEllipse(
  centerX: number,
  centerY: number,
  radiusX: number,
  radiusY = radiusX,
): Shape {
  return (x, y) => Math.hypot((x - centerX) / (radiusX + 0.4), (y - centerY) / (radiusY + 0.4)) <= 1
}

export function createRing(
  centerX: number,
  centerY: number,
  radiusX: number,
  radiusY: number,
  thickness: number,
): Shape {
  const outer = createEllipse(centerX, centerY, radiusX, radiusY)
  const inner = createEllipse(centerX, centerY, radiusX - thickness, radiusY - thickness)
  return (x, y) => outer(x, y) && !inner(x, y)
}

export function createBox(
  left: number,
  top: number,
  width: number,
  height: number,
  radius = 0,
): Shape {
  return (x, y) => {
    const distanceX = Math.max(left + radius - x, x - (left + width - 1 - radius), 0)
    const distanceY = Math.max(top + radius - y, y - (top + height - 1 - radius), 0)
    return Math.hypot(distanceX, distanceY) <= radius + 0.3
  }
}

export function createPolygon(points: string): Shape {
  const segments = parseSegments(points)
  return (x, y) => {
    const crossings = segments.filter(
      ({ fromX, fromY, toX, toY }) =>
        fromY > y !== toY > y && x < fromX + ((y - fromY) * (toX - fromX)) / (toY - fromY),
    )
    return (
      crossings.length % 2 === 1 ||
      segments.some((segment) => getSegmentDistance(segment, x, y) < 0.4)
    )
  }
}

export function createStroke(points: string, radius: number): Shape {
  const segments = parseSegments(points).slice(0, -1)
  return (x, y) => segments.some((segment) => getSegmentDistance(segment, x, y) <= radius)
}

/** A pointed oval from the base to the tip. */
export function createLeaf(
  baseX: number,
  baseY: number,
  tipX: number,
  tipY: number,
  halfWidth: number,
): Shape {
  const deltaX = tipX - baseX
  const deltaY = tipY - baseY
  const length = Math.hypot(deltaX, deltaY)
  return (x, y) => {
    const progress = ((x - baseX) * deltaX + (y - baseY) * deltaY) / length ** 2
    const distance = Math.abs((x - baseX) * deltaY - (y - baseY) * deltaX) / length
    return (
      progress >= 0 &&
      progress <= 1 &&
      distance <= halfWidth * Math.sin(Math.PI * progress ** 0.9) ** 0.8 + 0.2
    )
  }
}

export function mergeShapes(...shapes: Shape[]): Shape {
  return (x, y) => shapes.some((shape) => shape(x, y))
}

export function subtractShape(shape: Shape, removed: Shape): Shape {
  return (x, y) => shape(x, y) && !removed(x, y)
}
