import { formatCount, type UnitSystem } from '../../domain/lengths';
import { joined } from '../../domain/text';
import { placeOutline, rectangle, type Point } from '../../geometry';
import { between, checkpoint, type Progress } from '../../longWork';
import { PAPERS, type Paper } from '../paper';
import { startPdf, type PdfPage } from '../pdf';
import { FULL_SIZE, TILE, tilesOf } from './pages';
import { CAPITAL_HEIGHT, INKS, LINE_LAYERS, LINE_WIDTH_MM, plotOf, tableLengthsOf } from './plot';
import type { Plot, PlotLayout } from './plot';

const SCALES = { metric: { size: 100, words: '100 mm' }, imperial: { size: 101.6, words: '4 in' } };
const MARGIN = 20;
const FOOTER = 140;
/** The scale square and the caption need this much, however short the layout is. */
const SHORTEST_PAGE = 400;
const CLOTH_INK = [190, 190, 190] as const;

interface Printing {
  title: string;
  system: UnitSystem;
}

const boxAt = ([x, y]: Point, along: number, across: number) =>
  placeOutline(rectangle(along, across), { rotation: 0, x, y });

function draw(page: PdfPage, plot: Plot) {
  for (const { text, at, size } of plot.text)
    page.write(text, at, { size: size / CAPITAL_HEIGHT, ink: INKS.text });
  for (const layer of LINE_LAYERS)
    for (const { points, closed } of plot[layer])
      page.line(points, { closed, width: LINE_WIDTH_MM, ink: INKS[layer] });
}

/** One page for each table length, with a scale square beneath the cloth. */
export async function fullSizePdf(
  layout: PlotLayout,
  { title, system, tableMm = Infinity }: Printing & { tableMm?: number },
  progress?: Progress,
) {
  const file = await startPdf(title);
  const scale = SCALES[system];
  const lengths = tableLengthsOf(layout, Math.min(tableMm, FULL_SIZE.length));
  for (const [index, length] of lengths.entries()) {
    const share = between(progress, index / lengths.length, (index + 1) / lengths.length);
    const plot = await plotOf(layout, length, share);
    const [width, height] = [
      Math.max(SHORTEST_PAGE, plot.lengthMm + 2 * MARGIN),
      FOOTER + plot.widthMm + MARGIN,
    ];
    const page = file.addPage(width, height);
    page.within(rectangle(width, height), [MARGIN, FOOTER], () => {
      page.line(rectangle(plot.lengthMm, plot.widthMm), { closed: true, ink: CLOTH_INK });
      draw(page, plot);
    });
    page.line(boxAt([MARGIN, MARGIN], scale.size, scale.size), { closed: true, width: LINE_WIDTH_MM });
    page.write(scale.words, [MARGIN + 10, MARGIN + 45], { size: 14 });
    const left = 2 * MARGIN + scale.size;
    const caption = [
      title,
      `Full size, cloth face up. Check that the square measures ${scale.words} each way.`,
      'Cut the black lines. Blue is for sewing, and red for marking.',
      lengths.length > 1
        ? `Length ${index + 1} of ${lengths.length}. Join the half crosses at its ends.`
        : '',
    ];
    caption.forEach((text, row) =>
      page.write(
        text,
        [left, 108 - 22 * row],
        file.fitted(text, { size: 14, bold: !row }, width - left - MARGIN),
      ),
    );
  }
  return file.save();
}

/** One piece on sheets that overlap. Each has a diamond at each corner, which lies on its neighbour's. */
export async function tiledPdf(
  layout: PlotLayout,
  { title, system, paper }: Printing & { paper: Paper },
  progress?: Progress,
) {
  const file = await startPdf(title);
  const plot = await plotOf(layout, { from: 0, to: layout.lengthMm });
  const { width, height, step, columns, rows, count } = tilesOf(layout, paper);
  const { margin, overlap, footer } = TILE;
  const [scale, half] = [SCALES[system], overlap / 2];
  const [left, bottom] = [margin + half, margin + footer + half];

  for (let index = 0; index < count; index++) {
    await checkpoint(progress, index / count);
    const [row, column] = [Math.floor(index / columns), index % columns];
    const page = file.addPage(PAPERS[paper].width, PAPERS[paper].height);
    const joins = boxAt([left, bottom], step.x, step.y);
    page.line(joins, { closed: true, ink: CLOTH_INK });
    for (const [x, y] of joins) {
      const tips: Point[] = [
        [x - half, y],
        [x, y - half],
        [x + half, y],
        [x, y + half],
      ];
      page.line(tips, { closed: true });
      for (const tip of tips) page.line([[x, y], tip]);
    }
    const origin: Point = [left - column * step.x, bottom - (rows - 1 - row) * step.y];
    page.within(boxAt([left - half, bottom - half], width, height), origin, () => draw(page, plot));

    const place = `Row ${row + 1} of ${formatCount(rows)}, sheet ${column + 1} of ${formatCount(columns)}`;
    const heading = joined([place, title]);
    page.write(heading, [margin, margin + 7], file.fitted(heading, { size: 3.5, bold: true }, width));
    page.line(boxAt([margin, margin], scale.size, 3), { closed: true });
    const advice = `The bar is ${scale.words}. Overlap the sheets, diamond on diamond.`;
    page.write(advice, [margin + scale.size + 3, margin + 0.5], { size: 3 });
  }
  return file.save();
}
