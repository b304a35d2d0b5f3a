import { strToU8, zipSync } from 'fflate';
import type { UnitSystem } from '../../domain/lengths';
import type { Paper } from '../../files/paper';
import { PLOT_FORMATS, plotFiles, type PlotFormat } from '../../files/plots';
import type { PlotLayout } from '../../files/plots/plot';
import { between, type Progress } from '../../longWork';
import { safeFileName } from '../../platform/fileName';
import type { Loft } from '../loft';
import { outletOf } from '../outlet';

export interface Plotting {
  name: string;
  layout: PlotLayout;
  system: UnitSystem;
  tableMm?: number;
}

/** Several table lengths go in one ZIP, since a share sheet takes one file. */
export async function sharePlot(
  loft: Loft,
  { name, layout, tableMm }: Plotting,
  format: PlotFormat,
  progress?: Progress,
) {
  const outlet = outletOf(loft);
  const files = await plotFiles(outlet.layout(layout), format, tableMm, between(progress, 0, 0.9));
  await progress?.(1);
  const [only] = files;
  if (only && files.length === 1)
    return outlet.shareFile(`${name}.${format}`, only, PLOT_FORMATS[format].mimeType);
  const digits = String(files.length).length;
  const entries = files.map((text, index) => {
    const place = `${String(index + 1).padStart(digits, '0')} of ${files.length}`;
    return [safeFileName(`${place} ${name}.${format}`), strToU8(text)] as const;
  });
  await outlet.shareFile(
    `${name}.zip`,
    zipSync(Object.fromEntries(entries), { level: 0 }),
    'application/zip',
  );
}

/** With a paper it is tiled, and otherwise its pages are as large as the layout. */
export async function sharePlotPdf(
  loft: Loft,
  { name, layout, ...options }: Plotting,
  paper?: Paper,
  progress?: Progress,
) {
  const { fullSizePdf, tiledPdf } = await import('./pdfs');
  const outlet = outletOf(loft);
  const [printing, drawing] = [{ ...options, title: name }, between(progress, 0, 0.9)];
  const bytes = await (paper
    ? tiledPdf(outlet.layout(layout), { ...printing, paper }, drawing)
    : fullSizePdf(outlet.layout(layout), printing, drawing));
  await progress?.(1);
  await outlet.shareFile(`${name}.pdf`, bytes, 'application/pdf');
}
