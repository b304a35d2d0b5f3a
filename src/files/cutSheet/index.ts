import { sortBy, uniq } from 'es-toolkit/array';
import { describeRoll } from '../../domain/cloth';
import { codesOf, type JobPanel } from '../../domain/codes';
import { formatMoment } from '../../domain/days';
import { formatStockInFull, mm, type UnitSystem } from '../../domain/lengths';
import { sewingLinesOf } from '../../domain/marking';
import type { StraightCut } from '../../domain/marking/straightCuts';
import { TAPES } from '../../domain/marking/tape';
import { workInOrder, type PieceToMark } from '../../domain/marking/work';
import type { Cut } from '../../domain/plans/cut';
import { patternOf } from '../../domain/plans/cutLine';
import { describeOptions, type PlanOptions } from '../../domain/plans/options';
import type { RollDraft } from '../../domain/records';
import { isDrawn } from '../../domain/shape';
import { countOf, joined, nameSome } from '../../domain/text';
import { escapeHtml, printedPage } from '../printedPage';
import { printedDiagram } from './printedDiagram';
import { PIECE_STYLE, printedPiece } from './printedPiece';

type Piece = PieceToMark & { panel: JobPanel };

interface CutSheet {
  cut: Omit<Cut, 'pieces'> & { pieces: readonly Piece[]; straightCuts?: readonly StraightCut[] };
  roll: RollDraft;
  options: PlanOptions;
  system: UnitSystem;
  plannedAt: number;
}

const STYLE = `
h1 { font-size: 18pt }
h2 { margin-top: 12pt; font-size: 12pt }
h2 + p { break-inside: avoid }
svg { display: block; width: 100% }
.length { font-size: 13pt }
${PIECE_STYLE}`;

/** The page to take to the table: the diagram, then each piece's drawing and figures in the order of cutting. */
export function cutSheet({ cut, roll, options, system, plannedAt }: CutSheet) {
  // A single allowance is given as a figure, so the diagram draws only the panels that have more to show.
  const pieces = cut.pieces.map((piece: Piece) => ({
    ...piece,
    marking: isDrawn(piece.panel.shape) ? sewingLinesOf(patternOf(piece.panel), piece.placement) : [],
  }));
  const name = `Cut sheet: ${nameSome(uniq(pieces.map(({ panel }) => panel.projectName)))}`;
  const codeOf = codesOf(cut.pieces.map(({ panel }: Piece) => panel));
  const blocks = sortBy(workInOrder<Piece>(cut, system), [({ piece }) => piece.number])
    .filter(({ piece }) => !piece.isSpoiled)
    .map(({ piece, ...work }) => printedPiece({ ...piece, label: codeOf(piece.panel) }, work, system));
  const facts = [
    countOf(blocks.length, 'piece'),
    ...describeOptions(options, roll.oneWay, system),
    `Planned ${formatMoment(plannedAt)}`,
  ];
  const line = (parts: (string | null)[]) => escapeHtml(joined(parts));

  const body = `<h1>${escapeHtml(name)}</h1>
<p class="length"><b>${formatStockInFull(mm(cut.lengthMm), system, 'up')}</b> from <b>${escapeHtml(roll.label)}</b></p>
<p>${line([describeRoll(roll, system), roll.shelf])}<br>${line(facts)}</p>
${printedDiagram({ ...cut, pieces }, system)}
${cut.flaws?.length ? '<p>A crossed box is a flaw.</p>' : ''}
<p>Length actually used: ______________      Cut by: ______________      Date: ______________</p>
<h2>Marking out, in ${TAPES[system].unit === 'mm' ? 'millimetres' : 'inches'}</h2>
<p>Lay the cloth face up with its end on your left and its near edge along the table's edge, and cut the pieces in order. Each point is its distance along × its distance across from the near edge. Along is measured from a line squared across the cloth at the place named, towards the roll unless it says <i>back</i>. For a curve, stretch the tape from the first letter to the second, measure each offset square to it, outwards for a <i>round</i> and inwards for a <i>hollow</i>, and spring a batten through the marks. Cut on the solid line; dashes are for sewing.</p>
${blocks.join('\n')}`;
  return { name, html: printedPage(name, body, STYLE) };
}
