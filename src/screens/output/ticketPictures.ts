import { keyBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { UnitSystem } from '../../domain/lengths';
import { cutLineOf } from '../../domain/plans/cutLine';
import { boundsOf, placeOutline } from '../../geometry';
import { heightOfFigures, MOST_PICTURES, pictureRoom } from '../../files/labels/ticket';
import { oneLine } from '../../files/lettering';
import { escapeHtml } from '../../files/printedPage';
import type { AssemblyDrawing } from '../../patterns/assembly';
import { formatExactly } from '../../patterns/shade/facts';
import { diagonalsOf, lettersOf, sidesOf } from '../../patterns/shade/fixings';
import type { SiteMeasure } from '../../patterns/shade/survey';
import type { readTicket } from '../../stores/output/labels';
import { layOut, pathOf, TYPE_SIZE, type DrawnPiece } from '../../ui/drawings/assemblyLayout';

type Job = Awaited<ReturnType<typeof readTicket>>;
type Room = ReturnType<typeof pictureRoom>;

/** The screen's drawing is laid out this much larger than the page, which brings its type down to 8 pt. */
const ENLARGED = TYPE_SIZE / 8;
const MOST_SPREAD_OUT = 36;
const LEAST_HEIGHT = 60;
const NO_DRAWING: AssemblyDrawing = { guides: [], labels: [], dimensions: [] };

function svgOf(drawing: AssemblyDrawing, pieces: DrawnPiece[], room: Room, system: UnitSystem): string {
  const [width, height] = [ENLARGED * room.width, ENLARGED * room.height];
  const laid = layOut(drawing, pieces, { width, height, shrinks: true }, system);
  const path = (lines: string[], style: string) => `<path d="${lines.join('')}" fill="none" ${style}/>`;
  const guides = drawing.guides.map((guide) => pathOf(guide.map(laid.toFrame)));
  return [
    `<svg viewBox="0 0 ${width} ${laid.height}" font-size="${TYPE_SIZE}" text-anchor="middle">`,
    path(
      laid.pieces.map(({ outline }) => pathOf(outline, true)),
      'stroke="#000" stroke-width="1.25"',
    ),
    path(guides, 'stroke="#000" stroke-dasharray="6 3"'),
    path(
      laid.dimensionLines.map((line) => pathOf(line)),
      'stroke="#3a4a5a" stroke-width="0.75"',
    ),
    ...laid.words.map(
      ({ text, at: [x, y], degrees, strong }) =>
        `<text x="${x}" y="${y + 0.35 * TYPE_SIZE}" font-weight="${strong ? 600 : 400}" ` +
        `transform="rotate(${degrees} ${x} ${y})">${escapeHtml(oneLine(text))}</text>`,
    ),
    '</svg>',
  ].join('');
}

/** Loose panels in rows, to one scale, filling a space that is shaped like the picture. */
function spreadOut(panels: Job['panels'], room: Room): DrawnPiece[] {
  const shapes = panels.map((panel) => ({
    label: panel.code,
    outline: cutLineOf(panel),
    ...boundsOf(cutLineOf(panel)),
  }));
  const rowLength = Math.sqrt(
    (1.5 * sumBy(shapes, ({ maxX, maxY }) => maxX * maxY) * room.width) / room.height,
  );
  const gap = rowLength / 60;
  let [x, top, bottom] = [0, 0, 0];
  return shapes.map(({ label, outline, maxX, maxY }) => {
    if (x > 0 && x + maxX > rowLength) [x, top] = [0, bottom - gap];
    const placed = placeOutline(outline, { rotation: 0, x, y: top - maxY });
    [x, bottom] = [x + maxX + gap, Math.min(bottom, top - maxY)];
    return { label, outline: placed };
  });
}

/** A shade sail's survey, which its drawing from above cannot give. A figure is never parted from its name. */
function surveyFigures({ corners, distances, heights, level }: SiteMeasure, system: UnitSystem): string[] {
  const listed = (title: string, names: string[], lengths: SiteMeasure['distances']) => {
    const figures = names.flatMap((name) => {
      const length = lengths[name];
      return length === undefined ? [] : `${name} ${formatExactly(length, system)}`.replace(/ /g, '\u00a0');
    });
    return figures.length ? [`${title}: ${figures.join(' · ')}`] : [];
  };
  const measured = level ? 'Level' : 'Taped';
  return [
    ...listed(`${measured} sides`, sidesOf(corners), distances),
    ...listed(`${measured} diagonals`, diagonalsOf(corners), distances),
    ...listed('Heights', lettersOf(corners), heights),
  ];
}

/** A job's assemblies as its screen draws them. A job that has none shows its panels instead. */
export function ticketPictures({ assemblies, inputs, panels, system }: Job) {
  const shown = assemblies.slice(0, MOST_PICTURES);
  const room = pictureRoom(panels.length);
  if (!shown.length && panels.length) {
    const name =
      panels.length > MOST_SPREAD_OUT ? `The first ${MOST_SPREAD_OUT} panels` : 'Panels, to one scale';
    return [
      { name, svg: svgOf(NO_DRAWING, spreadOut(panels.slice(0, MOST_SPREAD_OUT), room), room, system) },
    ];
  }
  return shown.map(({ id, kind, name, drawing, panels: made }) => {
    const panelOf = keyBy(made, (panel) => panel.piece ?? '');
    const pieces = drawing.places.map(({ piece, outline }) => ({
      label: panelOf[piece]?.code ?? '',
      outline,
    }));
    const site = kind === 'shade-sail' && inputs.find((each) => each.id === id)?.inputs;
    const figures = site ? surveyFigures(site as SiteMeasure, system) : [];
    const width = room.width / shown.length;
    const height = Math.max(LEAST_HEIGHT, room.height - heightOfFigures(figures, width));
    return { name, figures, svg: svgOf(drawing, pieces, { width, height }, system) };
  });
}
