import { placeOutline, rectangle } from '../../geometry';
import { checkpoint, type Progress } from '../../longWork';
import { PAPERS, type Paper } from '../paper';
import { startPdf, type PdfPage } from '../pdf';
import type { Label } from './label';
import { qrOf } from './qr';
import { LABEL_SHEETS } from './stock';

/** In millimetres. The padding allows for a printer that feeds the sheet a little askew. */
const [PADDING, QR_SIZE, TITLE_SIZE, LINE_SIZE, LEADING] = [4, 32, 8, 3.7, 5.2];

/** `used` is how many labels are gone from the first sheet. */
export async function labelSheetPdf(
  labels: readonly Label[],
  { title, paper, used }: { title: string; paper: Paper; used: number },
  progress?: Progress,
) {
  const file = await startPdf(title);
  const { columns, rows, width, height, left, top, pitch } = LABEL_SHEETS[paper];
  let page: PdfPage | undefined;
  for (const [index, label] of labels.entries()) {
    await checkpoint(progress, index / labels.length);
    const slot = (used + index) % (columns * rows);
    if (!page || !slot) page = file.addPage(PAPERS[paper].width, PAPERS[paper].height);
    const start = left + (slot % columns) * pitch;
    const middle = PAPERS[paper].height - top - (Math.floor(slot / columns) + 0.5) * height;

    const { size, runs } = qrOf(label.link);
    const [square, qrLeft] = [QR_SIZE / size, start + width - QR_SIZE - 1];
    page.fill(
      runs.map(({ x, y, length }) =>
        placeOutline(rectangle(length * square, square), {
          rotation: 0,
          x: qrLeft + x * square,
          y: middle + QR_SIZE / 2 - (y + 1) * square,
        }),
      ),
    );
    for (const [row, text] of [label.title, ...label.lines].entries()) {
      const type = row ? { size: LINE_SIZE } : { size: TITLE_SIZE, bold: true };
      const baseline = middle + (row ? 7 - row * LEADING : 8);
      page.write(text, [start + PADDING, baseline], file.fitted(text, type, qrLeft - start - PADDING));
    }
  }
  return file.save();
}
