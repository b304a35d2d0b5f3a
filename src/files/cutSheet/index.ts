import { sortBy, uniq } from 'es-toolkit/array';
import { describeSize } from '../../domain/calculators';
import { describeRoll } from '../../domain/cloth';
import { codesOf, type JobPanel } from '../../domain/codes';
import { formatMoment } from '../../domain/days';
import {
  feetText,
  formatAllowance,
  formatCount,
  formatStockInFull,
  inchesText,
  mm,
  type UnitSystem,
} from '../../domain/lengths';
import { finishesOf } from '../../domain/patternWords';
import { extentOf, type Cut, type LaidPiece } from '../../domain/plans/cut';
import { patternOf, type ShapedPanel } from '../../domain/plans/cutLine';
import { describeOptions, type PlanOptions } from '../../domain/plans/options';
import type { RollDraft } from '../../domain/records';
import { isDrawn } from '../../domain/shape';
import { countOf, joined, nameSome } from '../../domain/text';
import { placeOutline, type Outline, type Placement, type Point } from '../../geometry';
import { escapeHtml, printedPage } from '../printedPage';
import { marksOf } from './corners';
import { printedDiagram } from './printedDiagram';

type Piece = LaidPiece & { panel: ShapedPanel & JobPanel; placement: Placement };

interface CutSheet {
  cut: Omit<Cut, 'pieces'> & { pieces: readonly Piece[] };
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
.sewing, .sewing b { margin-top: 3pt; font-size: 9pt }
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

/** A single allowance is given as a figure, so only a panel that has more to show is drawn with it. */
function markingOf({ panel, placement }: Piece): Outline[] {
  if (!isDrawn(panel.shape)) return [];
  const { edges, marks } = patternOf(panel);
  return [...edges.filter((edge) => edge.allowanceMm), ...marks].map(({ points }) =>
    placeOutline(points, placement),
  );
}

function rowOf(
  { shortLabel, panel, outline, marking = [], rotation = 0 }: Piece,
  label: string,
  system: UnitSystem,
): string {
  const { shape, seamAllowance } = panel;
  const allowance = seamAllowance ? ` + ${formatAllowance(seamAllowance, system)}` : '';
  const about = [describeSize(panel, system) + allowance, TURNED[rotation]].filter(Boolean);
  const marks = marksOf(outline).map(({ point, onCurve }) =>
    onCurve ? `<i>(${placeText(point, system)})</i>` : `<span>${placeText(point, system)}</span>`,
  );
  const notches = marking
    .flatMap((line) => (line.length === 1 ? line : []))
    .map((point) => placeText(point, system));
  const finishes = shape?.kind === 'pattern' ? finishesOf(shape.pattern, system) : [];
  const sewing = [
    joined(finishes.map(({ finish, edges }) => `<b>${finish}</b> ${escapeHtml(edges)}`)),
    notches.length ? `<b>Notches</b> ${notches.join('; ')}` : '',
  ].map((words) => words && `<div class="sewing">${words}</div>`);
  return (
    `<tr><td><div class="box"></div></td><td>${shortLabel}</td>` +
    `<td><b>${escapeHtml(label)}</b><br>${about.join('<br>')}</td>` +
    `<td><div class="marks ${system}">${marks.join('')}</div>${sewing.join('')}</td></tr>`
  );
}

/** The page to take to the table: the diagram, and a checklist with each piece's corners. */
export function cutSheet({ cut, roll, options, system, plannedAt }: CutSheet) {
  const pieces = sortBy<Piece>(cut.pieces, [
    (piece) => Math.round(extentOf(piece).minX),
    (piece) => extentOf(piece).minY,
  ]).map((piece, index) => ({ ...piece, marking: markingOf(piece), shortLabel: `#${index + 1}` }));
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
<p>Lay the cloth face up with its end on your left. Each corner is its distance from that end × its distance from the edge nearest you. Corners run in order round the cut line, allowance included. A point <i>(in brackets)</i> lies on a curve between two corners.${pieces.some(({ marking }) => marking.length) ? ' Dashes are for sewing, not cutting, and a cross is a notch.' : ''}</p>
<table>
<thead><tr><th>Cut</th><th>No.</th><th>Panel</th><th>From the end × from the edge${system === 'metric' ? ', in mm' : ''}</th></tr></thead>
<tbody>
${pieces.map((piece) => rowOf(piece, codeOf(piece.panel), system)).join('\n')}
</tbody>
</table>`;
  return { name, html: printedPage(name, body, STYLE) };
}
