// Reads drawings as the `read` command does, and describes the panels that come out.
import { readDrawings } from '../cli/drawings';
import { toMm } from '../src/domain/lengths';
import { areaOf } from '../src/geometry';

export const file = (text, name = 'sail.dxf') => ({ name, bytes: Buffer.from(text) });

/** `answers` are the command's options, such as `unit` and `border`. */
export const read = (text, { name, ...answers } = {}) => readDrawings([file(text, name)], answers);

export const sizes = (text, options) =>
  read(text, options).drafts.map(({ code, width, length }) => `${code} ${toMm(width)}×${toMm(length)}`);

export const areas = (text, options) => read(text, options).drafts.map(({ shape }) => areaOf(shape.points));

export const pointsOf = (text, options) => read(text, options).drafts[0].shape.points;

export const marksOf = (text, options) => read(text, options).drafts[0].shape.marks ?? [];

export const kindsOf = (text, options) => marksOf(text, options).map(({ kind }) => kind);
