import type { Unit, UnitSystem } from '../../domain/lengths';
import type { PanelDraft } from '../../domain/records';
import { decode, type InputFile, Refusal } from '../input';
import { checkCount, type Design } from './design';
import { draftOf } from './draft';
import { readDxf } from './dxf';
import { readPanel3d } from './panel3d';

export type { Design };

const DXF_START = /^\s*(999\s*[\r\n]|0\s+(SECTION|EOF)\b)/;
const SAILCUT_XML = /<(!DOCTYPE Sailcut|CSailDoc)/;
const BINARY_CAD = /^(AutoCAD Binary DXF|AC1\d{3}\0)/;

/** Recognises a design by its name or its first bytes, since a forwarded file often loses its extension. */
export function isDesign({ name, bytes }: InputFile): boolean {
  const start = decode(bytes.subarray(0, 512));
  return (
    /\.(dxf|dwg|panel3d|saildef)$/i.test(name) ||
    [DXF_START, SAILCUT_XML, BINARY_CAD].some((signature) => signature.test(start))
  );
}

export function openDesign({ name, bytes }: InputFile): Design {
  const text = decode(bytes);
  const start = text.slice(0, 512);
  if (!text.trim()) throw new Refusal('This file is empty. Export it again.');
  if (DXF_START.test(start)) return readDxf(name, text);
  if (SAILCUT_XML.test(start)) return readPanel3d(text);
  throw new Refusal(
    BINARY_CAD.test(start)
      ? 'This is a DWG or a binary DXF. In your CAD program, save it as an ASCII DXF.'
      : 'This is not a DXF or a Sailcut .panel3d file, whatever its name says. Export the panels as an ASCII DXF.',
  );
}

/** Returns every panel of the designs, or throws a `Refusal`. `unit` overrules the unit that they declare. */
export function designPanels(
  designs: readonly Design[],
  unit: Unit | undefined,
  system: UnitSystem,
): { drafts: PanelDraft[]; notices: string[] } {
  const read = designs.map((design) => {
    const drawnIn = unit ?? design.unit;
    if (!drawnIn) throw new Refusal('This drawing does not say which unit it uses. Choose the unit.');
    return design.cutouts(drawnIn);
  });
  const cutouts = read.flatMap((each) => each.cutouts);
  checkCount(cutouts.length);
  return {
    drafts: cutouts.map((cutout) => draftOf(cutout, system)),
    notices: read.flatMap((each) => each.notices),
  };
}
