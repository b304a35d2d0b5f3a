import type { Label } from '../files/labels/label';
import type { PlotLayout } from '../files/plots/plot';
import type { Progress } from '../longWork';
import { shareFile } from '../platform/files';
import { printHtml } from '../platform/print';
import { shareText } from '../platform/shareText';
import type { Loft } from './loft';

/** It is fixed, so it lies on every page and moves nothing that is printed to size. */
const WATERMARK = `<div style="position: fixed; top: 40%; left: 0; right: 0; text-align: center; font-size: 90pt;
  font-weight: 700; color: rgba(11, 31, 51, 0.14); transform: rotate(-30deg)">Sample</div>`;

/**
 * The one way out for a loft's pages, files and messages. All that leaves the sample loft says so, since a page
 * or a plot of made-up figures could be taken to the cutting table.
 */
export function outletOf({ isSample }: Pick<Loft, 'isSample'>) {
  const marked = (words: string) => (isSample ? `Sample - ${words}` : words);
  return {
    print: (html: string, name: string, progress?: Progress) =>
      printHtml(isSample ? html.replace('</body>', `${WATERMARK}</body>`) : html, marked(name), progress),

    shareFile: (name: string, content: Uint8Array | string, mimeType: string) =>
      shareFile(marked(name), content, mimeType),

    shareText: (title: string, text: string) => shareText(marked(title), marked(text)),

    /** Labels and plotted pieces are parted from their file, so each is marked before it is drawn. */
    labels: (labels: Label[]): Label[] =>
      labels.map(({ lines: [first = '', ...rest], ...label }) => ({
        ...label,
        lines: [marked(first), ...rest],
      })),

    layout: (layout: PlotLayout): PlotLayout => ({
      ...layout,
      pieces: layout.pieces.map((piece) => ({ ...piece, label: marked(piece.label) })),
    }),
  };
}
