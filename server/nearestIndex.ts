import { computeDistanceKm, type Coordinates } from '../domain/distance';

/** Absorbs floating-point error in the triangle inequality. */
const TOLERANCE_KM = 1e-3;

/** A vantage-point tree: `inside` is at most `radiusKm` from `point`, `outside` at least that. */
export interface NearestIndex<Point> {
  point: Point;
  radiusKm: number;
  inside: NearestIndex<Point> | undefined;
  outside: NearestIndex<Point> | undefined;
}

interface Neighbour<Point> {
  point: Point;
  distanceKm: number;
}

function compareDistances(a: Neighbour<unknown>, b: Neighbour<unknown>): number {
  return a.distanceKm - b.distanceKm;
}

export function buildNearestIndex<Point extends Coordinates>(
  points: readonly Point[],
): NearestIndex<Point> | undefined {
  if (points.length === 0) return undefined;
  const neighbours = points
    .slice(1)
    .map(point => ({ point, distanceKm: computeDistanceKm(points[0], point) }))
    .sort(compareDistances);
  const sortedPoints = neighbours.map(({ point }) => point);
  const middle = Math.floor(neighbours.length / 2);
  // Each half is reversed because its farthest point splits it best.
  return {
    point: points[0],
    radiusKm: neighbours.at(middle)?.distanceKm ?? 0,
    inside: buildNearestIndex(sortedPoints.slice(0, middle).reverse()),
    outside: buildNearestIndex(sortedPoints.slice(middle).reverse()),
  };
}

/** The `count` points nearest to `origin`, and any that tie with the last of them. */
export function findNearest<Point extends Coordinates>(
  index: NearestIndex<Point> | undefined,
  origin: Coordinates,
  count: number,
): Point[] {
  let neighbours: Neighbour<Point>[] = [];
  let maxDistanceKm = Infinity;
  let capacity = count;

  function dropFarNeighbours(): void {
    maxDistanceKm = neighbours.sort(compareDistances).at(count - 1)?.distanceKm ?? Infinity;
    neighbours = neighbours.filter(({ distanceKm }) => distanceKm <= maxDistanceKm);
    capacity = 2 * neighbours.length;
  }

  function visitNode(node: NearestIndex<Point> | undefined): void {
    if (!node) return;
    const distanceKm = computeDistanceKm(origin, node.point);
    if (distanceKm <= maxDistanceKm) neighbours.push({ point: node.point, distanceKm });
    if (neighbours.length >= capacity) dropFarNeighbours();
    const isInside = distanceKm < node.radiusKm;
    visitNode(isInside ? node.inside : node.outside);
    if (Math.abs(distanceKm - node.radiusKm) <= maxDistanceKm + TOLERANCE_KM) {
      visitNode(isInside ? node.outside : node.inside);
    }
  }

  visitNode(index);
  dropFarNeighbours();
  return neighbours.map(({ point }) => point);
}
