import { minBy } from 'es-toolkit/array';
import { boundsOf, signedAreaOf, type Outline } from '../geometry';
import { ON_SEAM_MM } from './clothsCut';

// Chooses where the seams go. They run along x, so each is a value of y.

export const NARROWEST_CLOTH_MM = 150;

/** A tip that stays on its cloth is joined to it by at least this much. */
const NECK_MM = 50;

type Range = readonly [low: number, high: number];

/** Where a seam would cut off a tip of the anticlockwise outline, and leave it too narrow to sew. */
export function tipsOf(outline: Outline): Range[] {
  const count = outline.length;
  const { minY, maxY } = boundsOf(outline);
  const tips: Range[] = [
    [-Infinity, minY + NARROWEST_CLOTH_MM],
    [maxY - NARROWEST_CLOTH_MM, Infinity],
  ];
  for (const up of [1, -1]) {
    const heightAt = (index: number) => up * (outline.at(index % count)?.[1] ?? 0);
    /** How far the outline falls, going one way from a peak, before it climbs higher than the peak. */
    const fall = (peak: number, step: number) => {
      let most = 0;
      for (let n = 1; n < count && most < NARROWEST_CLOTH_MM; n++) {
        const below = heightAt(peak) - heightAt(peak + n * step);
        if (below < -ON_SEAM_MM) break;
        most = Math.max(most, below);
      }
      return most < ON_SEAM_MM ? 0 : Math.min(most + NECK_MM, NARROWEST_CLOTH_MM);
    };
    outline.forEach((point, index) => {
      const top = heightAt(index);
      if (top <= heightAt(index - 1) || top < heightAt(index + 1)) return;
      const corner = [outline.at(index - 1) ?? point, point, outline[(index + 1) % count] ?? point];
      if (signedAreaOf(corner) <= 0) return;
      const depth = Math.min(fall(index, 1), fall(index, -1));
      if (depth > ON_SEAM_MM) tips.push(up > 0 ? [top - depth, top] : [-top, depth - top]);
    });
  }
  return tips;
}

export interface Span {
  /** Where seams would be if they made the two outer cloths as wide as they are with their own allowances. */
  low: number;
  high: number;
  /** The furthest apart that two seams may be. */
  pitch: number;
  tips: readonly Range[];
}

/** The seams, ascending, or undefined if narrow tips leave them nowhere to go. A number is a y to start from. */
export function seamsAcross(span: Span, spacing: 'equal' | 'whole' | number): number[] | undefined {
  const { low, high, pitch, tips } = span;
  if (pitch < NARROWEST_CLOTH_MM) return high - low <= pitch + ON_SEAM_MM ? [] : undefined;
  const clothsFrom = (y: number) => Math.ceil((high - y - ON_SEAM_MM) / pitch);
  const isClear = (y: number) => tips.every(([from, to]) => y <= from + ON_SEAM_MM || y >= to - ON_SEAM_MM);

  function wantedAfter(last: number): number {
    const cloths = clothsFrom(last);
    if (spacing === 'equal') return last + (high - last) / cloths;
    if (spacing === 'whole') return last + (last === low ? (high - low - (cloths - 2) * pitch) / 2 : pitch);
    if (spacing > high - NARROWEST_CLOTH_MM) return high - (cloths - 1) * pitch;
    if (spacing < last + NARROWEST_CLOTH_MM) return last + pitch;
    return spacing - (Math.ceil((spacing - last - ON_SEAM_MM) / pitch) - 1) * pitch;
  }

  const seams: number[] = [];
  for (let last = low; clothsFrom(last) > 1;) {
    const wanted = wantedAfter(last);
    const [nearest, furthest] = [last + NARROWEST_CLOTH_MM - ON_SEAM_MM, last + pitch + ON_SEAM_MM];
    const choices = [wanted, last + pitch, ...tips.flat()].filter(
      (y) => y >= nearest && y <= furthest && isClear(y),
    );
    const next =
      choices[0] === wanted ? wanted : minBy(choices, (y) => clothsFrom(y) * pitch + Math.abs(y - wanted));
    if (next === undefined) return undefined;
    seams.push((last = next));
  }
  return seams;
}
