import { uniq } from 'es-toolkit/array';
import { inStages, stage } from '../../geometry/steps';
import type { Steps } from '../../longWork';
import { decode, type InputFile, isGarbled, Refusal } from '../input';
import { mmPerUnit, type Design, type DrawingUnit, type Tracing } from './design';
import { readDxf } from './dxf';
import { panel3dDesign } from './panel3d';
import { svgDesign } from './svg';
import { parseXml } from './xml';

export type { Design, Doubt, DrawingUnit, Figure, Tracing } from './design';
export * from './panels';

/** Enough of a file to hold an SVG's comments and entities, or a DXF's code page. */
const START = 4096;
const DXF_START = /^\s*(999\s*[\r\n]|0\s+(SECTION|EOF)\b)/;
const XML_DESIGN = /^\s*(<[^]*)?<(!DOCTYPE Sailcut|CSailDoc|(svg:)?svg[\s>])/;
const BINARY_CAD = /^(AutoCAD Binary DXF|AC1\d{3}\0)/;
const STATED_ENCODING =
  /\$DWGCODEPAGE\s+3\s+ANSI_(125[0-8])|^<\?xml[^>]*encoding="(?:iso-8859-1|windows-1252)"/i;

/** Recognises a design by its name or its first bytes, since a forwarded file often loses its extension. */
export function isDesign({ name, bytes }: InputFile): boolean {
  const start = decode(bytes.subarray(0, START));
  return (
    /\.(dxf|dwg|aam|astm|svgz?|panel3d|saildef)$/i.test(name) ||
    [DXF_START, XML_DESIGN, BINARY_CAD].some((signature) => signature.test(start))
  );
}

/** Newer programs write UTF-8 whatever code page they state, so that counts only where the text is not UTF-8. */
function textOf(bytes: Uint8Array): string {
  const text = decode(bytes);
  const stated = STATED_ENCODING.exec(text.slice(0, START));
  return stated && isGarbled(text) ? decode(bytes, `windows-${stated[1] ?? 1252}`) : text;
}

function* openDesign({ name, bytes }: InputFile): Steps<Design> {
  const text = textOf(bytes);
  const start = text.slice(0, START);
  yield;
  if (!text.trim()) throw new Refusal('This file is empty. Export it again.');
  if (DXF_START.test(start)) return yield* readDxf(name, text);
  if (/^\s*</.test(start)) {
    const root = yield* stage(0, 0.6, parseXml(text));
    if (root.name === 'CSailDoc') return panel3dDesign(root);
    if (root.name === 'svg') return yield* stage(0.6, 1, svgDesign(root, start));
  }
  throw new Refusal(
    BINARY_CAD.test(start)
      ? 'This is a DWG or a binary DXF. In your CAD program, save it as an ASCII DXF.'
      : 'This is not a DXF, an SVG or a Sailcut .panel3d file. Export the panels as an ASCII DXF or a plain SVG.',
  );
}

/** Parses the files. Where there are several, a refusal says which one it is about. */
export const openDesigns = (files: readonly InputFile[]): Steps<Design[]> =>
  inStages(files, function* (file) {
    try {
      return yield* openDesign(file);
    } catch (error) {
      throw error instanceof Refusal && files.length > 1
        ? new Refusal(`${file.name}: ${error.message}`)
        : error;
    }
  });

/** The designs that a choice of unit is for: those that state none, or else those that could be mistaken. */
function unsureOfUnit(designs: readonly Design[]): Design[] {
  const silent = designs.filter(({ unit }) => !unit);
  return silent.length > 0 ? silent : designs.filter(({ units }) => units.length > 0);
}

/** What can be chosen before the designs are traced. */
export function choicesFor(designs: readonly Design[]) {
  const unsure = unsureOfUnit(designs);
  return {
    units: uniq(unsure.flatMap(({ units }) => units)),
    /** The units that those designs state. It is empty if the person must say. */
    stated: uniq(unsure.flatMap(({ unit }) => unit ?? [])),
    lacksUnit: designs.some(({ unit }) => !unit),
    lacksSize: designs.some(({ grading }) => grading && !grading.sample),
    sizes: uniq(designs.flatMap(({ grading }) => grading?.sizes ?? [])),
    samples: uniq(designs.flatMap(({ grading }) => grading?.sample ?? [])),
  };
}

export function* traceDesigns(
  designs: readonly Design[],
  { unit, size }: { unit?: DrawingUnit; size?: string },
): Steps<Tracing[]> {
  const unsure = new Set(unsureOfUnit(designs));
  const tracings = yield* inStages(designs, (design) => {
    const drawnIn = (unsure.has(design) && unit) || design.unit;
    if (!drawnIn) throw new Refusal('This drawing does not say which unit it uses. Choose the unit.');
    return design.trace(mmPerUnit(drawnIn), size);
  });
  return tracings.flat();
}
