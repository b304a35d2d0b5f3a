import { escape as escapeHtml } from 'es-toolkit/string';

/** Everything that a person typed goes through this on its way into a page. */
export { escapeHtml };

/** This is 14 mm, which every printer can reach on both A4 and Letter. */
export const PAGE_MARGIN_PT = 40;
export const PAGE_MARGIN_RULE = `@page { margin: ${PAGE_MARGIN_PT}pt }`;

// No paper size is set, so the page fits whichever paper the printer holds. It uses lines and no fills,
// because printers often leave backgrounds out.
const STYLE = `
${PAGE_MARGIN_RULE}
@page {
  @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt sans-serif; color: #3a4a5a }
}
html { -webkit-text-size-adjust: none }
body { margin: 0; color: #0b1f33; font: 9.5pt/1.35 -apple-system, Roboto, "Segoe UI", Arial, sans-serif }
h1, h2, h3, h4, p, li, td { white-space: pre-wrap; overflow-wrap: anywhere }
h1, h2, h3, h4, thead { break-after: avoid; break-inside: avoid }
h1 { margin: 0; font-size: 22pt }
h2 { margin: 20pt 0 8pt; padding-bottom: 2pt; border-bottom: 1.5pt solid; font-size: 15pt }
h3 { margin: 16pt 0 4pt; color: #0f4c8a; font-size: 12pt }
h4 { margin: 8pt 0 0; font-size: 9.5pt }
p { margin: 4pt 0 }
table { width: 100%; margin: 8pt 0 4pt; border-collapse: collapse; font-size: 8.5pt; font-variant-numeric: tabular-nums }
thead { display: table-header-group }
tr, svg { break-inside: avoid }
th, td { padding: 2pt 4pt; vertical-align: top }
th:first-child, td:first-child { padding-left: 0 }
th:last-child, td:last-child { padding-right: 0 }
th { border-bottom: 0.75pt solid; white-space: nowrap }
th:not([align]) { text-align: left }
td { border-bottom: 0.5pt solid #c5ccd3 }
`;

/** A whole document for `printHtml`. `body` is HTML, and `style` adds to the shared rules. */
export const printedPage = (title: string, body: string, style = '') => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${STYLE}${style}</style>
</head>
<body>
${body}
</body>
</html>`;
