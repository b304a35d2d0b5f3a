import type { Coroutine } from '../work';
import type { WidthTable } from './widthTable';
import { areaOfBox, leastHeightOf, sortingWork, type Box } from './strip';

/**
 * A set of items is a bit set in a list of words. Thirty bits keep a word a small integer in every engine.
 */
const WORD_BITS = 30;

/** Sizes are looked up by their low bits. A collision is harmless, because it only adds a candidate. */
const SIZE_MASK = 255;

/** A box and the reward for laying it. Boxes of one `kind` are interchangeable. */
export interface ValuedBox {
  box: Box;
  kind: number;
  value: number;
}

/**
 * The boxes of one run of the beam, indexed by size. An item is a box in one orientation. Items are numbered
 * in order of falling value, so a walk through the bits of a set meets the best first.
 */
export type BoxIndex = ReturnType<typeof indexBoxes> extends Coroutine<infer Result> ? Result : never;

export function* indexBoxes(valuedBoxes: readonly ValuedBox[], { cellsPerUnit, unfillable }: WidthTable) {
  const ranked = valuedBoxes.slice().sort((a, b) => b.value - a.value);
  yield sortingWork(ranked);

  const boxes: Box[] = [];
  const widths: number[] = [];
  const heights: number[] = [];
  const areas: number[] = [];
  const values: number[] = [];
  const kinds: number[] = [];
  const wordOf: number[] = [];
  const bitOf: number[] = [];
  /**
   * The items whose bits flip when an item is laid. Its own box leaves the set, and the next of its kind
   * joins.
   */
  const toggles: number[][] = [];
  const firstOfKind: number[] = [];
  const lastOfKind = new Map<number, number[]>();
  for (const { box, kind, value } of ranked) {
    const items = box.turnable ? [boxes.length, boxes.length + 1] : [boxes.length];
    (lastOfKind.get(kind) ?? firstOfKind).push(...items);
    lastOfKind.set(kind, items);
    const ways = items.length;
    for (let turned = 0; turned < ways; turned++) {
      const item = items[turned]!;
      boxes[item] = box;
      widths[item] = turned ? box.height : box.width;
      heights[item] = turned ? box.width : box.height;
      areas[item] = areaOfBox(box);
      values[item] = value;
      kinds[item] = kind;
      wordOf[item] = (item / WORD_BITS) | 0;
      bitOf[item] = 1 << (item % WORD_BITS);
      toggles[item] = items;
    }
  }
  yield boxes.length;

  function* sortedBy(sizes: readonly number[], direction = 1): Coroutine<number[]> {
    const items = sizes.map((_, item) => item).sort((a, b) => direction * (sizes[a]! - sizes[b]!));
    yield sortingWork(items);
    return items;
  }
  const narrowFirst = yield* sortedBy(widths);
  const shortFirst = yield* sortedBy(heights);
  const leastHeights = boxes.map(leastHeightOf);
  const tallFirst = yield* sortedBy(leastHeights, -1);

  const words = Math.ceil(boxes.length / WORD_BITS);
  /** Like boxes are offered one at a time, or the beam would fill with copies of one layout. */
  const offered = new Array<number>(words).fill(0);
  for (const item of firstOfKind) offered[wordOf[item]!]! |= bitOf[item]!;

  const ofWidth = new Int32Array((SIZE_MASK + 1) * words);
  const ofHeight = new Int32Array((SIZE_MASK + 1) * words);
  /** The set at `upToWidth[rowOfCell[cell]]` holds the items whose width ends in that cell or before it. */
  const upToWidth = new Int32Array((boxes.length + 1) * words);
  const rowOfCell = new Int32Array(unfillable.length);
  let row = 0;
  let cell = 0;
  for (const item of narrowFirst) {
    const word = wordOf[item]!;
    const bit = bitOf[item]!;
    ofWidth[(widths[item]! & SIZE_MASK) * words + word]! |= bit;
    ofHeight[(heights[item]! & SIZE_MASK) * words + word]! |= bit;
    const next = (widths[item]! * cellsPerUnit) | 0;
    if (next > cell) {
      rowOfCell.fill(row, cell, next);
      upToWidth.copyWithin(row + words, row, row + words);
      row += words;
      cell = next;
    }
    upToWidth[row + word]! |= bit;
  }
  rowOfCell.fill(row, cell);
  yield 10 + 0.6 * boxes.length;

  return {
    wordBits: WORD_BITS,
    sizeMask: SIZE_MASK,
    boxes,
    widths,
    heights,
    leastHeights,
    areas,
    values,
    kinds,
    wordOf,
    bitOf,
    toggles,
    narrowFirst,
    shortFirst,
    tallFirst,
    words,
    offered,
    ofWidth,
    ofHeight,
    upToWidth,
    rowOfCell,
  };
}
