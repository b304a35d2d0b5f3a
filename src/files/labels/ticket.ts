import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { describeSize } from '../../domain/calculators';
import { describeRoll } from '../../domain/cloth';
import { formatDay, formatMoment } from '../../domain/days';
import { formatAllowance, formatCount, formatEdge, formatNeed } from '../../domain/lengths';
import type { Length, UnitSystem } from '../../domain/lengths';
import type { PanelDraft, PanelStatus, ProjectDraft, RollDraft } from '../../domain/records';
import { countOf, joined } from '../../domain/text';
import { oneLine } from '../lettering';
import { escapeHtml, printedPage } from '../printedPage';
import { qrSvg } from './qr';

export interface Ticket {
  project: ProjectDraft;
  panels: readonly (PanelDraft & { status: PanelStatus })[];
  rolls: readonly (RollDraft & { reserved: Length; panelCount: number })[];
  /** Each is an SVG, and they stand side by side in `pictureRoom`, which holds their `figures` too. */
  pictures: readonly { name: string; svg: string; figures?: readonly string[] }[];
  link: string;
  system: UnitSystem;
  now: number;
}

// Every part has a limit, so that the fullest job still fits one page of Letter, which is the shorter paper.
export const MOST_PICTURES = 3;
const MOST_ROLLS = 4;
const MOST_PANELS = 36;

/** In points. The pictures take the room that a short list of panels leaves. */
export const pictureRoom = (panelCount: number) => ({
  width: 515,
  height: 170 + 6 * Math.max(0, MOST_PANELS - panelCount),
});

/** About how many points these lines of figures take, under a picture of this width. */
export const heightOfFigures = (figures: readonly string[], width: number) =>
  10 * sumBy(figures, (text) => Math.ceil((4.4 * text.length) / (width - 50)));

const STYLE = `
header { display: flex; align-items: center }
header div { flex: 1; min-width: 0 }
.qr { width: 80pt }
h1 { max-height: 2.3em; overflow: hidden; font-size: 18pt; line-height: 1.15 }
h2 { margin: 6pt 0 2pt; padding: 0; font-size: 11pt }
p { margin: 1pt 0 }
p, td { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
.notes { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 3; white-space: normal }
.figures { margin: 0; font-size: 8pt; line-height: 10pt; white-space: normal }
.row { display: flex; gap: 12pt; align-items: start }
.row > * { flex: 1; min-width: 0 }
.row svg { display: block; width: 100% }
table { margin: 0; table-layout: fixed; font-size: 8pt; line-height: 1.2 }
td, th { padding: 1pt 2pt }
th:first-child { width: 28% }
th:nth-child(n + 3) { width: 22pt }
td div { box-sizing: border-box; width: 9pt; height: 9pt; border: 0.75pt solid; line-height: 7pt; text-align: center }
`;

const safe = (text: string) => escapeHtml(oneLine(text));
const line = (text: string) => (text ? `<p>${safe(text)}</p>` : '');
const andMore = (count: number, what: string) =>
  count > 0 ? line(`And ${countOf(count, `more ${what}`)}, in the app.`) : '';

function picture({ name, svg, figures = [] }: Ticket['pictures'][number]): string {
  const lines = figures.map((text) => `<p class="figures">${escapeHtml(text)}</p>`);
  return `<div><p><b>${safe(name)}</b></p>${svg}${lines.join('')}</div>`;
}

function panelTable(panels: Ticket['panels'], system: UnitSystem): string {
  const box = (done: boolean) => `<td><div>${done ? '×' : ''}</div></td>`;
  const rows = panels.map((panel) => {
    const allowance = panel.seamAllowance ? ` + ${formatAllowance(panel.seamAllowance, system)}` : '';
    const words = `<td><b>${safe(panel.code)}</b></td><td>${describeSize(panel, system)}${allowance}</td>`;
    return `<tr>${words}${box(panel.status !== 'Marked')}${box(panel.status === 'Sewn')}</tr>`;
  });
  return `<table><tr><th>Code</th><th>Width × length</th><th>Cut</th><th>Sewn</th></tr>${rows.join('')}</table>`;
}

/** One page that gives the job to someone who does not have the phone. */
export function jobTicket({ project, panels, rolls, pictures, link, system, now }: Ticket) {
  const { luff, foot, leech, dueDate, notes } = project;
  const edges = Object.entries({ Luff: luff, Foot: foot, Leech: leech }).map(
    ([edge, length]) => length !== null && `${edge} ${formatEdge(length, system)}`,
  );
  const cloth = rolls.slice(0, MOST_ROLLS).map((roll) => {
    const use = [
      roll.reserved > 0 && `${formatNeed(roll.reserved, system)} reserved`,
      roll.panelCount > 0 && countOf(roll.panelCount, 'panel'),
    ];
    return `<p><b>${safe(roll.label)}</b> ${safe(joined([...use, roll.shelf, describeRoll(roll, system)]))}</p>`;
  });
  const listed = panels.slice(0, MOST_PANELS);
  const columns = chunk(listed, Math.max(1, Math.ceil(listed.length / 2)));
  const name = `Job ticket: ${oneLine(project.name)}`;
  const body = `<header><div><h1>${safe(project.name)}</h1>
${line(joined([project.type, dueDate && `Due ${formatDay(dueDate)}`, project.clientLabel]))}
${line(joined(edges))}${line(`Printed ${formatMoment(now)}`)}</div>${qrSvg(link)}</header>
${notes ? `<p class="notes">${safe(notes)}</p>` : ''}
<div class="row">${pictures.map(picture).join('')}</div>
<h2>Cloth</h2>
${cloth.join('') || line('No roll is chosen yet.')}${andMore(rolls.length - MOST_ROLLS, 'roll')}
<h2>Panels: ${formatCount(panels.length)}</h2>
<div class="row">${columns.map((column) => panelTable(column, system)).join('')}</div>
${andMore(panels.length - MOST_PANELS, 'panel')}`;
  return { name, html: printedPage(name, body, STYLE) };
}
