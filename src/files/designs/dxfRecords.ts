import { reader as groupReader, type DxfReader } from '@jscad/dxf-deserializer/DxfReader';
import { range } from 'es-toolkit/math';
import type { Point } from '../../geometry';
import type { Steps } from '../../longWork';
import { cutShort, damaged } from './design';

const LINES_A_STEP = 1000;
/** Names, text, coordinates, flags and the extrusion. */
const WANTED = [...range(1, 4), ...range(6, 76), 90, 92, 94, 210, 220, 230];
/** What follows this group belongs to an object inside the record, and repeats the record's codes. */
const EMBEDDED = 101;

/** One entity, block or table row: its type and the groups after it. */
export class DxfRecord {
  readonly codes: number[] = [];
  readonly values: string[] = [];
  /** A polyline's vertices, or a block's entities. */
  readonly members: DxfRecord[] = [];

  constructor(
    readonly type: string,
    readonly line: number,
  ) {}

  text(code: number): string | undefined {
    return this.values[this.codes.indexOf(code)];
  }

  /** The name of a layer or a block, in capitals, since CAD ignores its case. */
  key(): string {
    return this.text(2)?.toUpperCase() ?? '';
  }

  numberAt(index: number): number {
    const text = this.values[index] ?? '';
    const value = Number(text || NaN);
    if (Number.isFinite(value)) return value;
    throw damaged(`“${text.slice(0, 20)}” in the ${this.type} at line ${this.line} is not a number`);
  }

  number(code: number, otherwise = 0): number {
    const index = this.codes.indexOf(code);
    return index < 0 ? otherwise : this.numberAt(index);
  }

  numbers(code: number): number[] {
    return this.codes.flatMap((each, index) => (each === code ? this.numberAt(index) : []));
  }

  /** A point's y has the code of its x, plus 10. */
  point(code: number): Point {
    return [this.number(code), this.number(code + 10)];
  }

  points(code: number): Point[] {
    const ys = this.numbers(code + 10);
    return this.numbers(code).map((x, index) => [x, ys[index] ?? NaN]);
  }

  hasFlag(bits: number): boolean {
    return (this.number(70) & bits) !== 0;
  }
}

export interface Dxf {
  /** The header's `$INSUNITS`. */
  units: number | undefined;
  layers: Map<string, DxfRecord>;
  /** Valentina gives several blocks one name, if the pieces have one. */
  blocks: Map<string, DxfRecord[]>;
  entities: DxfRecord[];
}

function* recordsOf(given: string): Steps<DxfRecord[]> {
  const text = `${given.trim().replace(/\r{1,2}\n|\r/g, '\n')}\n`;
  const records: DxfRecord[] = [];
  let open: DxfRecord | undefined;
  let linesBefore = 0;
  let isOver = false;

  const reader = groupReader();
  reader.absorb(0, ({ line }, _, type) => {
    if (isOver) return;
    records.push((open = new DxfRecord(type.toUpperCase(), linesBefore + line)));
    isOver = open.type === 'EOF';
  });
  reader.absorb(EMBEDDED, () => (open = undefined));
  const keep = (_: DxfReader, code: number, value: string) => {
    open?.codes.push(code);
    open?.values.push(value);
  };
  for (const code of WANTED) reader.absorb(code, keep);

  for (let from = 0, to = 0; from < text.length && !isOver; from = to, linesBefore += LINES_A_STEP) {
    for (let line = 0; line < LINES_A_STEP && to < text.length; line++) to = text.indexOf('\n', to) + 1;
    reader.write(text.slice(from, to));
    if (reader.error && !isOver) throw damaged(`line ${linesBefore + reader.line} is not a DXF group code`);
    yield to / text.length;
  }
  return records;
}

export function* parseDxf(text: string): Steps<Dxf> {
  const records = yield* recordsOf(text);
  const dxf: Dxf = { units: undefined, layers: new Map(), blocks: new Map(), entities: [] };
  let list: DxfRecord[] | undefined;
  let hasEntities = false;
  for (const record of records) {
    const { type } = record;
    if (type === 'VERTEX') {
      const owner = list?.at(-1);
      if (owner?.type !== 'POLYLINE') throw damaged(`the VERTEX at line ${record.line} is in no polyline`);
      owner.members.push(record);
    } else if (type === 'SECTION') {
      list = record.text(2) === 'ENTITIES' ? dxf.entities : undefined;
      hasEntities ||= list !== undefined;
      const variable = record.values.indexOf('$INSUNITS');
      if (variable >= 0) dxf.units = Number(record.values[variable + 1]);
    } else if (type === 'LAYER') {
      dxf.layers.set(record.key(), record);
    } else if (type === 'BLOCK') {
      if (!dxf.blocks.get(record.key())?.push(record)) dxf.blocks.set(record.key(), [record]);
      list = record.members;
    } else if (type === 'ENDSEC' || type === 'ENDBLK') list = undefined;
    else list?.push(record);
  }
  // Some programs stop after their last section, without an EOF.
  const last = records.at(-1)?.type;
  if (last !== 'EOF' && !(last === 'ENDSEC' && hasEntities)) throw cutShort();
  return dxf;
}
