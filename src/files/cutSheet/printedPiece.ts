import { describeSize } from '../../domain/calculators';
import type { UnitSystem } from '../../domain/lengths';
import type { MarkedSide, Place, Reading } from '../../domain/marking';
import { describeDatum } from '../../domain/marking/datum';
import { describeCut } from '../../domain/marking/straightCuts';
import type { PieceToMark, PieceWork } from '../../domain/marking/work';
import { describeRotation, signOf } from '../../domain/plans/cut';
import { joined } from '../../domain/text';
import { drawPiece } from '../diagram/piece';
import { escapeHtml } from '../printedPage';
import { svgOf } from './printedDiagram';

/** In points. */
const FRAME = { width: 190, height: 100 };

export const PIECE_STYLE = `
.piece { display: grid; grid-template-columns: ${FRAME.width}pt 1fr; gap: 0 10pt; padding: 5pt 0; border-top: 0.75pt solid; break-inside: avoid; font-variant-numeric: tabular-nums }
.piece h3 { grid-column: 1 / -1; margin: 0; color: inherit }
.piece h3 small, .piece figcaption { font-size: 8.5pt; font-weight: normal; color: #3a4a5a }
.piece figure { margin: 0 }
.piece ol { margin: 2pt 0; padding-left: 14pt }
.piece p { margin: 2pt 0 }
.box { display: inline-block; width: 11pt; height: 11pt; margin-right: 6pt; border: 1pt solid; vertical-align: middle; font-size: 9pt; line-height: 11pt; text-align: center }
.points { display: grid; grid-template-columns: 1fr 1fr; gap: 0 8pt; margin-bottom: 3pt; font-size: 10pt }
.points b { display: inline-block; min-width: 12pt }
.offsets span { display: inline-block; margin-right: 9pt }
.offsets { padding-left: 12pt }
`;

const readingText = ({ figure, way }: Reading) => (way ? `${figure} <i>${way}</i>` : figure);

const placeText = ({ name, what, along, across }: Place) =>
  `<span><b>${name}</b> ${readingText(along)} × ${readingText(across)}${what ? ` ${escapeHtml(what)}` : ''}</span>`;

function sideText({ name, length, sewing, offsets }: MarkedSide): string {
  const stations = offsets.map(
    ({ station, offset }) => `<span>at ${station}: <b>${readingText(offset)}</b></span>`,
  );
  return (
    `<p><b>${name}</b> ${escapeHtml(joined([length, sewing]))}</p>` +
    (stations.length ? `<div class="offsets">${stations.join(' ')}</div>` : '')
  );
}

/** One piece of the cut sheet: a box to tick, its drawing and its figures. */
export function printedPiece(piece: PieceToMark, { cuts, marking }: PieceWork, system: UnitSystem): string {
  const { datum, corners, sides, marks, diagonal } = marking;
  const drawing = drawPiece(marking, FRAME, { letter: 10, figure: 7 });
  const about = joined([describeSize(piece.panel, system), describeRotation(piece)]);
  // Straight sides that are all sewn alike need only one line.
  const isPlain = sides.every(({ offsets, sewing }) => !offsets.length && sewing === sides[0]?.sewing);
  const plain = [
    ...sides.map(({ name, length }) => `<b>${name}</b> ${length}`),
    escapeHtml(sides[0]?.sewing ?? ''),
  ];
  const steps = cuts
    .map((cut) => describeCut(cut, system))
    .map(({ way, figure, from }) => `<li>${way}, <b>${figure}</b> ${from}</li>`);
  return `<section class="piece">
<h3><span class="box">${signOf(piece)}</span>${piece.number}: ${escapeHtml(piece.label)}  <small>${about}</small></h3>
<figure>${svgOf(drawing)}${drawing.isToScale ? '' : '<figcaption>Not to scale</figcaption>'}</figure>
<div>${steps.length ? `<ol>${steps.join('')}</ol>` : ''}<p>Along from ${describeDatum(datum)}</p>
<div class="points">${[...corners, ...marks].map(placeText).join('')}</div>
${isPlain ? `<p>${joined(plain)}</p>` : sides.map(sideText).join('')}
${diagonal ? `<p>Check the diagonal <b>${diagonal.name}</b> ${diagonal.length}</p>` : ''}</div>
</section>`;
}
