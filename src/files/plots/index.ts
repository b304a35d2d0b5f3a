import { between, type Progress } from '../../longWork';
import { dxfOf } from './dxf';
import { hpglOf } from './hpgl';
import { plotOf, tableLengthsOf, type PlotLayout } from './plot';
import { svgOf } from './svg';

/** By extension. */
export const PLOT_FORMATS = {
  dxf: { write: dxfOf, mimeType: 'image/vnd.dxf' },
  plt: { write: hpglOf, mimeType: 'application/vnd.hp-hpgl' },
  svg: { write: svgOf, mimeType: 'image/svg+xml' },
};

export type PlotFormat = keyof typeof PLOT_FORMATS;

/** The text of one file for each table length. */
export async function plotFiles(
  layout: PlotLayout,
  format: PlotFormat,
  tableMm?: number,
  progress?: Progress,
) {
  const lengths = tableLengthsOf(layout, tableMm);
  const files: string[] = [];
  for (const [index, length] of lengths.entries()) {
    const share = between(progress, index / lengths.length, (index + 1) / lengths.length);
    files.push(PLOT_FORMATS[format].write(await plotOf(layout, length, share)));
  }
  return files;
}
