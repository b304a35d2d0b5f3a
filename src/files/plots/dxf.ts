import { oneLine } from '../lettering';
import { figure, LINE_LAYERS, type Layer, type Plot } from './plot';

/** AutoCAD's colour numbers: grey, red, blue, and black or white. */
const COLOURS: Record<Layer, number> = { text: 8, mark: 1, seam: 5, cut: 7 };

const groups = (...pairs: [code: number, value: string | number][]) =>
  pairs
    .map(
      ([code, value]) =>
        `${String(code).padStart(3)}\r\n${typeof value === 'number' ? figure(value) : value}\r\n`,
    )
    .join('');

const pointGroups = (x: number, y: number) => groups([10, x], [20, y], [30, 0]);

const section = (name: string, content: string[]) =>
  groups([0, 'SECTION'], [2, name]) + content.join('') + groups([0, 'ENDSEC']);

const table = (name: string, rows: string[]) =>
  groups([0, 'TABLE'], [2, name], [70, rows.length]) + rows.join('') + groups([0, 'ENDTAB']);

/** R12 has no Unicode but these escapes. A backslash, a caret and `%%` would start a format code. */
const escaped = (text: string) =>
  oneLine(text).replace(
    /[^ -~]|[\\^]|%(?=%)/g,
    (unit) => `\\U+${unit.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`,
  );

/** DXF R12. It has no outline of the cloth, which a cutter would cut and an import would take for a panel. */
export function dxfOf(plot: Plot): string {
  const header = [
    groups([9, '$ACADVER'], [1, 'AC1009'], [9, '$DWGCODEPAGE'], [3, 'ANSI_1252']),
    // R12 has no way to state its unit. Readers that know this later variable take 4 as millimetres.
    groups([9, '$INSUNITS'], [70, 4]),
    groups([9, '$EXTMIN']) + pointGroups(0, 0),
    groups([9, '$EXTMAX']) + pointGroups(plot.lengthMm, plot.widthMm),
  ];
  const solid = groups(
    [0, 'LTYPE'],
    [2, 'CONTINUOUS'],
    [70, 0],
    [3, 'Solid line'],
    [72, 65],
    [73, 0],
    [40, 0],
  );
  const layers = Object.entries(COLOURS).map(([name, colour]) =>
    groups([0, 'LAYER'], [2, name.toUpperCase()], [70, 0], [62, colour], [6, 'CONTINUOUS']),
  );
  const words = plot.text.map(
    ({ text, at, size }) =>
      groups([0, 'TEXT'], [8, 'TEXT']) + pointGroups(...at) + groups([40, size], [1, escaped(text)]),
  );
  const lines = LINE_LAYERS.flatMap((layer) => {
    const record = (type: string) => groups([0, type], [8, layer.toUpperCase()]);
    const vertex = record('VERTEX');
    return plot[layer].map(({ points, closed }) =>
      [
        record('POLYLINE') + groups([66, 1]) + pointGroups(0, 0) + groups([70, Number(closed)]),
        ...points.map((point) => vertex + pointGroups(...point)),
        record('SEQEND'),
      ].join(''),
    );
  });
  return [
    section('HEADER', header),
    section('TABLES', [table('LTYPE', [solid]), table('LAYER', layers)]),
    section('ENTITIES', [...words, ...lines]),
    groups([0, 'EOF']),
  ].join('');
}
