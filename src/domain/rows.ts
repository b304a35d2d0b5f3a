import { cutLength, cutWidth } from './calculators';
import { clearStart, type Flaw } from './flaws';
import { longer, NOTHING, plus, shorter, totalOf, type Length } from './lengths';
import type { PanelSize } from './records';

export interface Row<Panel> {
  panels: Panel[];
  width: Length;
  length: Length;
}

/** Looking no further back than this keeps a cut list of many thousand panels linear. */
const OPEN_ROWS = 32;

/**
 * Lays panels in simple rows across a roll, longest first, each in the first row that has room.
 * A panel wider than the roll gets a row of its own.
 */
export function layRows<Panel extends PanelSize>(panels: readonly Panel[], rollWidth: Length): Row<Panel>[] {
  const pieces = panels
    .map((panel) => ({ panel, width: cutWidth(panel), length: cutLength(panel) }))
    .sort((a, b) => b.length - a.length || b.width - a.width);
  const narrowest = pieces.reduce((least, { width }) => shorter(least, width), rollWidth);

  const rows: Row<Panel>[] = [];
  let open: Row<Panel>[] = [];
  for (const { panel, width, length } of pieces) {
    let row = open.find((candidate) => candidate.width + width <= rollWidth);
    if (!row) {
      row = { panels: [], width: NOTHING, length: NOTHING };
      rows.push(row);
      open = [...open.slice(1 - OPEN_ROWS), row];
    }
    row.panels.push(panel);
    row.width = plus(row.width, width);
    row.length = longer(row.length, length);
    if (row.width + narrowest > rollWidth) open = open.filter((other) => other !== row);
  }
  return rows;
}

export const lengthOfRows = (rows: readonly Row<unknown>[]) => totalOf(rows, (row) => row.length);

/** Where each panel of the rows starts, along the roll and across it. A row that would lie on a flaw starts past it. */
export function placesInRows<Panel extends PanelSize>(
  rows: readonly Row<Panel>[],
  flaws: readonly Flaw[] = [],
) {
  const places = new Map<Panel, { along: Length; across: Length }>();
  let along = NOTHING;
  for (const row of rows) {
    along = clearStart(
      flaws.filter((flaw) => flaw.across < row.width),
      row.length,
      along,
    );
    let across = NOTHING;
    for (const panel of row.panels) {
      places.set(panel, { along, across });
      across = plus(across, cutWidth(panel));
    }
    along = plus(along, row.length);
  }
  return { places, length: along };
}
