import { checkpoint, type Progress } from '../../longWork';
import { oneLine } from '../lettering';
import { escapeHtml, printedPage } from '../printedPage';
import type { Label } from './label';
import { qrSvg } from './qr';

const STYLE = `
.label { display: inline-flex; box-sizing: border-box; width: 50%; min-height: 110pt; padding: 4pt 2pt 4pt 10pt }
.label { align-items: center; vertical-align: top; border: 0.5pt dashed #7a8794; break-inside: avoid }
.label div { flex: 1; min-width: 0 }
.label h1 { font-size: 17pt; line-height: 1.15 }
.label p { margin: 1pt 0 }
.qr { width: 88pt }
`;

/** Labels to cut out with scissors. */
export async function plainLabelsPage(labels: readonly Label[], name: string, progress?: Progress) {
  const words = (tag: string, text: string) => `<${tag}>${escapeHtml(oneLine(text))}</${tag}>`;
  let body = '';
  for (const [index, { title, lines, link }] of labels.entries()) {
    await checkpoint(progress, index / labels.length);
    const text = words('h1', title) + lines.map((line) => words('p', line)).join('');
    body += `<div class="label"><div>${text}</div>${qrSvg(link)}</div>`;
  }
  return printedPage(oneLine(name), body, STYLE);
}
