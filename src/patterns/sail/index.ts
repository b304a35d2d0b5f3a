import { formatArea, formatSize, squareMm, toMm, type Length } from '../../domain/lengths';
import type { Edge, Mark } from '../../domain/pattern';
import { areaOf } from '../../geometry';
import { directionOf, rightOf } from '../../geometry/vectors';
import type { Assembly, Impossible, Maker, Piece, Setting } from '../assembly';
import { intoCloths } from '../cloths';
import { clearOfRound } from '../drawing';
import { firstProblem, hemProblem, impossible, sizeProblem } from '../measurements';
import { finish, type Finishing } from './finishing';
import { sailOf, type Sail, type SailSize } from './outline';
import type { Reef } from './reefs';

export interface FinishingInputs extends SailSize, Finishing {}

export interface CrossCutInputs extends FinishingInputs {
  /** Left outside every edge, to be trimmed once the cloths are seamed. */
  trim: Length;
}

const FLAT_BLANKS =
  'These are flat blanks, to seam and trim on the floor. Camber and broadseam are yours to add, or come from a Sailcut design.';
const FROM_MEASUREMENTS =
  'These pieces follow the measurements here, not the imported panels. Check them against the sail before you cut.';

/** A reef is named ahead of the luff by this share of its length, which clears the luff's own figure. */
const REEF_NAME_GAP = 0.3;

const lineOf = ({ luff, leech }: Reef) => [luff.at, leech.at];

function finishedSail(
  sail: Sail,
  inputs: FinishingInputs,
  setting: Setting,
): (Assembly & { reefs: Reef[] }) | Impossible {
  const made = finish(sail, inputs, setting);
  if (!made.ok) return made;
  const { tack, clew, peak, head } = sail.corners;
  return {
    ok: true,
    pieces: made.pieces,
    reefs: made.reefs,
    drawing: {
      guides: made.reefs.map(lineOf),
      labels: made.reefs.map(({ name, luff }) => ({
        text: name,
        at: [-REEF_NAME_GAP * head[1], luff.at[1]],
      })),
      dimensions: [
        { name: 'Foot', ...clearOfRound(tack, clew, inputs.footRound), length: inputs.foot },
        { name: 'Leech', ...clearOfRound(clew, peak, inputs.leechRound), length: inputs.leech },
        { name: 'Luff', ...clearOfRound(head, tack, inputs.luffRound), length: inputs.luff },
      ],
    },
    facts: [
      { label: 'Area', value: formatArea(squareMm(areaOf(sail.outline)), setting.system) },
      ...made.facts,
    ],
    notices: [],
  };
}

function blanksOf(
  { corners, edges }: Sail,
  reefs: readonly Reef[],
  { trim, seam }: CrossCutInputs,
  setting: Setting,
): Piece[] | Impossible {
  const { foot, leech, head, luff } = edges;
  const rim = Object.entries({ Foot: foot, Leech: leech, Head: head, Luff: luff })
    .filter(([, points]) => points.length > 1)
    .map(([name, points]): Edge => ({ name, finish: 'raw', allowanceMm: toMm(trim), points }));
  const [x, y] = rightOf(directionOf(corners.clew, corners.peak));
  const marks = reefs.map((reef): Mark => ({ kind: 'guide', points: lineOf(reef), label: reef.name }));
  const cloths = intoCloths(
    { edges: rim, marks },
    {
      directionDegrees: (Math.atan2(y, x) * 180) / Math.PI,
      seamMm: toMm(seam),
      clothWidthMm: toMm(setting.clothWidths.body),
      spacing: { from: corners.clew },
    },
  );
  if (!cloths)
    return impossible(
      `Cloth ${formatSize(setting.clothWidths.body, setting.system)} wide is too narrow for these seams and this trim allowance.`,
      'trim',
      'seam',
    );
  const pieces = cloths.map((cloth, index): Piece => ({
    code: `Cloth ${index + 1}`,
    part: 'body',
    ...cloth,
  }));
  const unfit = sizeProblem(pieces, setting);
  return unfit ? impossible(unfit, 'foot') : pieces;
}

/** Blanks in cloths square to the leech, from the clew, with whatever finishing is asked for. */
export const makeCrossCut: Maker<CrossCutInputs> = (inputs, setting) => {
  const sail = sailOf(inputs, setting.system);
  if (!sail.ok) return sail;
  const made =
    firstProblem([['trim', 'Trim allowance', hemProblem(inputs.trim, setting.system)]]) ??
    finishedSail(sail, inputs, setting);
  if (!made.ok) return made;
  const blanks = blanksOf(sail, made.reefs, inputs, setting);
  return Array.isArray(blanks)
    ? { ...made, pieces: [...blanks, ...made.pieces], notices: [FLAT_BLANKS] }
    : blanks;
};

/** Finishing alone, for a sail whose panels came from a design file. */
export const makeFinishing: Maker<FinishingInputs> = (inputs, setting) => {
  const sail = sailOf(inputs, setting.system);
  if (!sail.ok) return sail;
  const made = finishedSail(sail, inputs, setting);
  if (!made.ok) return made;
  const isCut = made.pieces.length > 0;
  if (!isCut && !made.reefs.length)
    return impossible('Add a reef, or turn on patches, batten pockets or tapes.');
  const guides = [Object.values(sail.edges).flat(), ...made.drawing.guides];
  return { ...made, drawing: { ...made.drawing, guides }, notices: isCut ? [FROM_MEASUREMENTS] : [] };
};
