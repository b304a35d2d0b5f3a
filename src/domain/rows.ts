import { cutLength, cutWidth } from './calculators';
import { fits, longer, NOTHING, plus, span, type Span, type UnitSystem } from './lengths';
import type { PanelSize } from './records';

export interface Row<Panel> {
  panels: Panel[];
  width: Span;
  length: Span;
}

/** Looking no further back than this keeps a cut list of many thousand panels linear. */
const OPEN_ROWS = 32;

/**
 * Lays panels in simple rows across a roll, longest first, each in the first row that has room.
 * A panel wider than the roll gets a row of its own.
 */
export function layRows<Panel extends PanelSize>(
  panels: readonly Panel[],
  rollWidthMm: number,
  system: UnitSystem,
): Row<Panel>[] {
  const roll = span(rollWidthMm);
  const pieces = panels
    .map((panel) => ({ panel, width: cutWidth(panel), length: cutLength(panel) }))
    .sort(
      (a, b) =>
        b.length.mm - a.length.mm || b.width.mm - a.width.mm || b.width.sixteenths - a.width.sixteenths,
    );
  const narrowest = pieces.reduce((least, { width }) => (width.mm < least.mm ? width : least), roll);

  const rows: Row<Panel>[] = [];
  let open: Row<Panel>[] = [];
  for (const { panel, width, length } of pieces) {
    let row = open.find((candidate) => fits(plus(candidate.width, width), roll, system));
    if (!row) {
      row = { panels: [], width: NOTHING, length: NOTHING };
      rows.push(row);
      open = [...open.slice(1 - OPEN_ROWS), row];
    }
    row.panels.push(panel);
    row.width = plus(row.width, width);
    row.length = longer(row.length, length);
    if (!fits(plus(row.width, narrowest), roll, system)) open = open.filter((other) => other !== row);
  }
  return rows;
}

export const lengthOfRows = (rows: readonly Row<unknown>[]) =>
  rows.reduce((sum, row) => plus(sum, row.length), NOTHING);
