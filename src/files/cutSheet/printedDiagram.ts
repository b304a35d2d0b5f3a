import { clamp } from 'es-toolkit/math';
import type { UnitSystem } from '../../domain/lengths';
import { extentOf, type Cut } from '../../domain/plans/cut';
import { drawRuns, LAYERS, tapeRoom, type Drawing, type Ink } from '../diagram/drawing';
import { INSET } from '../diagram/views';
import { escapeHtml } from '../printedPage';

/** The width of A4 between its margins, in points. A4 is narrower than Letter, so this fits both. */
const WIDTH = 515;
/** How tall the cloth is drawn, in points. It is drawn taller when the pieces are small. */
const CLOTH = { least: 100, most: 300 };
/** The least room for a label. */
const LABEL = { long: 20, tall: 8 };
const MOST_RUNS = 60;

const INKS: Record<Ink, string> = {
  cloth: '#e4e4e4',
  gone: '#c8c8c8',
  pieces: '#fff',
  job2: '#fbf0c4',
  job3: '#d9f2df',
  job4: '#efe0f7',
  job5: '#fce0e2',
  job6: '#d3f3f6',
  flaw: '#9a1b12',
  line: '#000',
  quiet: '#3a4a5a',
  text: '#000',
};

export function svgOf({ width, height, paths, words }: Drawing): string {
  const lines = LAYERS.filter(({ name }) => paths[name]).map(
    ({ name, fill, stroke, width: weight, dashes = 'none' }) =>
      `<path d="${paths[name]}" fill="${fill ? INKS[fill] : 'none'}" stroke="${INKS[stroke]}" ` +
      `stroke-width="${weight * 0.6}" stroke-dasharray="${dashes}" stroke-linejoin="round"/>`,
  );
  const texts = words.map(
    ({ text, x, y, size, anchor, turned, ink }) =>
      `<text x="${x}" y="${y}" font-size="${size}" text-anchor="${anchor}" fill="${INKS[ink]}"` +
      `${turned ? ` transform="rotate(90 ${x} ${y})"` : ''}>${escapeHtml(text)}</text>`,
  );
  return `<svg viewBox="0 0 ${width} ${height}">${lines.join('')}${texts.join('')}</svg>`;
}

/** Draws the cut in runs across the page. Each run is a separate SVG, so that a page can break between them. */
export function printedDiagram(cut: Cut, system: UnitSystem): string {
  const { rollWidthMm, lengthMm } = cut;
  const lettering = { system, size: 9, smallest: 5 };
  const room = WIDTH - 2 * INSET;
  const legible = cut.pieces.map(extentOf).reduce((least, box) => {
    const sides = [box.maxX - box.minX, box.maxY - box.minY];
    return Math.max(least, LABEL.long / Math.max(...sides), LABEL.tall / Math.min(...sides));
  }, 0);
  const wanted = clamp(legible, CLOTH.least / rollWidthMm, CLOTH.most / rollWidthMm);
  const count = Math.min(MOST_RUNS, Math.ceil((lengthMm * wanted) / room));
  const scale = Math.min((room * count) / lengthMm, CLOTH.most / rollWidthMm);
  const y = INSET + rollWidthMm * scale;
  const frame = { width: WIDTH, height: Math.ceil(y + tapeRoom(lettering)) };
  return Array.from({ length: count }, (_, index) => {
    const [from, to] = [(index * lengthMm) / count, ((index + 1) * lengthMm) / count];
    return svgOf(drawRuns(cut, [{ from, to, upright: false, scale, x: INSET, y }], frame, lettering));
  }).join('\n');
}
