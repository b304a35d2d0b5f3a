import { placeBounds, type Bounds, type Rotation } from '../../geometry';
import { bandsOf, type PieceBox } from '../bands';

/**
 * A slicing tree says which boxes lie beside or behind which, but not where. However it is changed or
 * stretched, straight cuts can part its boxes. Each box is enlarged by one gap, so that boxes may touch.
 */
export type Slicing = Leaf | Split;

export interface Leaf {
  piece: number;
  rotation: Rotation;
  /** The piece's bounds once it is turned. */
  bounds: Bounds;
  length: number;
  width: number;
  nodes: 1;
  first?: undefined;
}

export interface Split {
  first: Slicing;
  second: Slicing;
  /** Whether the two lie side by side. Otherwise the second follows the first along the roll. */
  beside: boolean;
  /** Which of two that lie side by side may use the width that is left over. */
  spareToFirst: boolean;
  width: number;
  nodes: number;
}

export function leafOf(piece: number, asDrawn: Bounds, rotation: Rotation, gap: number): Leaf {
  const bounds = placeBounds(asDrawn, { rotation, x: 0, y: 0 });
  const { minX, minY, maxX, maxY } = bounds;
  return { piece, rotation, bounds, length: maxX - minX + gap, width: maxY - minY + gap, nodes: 1 };
}

export function splitOf(first: Slicing, second: Slicing, beside: boolean, spareToFirst = false): Split {
  const width = beside ? first.width + second.width : Math.max(first.width, second.width);
  return { first, second, beside, spareToFirst, width, nodes: 1 + first.nodes + second.nodes };
}

function joined(parts: Slicing[], beside: boolean): Slicing {
  if (parts.length === 1) return parts[0]!;
  const half = parts.length >> 1;
  return splitOf(joined(parts.slice(0, half), beside), joined(parts.slice(half), beside), beside);
}

/** The tree of boxes that straight cuts can part. `leaves` has one leaf for each piece. */
export function slicingOf(boxes: PieceBox[], leaves: Leaf[], gap: number): Slicing {
  for (const direction of boxes.length > 1 ? (['across', 'along'] as const) : []) {
    const bands = bandsOf(boxes, direction, gap);
    if (bands.length === 1) continue;
    const parts = bands.map((band) => slicingOf(band.boxes, leaves, gap));
    return joined(parts, direction === 'along');
  }
  const inFile = boxes.map(({ piece }) => leaves[piece]!);
  return joined(inFile, false);
}

/** Nodes are numbered from 0, each before its first part and then its second. */
export function nodeAt(tree: Slicing, index: number): Slicing {
  if (index === 0 || !tree.first) return tree;
  const { first, second } = tree;
  return index <= first.nodes ? nodeAt(first, index - 1) : nodeAt(second, index - 1 - first.nodes);
}

/** A copy of the tree with one node replaced, or taken out if `node` is null. */
export function withNode(tree: Slicing, index: number, node: Slicing | null): Slicing | null {
  if (index === 0 || !tree.first) return node;
  const inFirst = index <= tree.first.nodes;
  const first = inFirst ? withNode(tree.first, index - 1, node) : tree.first;
  const second = inFirst ? tree.second : withNode(tree.second, index - 1 - tree.first.nodes, node);
  return first && second ? splitOf(first, second, tree.beside, tree.spareToFirst) : (first ?? second);
}
