import { openLoft } from '../../test/loft';
import { plan } from '../../test/plans';
import { shareFile } from '../platform/files';
import { printHtml } from '../platform/print';
import { shareText } from '../platform/shareText';
import { Loft } from './loft';
import { outletOf } from './outlet';
import { labelsOf, printLabels } from './output/labels';
import { layoutOfPanel } from './output/layouts';
import { sharePlot } from './output/plots';
import { SavedPlan } from './plans/savedPlan';
import { exportSheet } from './sheets';
import { openSummary } from './summary';

jest.mock('../platform/files', () => ({ shareFile: jest.fn() }));
jest.mock('../platform/print', () => ({ printHtml: jest.fn() }));
jest.mock('../platform/shareText', () => ({ shareText: jest.fn() }));
jest.mock('../platform/printLink', () => ({ linkTo: (path) => path }));

test.each([true, false])(
  'all that leaves a loft says "Sample" only if it is the sample: %s',
  async (isSample) => {
    jest.clearAllMocks();
    const records = await openLoft();
    const [projectId, rollId] = [await records.addProject(), await records.addRoll()];
    const panel = await records.panel(await records.addPanel(projectId, { rollId }));
    const planId = await plan(records, { projectId }, rollId);
    const loft = new Loft(records.database, isSample);

    const summary = await openSummary(loft, 'everything', '$');
    await summary.print(summary.parts[0]);
    const saved = new SavedPlan(await records.read('planDetail', planId), 'metric');
    saved.draw();
    while (!saved.diagram) await new Promise((later) => setTimeout(later));
    await saved.print(loft);
    await printLabels(loft, await labelsOf(loft, [projectId]), 'Labels', null);
    await sharePlot(loft, { name: 'P1', layout: layoutOfPanel(panel), system: 'metric' }, 'dxf');
    await exportSheet(loft, 'panels');
    await outletOf(loft).shareText('Order', '6 yd');

    const [pages, [plot, sheet], [message]] = [printHtml, shareFile, shareText].map(({ mock }) => mock.calls);
    const says = (text) => text.includes('Sample');
    expect(pages).toHaveLength(3);
    const texts = [...pages.flatMap(([html, name]) => [html, name]), plot[0], plot[1], sheet[0], ...message];
    expect(texts.map(says)).toEqual(texts.map(() => isSample));
    expect(pages[2][0].includes('Sample - Sloop main')).toBe(isSample);
  },
);
