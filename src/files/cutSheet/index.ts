import { sortBy, uniq } from 'es-toolkit/array';
import { describeRoll } from '../../domain/cloth';
import { codesOf, type JobPanel } from '../../domain/codes';
import { formatMoment } from '../../domain/days';
import {
  feetText,
  formatAllowance,
  formatCount,
  formatSizes,
  formatStockInFull,
  inchesText,
  mm,
  type UnitSystem,
} from '../../domain/lengths';
import { extentOf, type Cut, type LaidPiece } from '../../domain/plans/cut';
import { describeOptions, type PlanOptions } from '../../domain/plans/options';
import type { PanelSize, RollDraft } from '../../domain/records';
import { countOf, joined, nameSome } from '../../domain/text';
import type { Point } from '../../geometry';
import { escapeHtml, printedPage } from '../printedPage';
import { marksOf } from './corners';
import { printedDiagram } from './printedDiagram';

type Piece = LaidPiece & { panel: PanelSize & JobPanel };

interface CutSheet {
  cut: Cut & { pieces: readonly Piece[] };
  roll: RollDraft;
  options: PlanOptions;
  system: UnitSystem;
  plannedAt: number;
}

const STYLE = `
h1 { font-size: 18pt }
h2 { margin-top: 12pt; font-size: 12pt }
svg { display: block; width: 100% }
.length { font-size: 13pt }
.box { width: 11pt; height: 11pt; border: 1pt solid }
td { padding-block: 4pt }
td:nth-child(-n + 2) { width: 1%; white-space: nowrap }
td:nth-child(3) { width: 22% }
td b { font-size: 10pt }
.marks { display: grid; grid-template-columns: repeat(auto-fill, minmax(var(--mark), 1fr)); gap: 1pt 6pt; font-size: 9pt }
.marks { counter-reset: mark }
.marks > ::before { counter-increment: mark; content: counter(mark, upper-alpha); display: inline-block; min-width: 10pt; font: bold 7pt sans-serif; color: #3a4a5a }
.metric { --mark: 80pt }
.imperial { --mark: 150pt }
h2 + p { break-after: avoid }
`;

const TURNED = { 0: '', 90: 'Turned 90°', 180: 'Turned end for end', 270: 'Turned 90°' };

function placeText(point: Point, system: UnitSystem): string {
  const [along = 0, across = 0] = point.map((distance) => Math.max(0, distance));
  return system === 'metric'
    ? `${formatCount(Math.round(along))} × ${formatCount(Math.round(across))}`
    : `${feetText(mm(along))} × ${inchesText(mm(across))} in`;
}

function rowOf(
  { shortLabel, panel, outline, rotation = 0 }: Piece,
  label: string,
  system: UnitSystem,
): string {
  const { width, length, seamAllowance } = panel;
  const allowance = seamAllowance ? ` + ${formatAllowance(seamAllowance, system)}` : '';
  const about = [formatSizes(width, length, system) + allowance, TURNED[rotation]].filter(Boolean);
  const marks = marksOf(outline).map(({ point, onCurve }) =>
    onCurve ? `<i>(${placeText(point, system)})</i>` : `<span>${placeText(point, system)}</span>`,
  );
  return (
    `<tr><td><div class="box"></div></td><td>${shortLabel}</td>` +
    `<td><b>${escapeHtml(label)}</b><br>${about.join('<br>')}</td>` +
    `<td><div class="marks ${system}">${marks.join('')}</div></td></tr>`
  );
}

/** The page to take to the table: the diagram, and a checklist with each piece's corners. */
export function cutSheet({ cut, roll, options, system, plannedAt }: CutSheet) {
  const pieces = sortBy<Piece>(cut.pieces, [
    (piece) => Math.round(extentOf(piece).minX),
    (piece) => extentOf(piece).minY,
  ]).map((piece, index) => ({ ...piece, shortLabel: `#${index + 1}` }));
  const name = `Cut sheet: ${nameSome(uniq(pieces.map(({ panel }) => panel.projectName)))}`;
  const codeOf = codesOf(cut.pieces.map(({ panel }: Piece) => panel));
  const facts = [
    countOf(pieces.length, 'piece'),
    ...describeOptions(options, roll.oneWay, system),
    `Planned ${formatMoment(plannedAt)}`,
  ];
  const line = (parts: (string | null)[]) => escapeHtml(joined(parts));

  const body = `<h1>${escapeHtml(name)}</h1>
<p class="length"><b>${formatStockInFull(mm(cut.lengthMm), system, 'up')}</b> from <b>${escapeHtml(roll.label)}</b></p>
<p>${line([describeRoll(roll, system), roll.shelf])}<br>${line(facts)}</p>
${printedDiagram({ ...cut, pieces }, system)}
<p>Length actually used: ______________      Cut by: ______________      Date: ______________</p>
<h2>Checklist and corners</h2>
<p>Lay the cloth face up with its end on your left. Each corner is its distance from that end × its distance from the edge nearest you. Corners run in order round the cut line, allowance included. A point <i>(in brackets)</i> lies on a curve between two corners.</p>
<table>
<thead><tr><th>Cut</th><th>No.</th><th>Panel</th><th>From the end × from the edge${system === 'metric' ? ', in mm' : ''}</th></tr></thead>
<tbody>
${pieces.map((piece) => rowOf(piece, codeOf(piece.panel), system)).join('\n')}
</tbody>
</table>`;
  return { name, html: printedPage(name, body, STYLE) };
}
