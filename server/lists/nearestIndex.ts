import { type Coordinates, RADIANS_PER_DEGREE } from '../../domain/distance';

const AXIS_COUNT = 3;
/** In Earth radii, about 6 mm. Points this close to a tie are kept, whatever the rounding errors. */
const TIE_TOLERANCE = 1e-9;

type Vector = [x: number, y: number, z: number];

interface TreeNode<Point> {
  point: Point;
  vector: Vector;
}

interface Neighbour {
  index: number;
  distance: number;
}

interface Search {
  target: Vector;
  count: number;
  /** Nearest first. */
  neighbours: Neighbour[];
}

/** Straight-line distances between unit vectors are in the same order as great-circle distances. */
function computeUnitVector({ lat, lng }: Coordinates): Vector {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const lngRadians = lng * RADIANS_PER_DEGREE;
  const radius = Math.cos(latRadians);
  return [radius * Math.cos(lngRadians), radius * Math.sin(lngRadians), Math.sin(latRadians)];
}

/** Puts the median of one axis in the middle, and arranges each half by the next axis. */
function arrangeAsTree<Point>(nodes: TreeNode<Point>[], depth: number): TreeNode<Point>[] {
  if (nodes.length <= 1) return nodes;
  const axis = depth % AXIS_COUNT;
  const middle = Math.floor(nodes.length / 2);
  nodes.sort((a, b) => a.vector[axis] - b.vector[axis]);
  return [
    ...arrangeAsTree(nodes.slice(0, middle), depth + 1),
    nodes[middle],
    ...arrangeAsTree(nodes.slice(middle + 1), depth + 1),
  ];
}

function getMaxDistance({ neighbours, count }: Search): number {
  return neighbours.length < count ? Infinity : neighbours[count - 1].distance + TIE_TOLERANCE;
}

function insertInOrder(neighbours: Neighbour[], neighbour: Neighbour): void {
  let rank = neighbours.length;
  for (; rank > 0 && neighbours[rank - 1].distance > neighbour.distance; rank--) {
    neighbours[rank] = neighbours[rank - 1];
  }
  neighbours[rank] = neighbour;
}

/** A k-d tree of points on the globe. */
export class NearestIndex<Point extends Coordinates> {
  private readonly points: Point[];
  /** The vectors of `points`, contiguous so that a search reads little memory. */
  private readonly vectors: Float64Array;

  constructor(points: readonly Point[]) {
    const nodes = points.map(point => ({ point, vector: computeUnitVector(point) }));
    const tree = arrangeAsTree(nodes, 0);
    this.points = tree.map(({ point }) => point);
    this.vectors = new Float64Array(tree.flatMap(({ vector }) => vector));
  }

  /** The `count` points nearest to `origin`, and any that tie with the last of them. */
  findNearest(origin: Coordinates, count: number): Point[] {
    const search: Search = { target: computeUnitVector(origin), count, neighbours: [] };
    this.searchSubtree(search, 0, this.points.length, 0);
    const maxDistance = getMaxDistance(search);
    return search.neighbours
      .filter(({ distance }) => distance <= maxDistance)
      .map(({ index }) => this.points[index]);
  }

  /** `end` is exclusive. */
  private searchSubtree(search: Search, start: number, end: number, depth: number): void {
    if (start === end) return;
    const { target, neighbours } = search;
    const middle = Math.floor((start + end) / 2);
    const axis = depth % AXIS_COUNT;
    const planeOffset = target[axis] - this.vectors[middle * AXIS_COUNT + axis];

    if (planeOffset < 0) this.searchSubtree(search, start, middle, depth + 1);
    else this.searchSubtree(search, middle + 1, end, depth + 1);
    if (Math.abs(planeOffset) > getMaxDistance(search)) return;

    const distance = this.computeDistance(middle, target);
    if (distance <= getMaxDistance(search)) insertInOrder(neighbours, { index: middle, distance });

    if (planeOffset < 0) this.searchSubtree(search, middle + 1, end, depth + 1);
    else this.searchSubtree(search, start, middle, depth + 1);
  }

  private computeDistance(index: number, target: Vector): number {
    let sum = 0;
    for (let axis = 0; axis < AXIS_COUNT; axis++) {
      sum += (target[axis] - this.vectors[index * AXIS_COUNT + axis]) ** 2;
    }
    return Math.sqrt(sum);
  }
}
