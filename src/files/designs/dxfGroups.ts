import { Refusal } from '../input';
import { cutShort, damaged } from './design';

/** dxf-parser loops for ever if a record on the left is not followed by one of those on the right. */
const MAY_FOLLOW = new Map([
  ['POLYLINE', ['VERTEX', 'SEQEND']],
  ['VERTEX', ['VERTEX', 'SEQEND']],
  ['LAYER', ['LAYER', 'ENDTAB']],
  ['VPORT', ['VPORT', 'ENDTAB']],
]);

/** Records that dxf-parser is given under another name. */
const RENAMED = new Map([
  // dxf-parser loses the mirroring of a circle, but keeps that of an arc.
  ['CIRCLE', 'ARC'],
  // dxf-parser skips solids silently. Renamed as faces, they reach our reader, which refuses them as 3D.
  ['3DSOLID', '3DFACE'],
  ['MESH', '3DFACE'],
  ['SURFACE', '3DFACE'],
  // It skips regions too. Renamed as splines, they are reported as outlines that cannot be read.
  ['REGION', 'SPLINE'],
]);

const isCoordinate = (code: number) => (code >= 10 && code < 60) || (code >= 210 && code < 240);

/** Only names, geometry and flags are needed. Some of the other groups make dxf-parser fail. */
const isWanted = (code: number) => code <= 90 || isCoordinate(code);

/**
 * Checks a DXF and rewrites it so that dxf-parser reads it correctly. Otherwise it hangs on a missing SEQEND, reads `12,5` as
 * 12, trusts any vertex count, and loses the vertices of a polyline that numbers them.
 */
export function checkedGroups(text: string): string {
  const lines = text.trim().split(/\r\n?|\n/);
  const kept: string[] = [];
  let record = '';
  let verticesDue = 0;
  let embedded = false;
  let vertices: string[] = [];

  for (let at = 0; at + 1 < lines.length; at += 2) {
    const code = Number(lines[at] || NaN);
    const value = lines[at + 1]?.trim() ?? '';
    if (!(Number.isInteger(code) && code >= 0)) throw damaged(`line ${at + 1} is not a DXF group code`);

    if (code === 0) {
      if (verticesDue !== 0) throw damaged(`the polyline before line ${at + 1} miscounts its points`);
      if (MAY_FOLLOW.get(record)?.includes(value) === false && at + 2 < lines.length)
        throw damaged(`the ${record} before line ${at + 1} is not finished`);
      for (const group of vertices) kept.push(group);
      if (value === 'EOF') return finished(kept, record);
      record = value;
      embedded = false;
      vertices = [];
      kept.push('0', RENAMED.get(value) ?? value);
      continue;
    }

    embedded ||= code === 101;
    if (embedded || !isWanted(code)) continue;
    if (isCoordinate(code) && !(value && Number.isFinite(Number(value))) && at + 2 < lines.length)
      throw damaged(`“${value.slice(0, 20)}” on line ${at + 2} is not a number`);
    if (record === 'LWPOLYLINE' && code === 90) verticesDue += Number(value);
    if (record === 'LWPOLYLINE' && code === 10) verticesDue--;
    // dxf-parser misreads vertices that have other groups among them, so the vertices are moved to the end.
    const isVertex = record === 'LWPOLYLINE' && (code === 10 || code === 20 || code === 42);
    (isVertex ? vertices : kept).push(String(code), value);
  }
  throw cutShort();
}

function finished(kept: string[], lastRecord: string): string {
  if (lastRecord === '') throw new Refusal('This drawing is empty. Export it again with its panels.');
  if (lastRecord !== 'ENDSEC') throw cutShort();
  return `${kept.join('\n')}\n0\nEOF`;
}
