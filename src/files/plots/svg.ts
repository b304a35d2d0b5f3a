import { oneLine } from '../lettering';
import { escapeHtml } from '../printedPage';
import { CAPITAL_HEIGHT, figure, INKS, LINE_LAYERS, LINE_WIDTH_MM, type Layer, type Plot } from './plot';

const colourOf = (layer: Layer) => `rgb(${INKS[layer].join()})`;

const group = (layer: Layer, style: string, content: string[]) => [
  `<g id="${layer}" inkscape:groupmode="layer" inkscape:label="${layer}" ${style}>`,
  ...content,
  '</g>',
];

/** One unit is a millimetre. Each y is worked out from the top, because some cutters ignore transforms. */
export function svgOf(plot: Plot): string {
  const [length, width] = [figure(plot.lengthMm), figure(plot.widthMm)];
  const down = (y: number) => figure(plot.widthMm - y);
  const words = plot.text.map(
    ({ text, at: [x, y], size }) =>
      `<text x="${figure(x)}" y="${down(y)}" font-size="${figure(size / CAPITAL_HEIGHT)}">${escapeHtml(oneLine(text))}</text>`,
  );
  const lines = LINE_LAYERS.flatMap((layer) =>
    group(
      layer,
      `fill="none" stroke="${colourOf(layer)}" stroke-width="${LINE_WIDTH_MM}" stroke-linejoin="round"`,
      plot[layer].map(
        ({ points, closed }) =>
          `<path d="M${points.map(([x, y]) => `${figure(x)} ${down(y)}`).join('L')}${closed ? 'Z' : ''}"/>`,
      ),
    ),
  );
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<svg xmlns="http://www.w3.org/2000/svg" xmlns:inkscape="http://www.inkscape.org/namespaces/inkscape"' +
      ` width="${length}mm" height="${width}mm" viewBox="0 0 ${length} ${width}">`,
    ...group('text', `font-family="sans-serif" fill="${colourOf('text')}"`, words),
    ...lines,
    '</svg>',
    '',
  ].join('\n');
}
