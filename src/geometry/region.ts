import Flatbush from 'flatbush';
import { boundsOf, type Bounds } from './bounds';
import { distanceToLine } from './nearness';
import { pointAt, type Outline, type Point } from './outline';

/** Returns a function that finds the items whose bounds come within `reach` of some other bounds. */
export function indexOf<Item>(items: readonly Item[], boundsOfItem: (item: Item, index: number) => Bounds) {
  const index = items.length > 0 ? new Flatbush(items.length) : undefined;
  items.forEach((item, at) => {
    const { minX, minY, maxX, maxY } = boundsOfItem(item, at);
    index?.add(minX, minY, maxX, maxY);
  });
  index?.finish();
  return ({ minX, minY, maxX, maxY }: Bounds, reach = 0): Item[] =>
    index?.search(minX - reach, minY - reach, maxX + reach, maxY + reach).map((at) => items[at]!) ?? [];
}

export const spot = (point: Point): Bounds => ({
  minX: point[0],
  minY: point[1],
  maxX: point[0],
  maxY: point[1],
});

type Edge = readonly [Point, Point];

/** An outline that will be asked about many points. It indexes its edges when it is first asked. */
export class Region {
  private search?: (bounds: Bounds, reach?: number) => Edge[];

  constructor(private readonly outline: Outline) {}

  private edgesNear(bounds: Bounds, reach = 0): Edge[] {
    const { outline } = this;
    this.search ??= indexOf(
      outline.map((from, index): Edge => [from, pointAt(outline, index + 1)]),
      boundsOf,
    );
    return this.search(bounds, reach);
  }

  surrounds(point: Point): boolean {
    const [x, y] = [point[0], point[1]];
    let inside = false;
    for (const edge of this.edgesNear({ minX: x, minY: y, maxX: Infinity, maxY: y })) {
      const [from, to] = [edge[0], edge[1]];
      if (from[1] > y === to[1] > y) continue;
      if (x < from[0] + ((to[0] - from[0]) * (y - from[1])) / (to[1] - from[1])) inside = !inside;
    }
    return inside;
  }

  passesWithin(reach: number, point: Point): boolean {
    return this.edgesNear(spot(point), reach).some((edge) => distanceToLine(point, edge) <= reach);
  }
}
