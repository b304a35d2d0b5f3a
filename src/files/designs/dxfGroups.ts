import { Refusal } from '../input';
import { cutShort, damaged } from './design';

/** Records after which dxf-parser loops for ever unless one of these follows. */
const MAY_FOLLOW = new Map([
  ['POLYLINE', ['VERTEX', 'SEQEND']],
  ['VERTEX', ['VERTEX', 'SEQEND']],
  ['LAYER', ['LAYER', 'ENDTAB']],
  ['VPORT', ['VPORT', 'ENDTAB']],
]);

/** Records that dxf-parser is given under another name. */
const RENAMED = new Map([
  // It drops a circle's extrusion, and so its mirroring, but keeps an arc's.
  ['CIRCLE', 'ARC'],
  // It skips these without a word. As faces they are refused as 3D, wherever they are placed.
  ['3DSOLID', '3DFACE'],
  ['MESH', '3DFACE'],
  ['SURFACE', '3DFACE'],
  // Likewise, and as an empty spline a region is reported as an outline that cannot be read.
  ['REGION', 'SPLINE'],
]);

const isCoordinate = (code: number) => (code >= 10 && code < 60) || (code >= 210 && code < 240);

/** Names, geometry and flags. The rest is of no use here, and some of it upsets dxf-parser. */
const isWanted = (code: number) => code <= 90 || isCoordinate(code);

/**
 * The groups that dxf-parser reads correctly. Left to itself it hangs on a missing SEQEND, reads `12,5` as
 * 12, trusts any vertex count, and loses the vertices of a polyline that numbers them.
 */
export function soundGroups(text: string): string {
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
    // Any other group among the vertices sends dxf-parser back over them, so they go last.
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
