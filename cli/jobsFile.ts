import { readFileSync } from 'node:fs';

import { sumBy } from 'es-toolkit/math';

import { areaOf, rectangle, type Outline, type Rotation } from '../src/geometry';
import { tooWide } from '../src/planner';
import type { Flaw, Piece, Problem } from '../src/planner/types';

export interface NamedProblem {
  name: string;
  problem: Problem;
  /** For each piece of the problem, the entry of the file's `pieces` that it is a copy of. */
  sources: number[];
  /** Lengths to compare with, which only the benchmark reads. */
  best?: number;
  peer?: number;
}

const ROTATIONS: readonly unknown[] = [0, 90, 180, 270];
const MOST_PIECES = 100_000;

const fieldsOf = (value: unknown) => (value ?? {}) as Record<string, unknown>;
const isNumber = (value: unknown): value is number => Number.isFinite(value);
const isPositive = (value: unknown): value is number => isNumber(value) && value > 0;
const isList = (value: unknown): value is unknown[] => Array.isArray(value);
const isPoint = (value: unknown) => isList(value) && value.length === 2 && value.every(isNumber);

function outlineOf({ polygon, w, l }: Record<string, unknown>, where: string): Outline {
  if (polygon === undefined) {
    if (isPositive(w) && isPositive(l)) return rectangle(l, w);
    throw new Error(`${where} needs a "polygon", or a "w" and an "l" above 0.`);
  }
  if (isList(polygon) && polygon.every(isPoint) && areaOf(polygon as Outline) > 0) return polygon as Outline;
  throw new Error(`${where} needs a "polygon" of three or more [along, across] points that enclose an area.`);
}

function pieceOf(entry: unknown, where: string): { piece: Piece; count: number } {
  const { count = 1, rotations = [0, 180] } = fieldsOf(entry);
  if (!isNumber(count) || !Number.isInteger(count) || count < 0) {
    throw new Error(`${where} needs a "count" that is a whole number.`);
  }
  if (!isList(rotations) || rotations.length === 0 || !rotations.every((turn) => ROTATIONS.includes(turn))) {
    throw new Error(`${where} needs "rotations" from 0, 90, 180 and 270.`);
  }
  return { piece: { outline: outlineOf(fieldsOf(entry), where), rotations: rotations as Rotation[] }, count };
}

function flawOf(entry: unknown, where: string): Flaw {
  const { x, y, l, w } = fieldsOf(entry);
  if (isNumber(x) && isNumber(y) && isPositive(l) && isPositive(w)) return { x, y, l, w };
  throw new Error(`${where} needs an "x" and a "y", and an "l" and a "w" above 0.`);
}

function problemOf(instance: unknown, index: number): NamedProblem {
  const {
    name,
    width,
    pieces,
    gap = 0,
    margin = 0,
    straightCuts,
    flaws = [],
    best,
    peer,
  } = fieldsOf(instance);
  if (typeof name !== 'string') throw new Error(`Job ${index} needs a "name".`);
  if (!isPositive(width)) throw new Error(`Job "${name}" needs a "width" above 0.`);
  if (!isList(pieces)) throw new Error(`Job "${name}" needs a list of "pieces".`);
  if (!isNumber(gap) || !isNumber(margin) || gap < 0 || margin < 0) {
    throw new Error(`Job "${name}" needs a "gap" and a "margin" of 0 or more.`);
  }
  if (!isList(flaws)) throw new Error(`Job "${name}" needs its "flaws" as a list.`);
  const entries = pieces.map((entry, source) => pieceOf(entry, `Piece ${source} of job "${name}"`));
  if (sumBy(entries, ({ count }) => count) > MOST_PIECES) {
    throw new Error(`Job "${name}" has more than ${MOST_PIECES} pieces.`);
  }
  const copies = entries.flatMap(({ piece, count }, source) =>
    Array.from({ length: count }, () => ({ piece, source })),
  );
  const sources = copies.map(({ source }) => source);
  const problem = {
    width,
    gap,
    margin,
    straightCuts: straightCuts === true,
    flaws: flaws.map((entry, flaw) => flawOf(entry, `Flaw ${flaw} of job "${name}"`)),
    pieces: copies.map((c) => c.piece),
  };
  const [wide] = tooWide(problem);
  if (wide !== undefined) throw new Error(`Piece ${sources[wide]} of job "${name}" is wider than the cloth.`);
  return {
    name,
    problem,
    sources,
    best: isPositive(best) ? best : undefined,
    peer: isPositive(peer) ? peer : undefined,
  };
}

/** Reads and checks a whole jobs file, so that a mistake shows before any time is spent searching. */
export function readProblems(path: string): NamedProblem[] {
  let file: unknown;
  try {
    file = JSON.parse(readFileSync(path, 'utf8'));
  } catch (cause) {
    const fault = cause instanceof SyntaxError ? 'is not valid JSON' : 'cannot be read';
    throw new Error(`${path} ${fault}: ${(cause as Error).message}`, { cause });
  }
  const { instances } = fieldsOf(file);
  if (!isList(instances)) throw new Error(`${path} needs a list of jobs named "instances".`);
  return instances.map(problemOf);
}
