import { formatLength, mm, toMm, type Length, type LengthKind, type UnitSystem } from '../domain/lengths';
import { nameSome } from '../domain/text';
import { distance, signedAreaOf, type Point } from '../geometry';
import { arcBetween, linesCross, type Line } from '../geometry/lines';
import type { Impossible } from './assembly';
import { impossible } from './measurements';

// Turns measured sides into lines, or says which measurements no shape has.

export interface Measured {
  field: string;
  /** As it reads in the middle of a sentence: `AB`, or `the luff`. */
  name: string;
  length: Length;
}

const sentence = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export function triangleProblem(
  sides: readonly [Measured, Measured, Measured],
  kind: LengthKind,
  system: UnitSystem,
): Impossible | undefined {
  const [longest, ...others] = [...sides].sort((a, b) => b.length - a.length);
  const together = mm(others.reduce((sum, side) => sum + toMm(side.length), 0));
  if (!longest || longest.length < together) return undefined;
  const [long, short] = [longest.length, together].map((length) => formatLength(length, kind, system));
  return impossible(
    sentence(
      `${longest.name} is ${long}, but must be shorter than ${nameSome(others.map(({ name }) => name))} together, ${short}.`,
    ),
    ...[longest, ...others].map(({ field }) => field),
  );
}

/** An edge of an anticlockwise outline, before it is curved. */
export interface Curving {
  /** The input that holds its curve. */
  field: string;
  name: string;
  line: Line;
  /** A round at its middle, or a hollow if it is negative. Only a straight line takes one. */
  curve: Length;
}

/** Each edge with its round or hollow, unless that would make the outline cross itself. */
export function curved(edges: readonly Curving[]): Point[][] | Impossible {
  const lines: Point[][] = [];
  for (const { field, name, line, curve } of edges) {
    const [from, to, third] = line;
    if (!curve || !from || !to || third) lines.push([...line]);
    else if (Math.abs(toMm(curve)) <= distance(from, to) / 2) lines.push(arcBetween(from, to, toMm(curve)));
    else
      return impossible(
        `The ${curve > 0 ? 'round' : 'hollow'} of ${name} cannot be more than half its length.`,
        field,
      );
  }

  const deepestFirst = edges
    .map((edge, index) => ({ ...edge, line: lines[index] ?? [] }))
    .sort((a, b) => a.curve - b.curve);
  for (const [index, first] of deepestFirst.entries())
    for (const second of deepestFirst.slice(index + 1)) {
      const [bent, other] = first.curve ? [first, second] : [second, first];
      if (bent.curve && linesCross(bent.line, other.line))
        return impossible(
          `The ${bent.curve > 0 ? 'round' : 'hollow'} of ${bent.name} is so deep that it crosses ${other.name}.`,
          bent.field,
          other.field,
        );
    }
  const [deepest] = deepestFirst;
  if (deepest && signedAreaOf(lines.flat()) <= 0)
    return impossible(`The hollow of ${deepest.name} is deeper than the shape.`, deepest.field);
  return lines;
}
