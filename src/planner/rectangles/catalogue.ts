import type { Task } from '../work';
import type { Grid } from './grid';
import { areaOfBox, leastHeightOf, sortingWork, type Box } from './strip';

/** Sets of items are lists of words. Thirty bits keep a word a small integer in every engine. */
const WORD_BITS = 30;

/** Sizes are looked up by their low bits. Two that share them only add a candidate. */
const SIZE_MASK = 255;

/** A box and what it is worth to have laid it. Boxes of one `kind` can stand in for each other. */
export interface Wanted {
  box: Box;
  kind: number;
  worth: number;
}

/**
 * The boxes of one attempt, indexed for the beam. An item is a box either way up. Items are numbered from
 * the most worth to the least, so walking the bits of a set meets the best first.
 */
export type Catalogue = ReturnType<typeof catalogueOf> extends Task<infer Result> ? Result : never;

export function* catalogueOf(wanted: readonly Wanted[], { cellsPerUnit, unfillable }: Grid) {
  const ranked = wanted.slice().sort((a, b) => b.worth - a.worth);
  yield sortingWork(ranked);

  const boxes: Box[] = [];
  const widths: number[] = [];
  const heights: number[] = [];
  const areas: number[] = [];
  const worths: number[] = [];
  const kinds: number[] = [];
  const wordOf: number[] = [];
  const bitOf: number[] = [];
  /** The items that change hands when an item is laid: its box goes, and the next of its kind comes. */
  const toggles: number[][] = [];
  const firstOfKind: number[] = [];
  const lastOfKind = new Map<number, number[]>();
  for (const { box, kind, worth } of ranked) {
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
      worths[item] = worth;
      kinds[item] = kind;
      wordOf[item] = (item / WORD_BITS) | 0;
      bitOf[item] = 1 << (item % WORD_BITS);
      toggles[item] = items;
    }
  }
  yield boxes.length;

  function* sortedBy(sizes: readonly number[], direction = 1): Task<number[]> {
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
    worths,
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
