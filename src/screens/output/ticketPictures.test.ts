import { assemblyDraft, openLoft } from '../../../test/loft';
import { assemblyInputs } from '../../data/queries/labels';
import { assembliesOf } from '../../data/queries/assemblies';
import { mm } from '../../domain/lengths';
import { jobTicket } from '../../files/labels/ticket';
import { ticketPictures } from './ticketPictures';

const inMm = (figures) => Object.fromEntries(Object.entries(figures).map(([name, each]) => [name, mm(each)]));
const SITE = {
  corners: 4,
  level: true,
  distances: inMm({ AB: 5200, BC: 4100, CD: 5800, AD: 3900, AC: 6705, BD: 6900 }),
  heights: inMm({ A: 2400, B: 3400, C: 0, D: 3500 }),
};

async function ticketFor(inputs, system = 'metric', kind = 'shade-sail') {
  const { must, addProject, project, database } = await openLoft();
  const projectId = await addProject();
  await must('saveAssembly', assemblyDraft({ projectId, kind, inputs }));
  const job = {
    project: await project(projectId),
    assemblies: await database.read(assembliesOf(projectId)),
    inputs: await database.read(assemblyInputs(projectId)),
    panels: [],
    rolls: [],
    link: 'sailloft://',
    system,
    now: 0,
  };
  return jobTicket({ ...job, pictures: ticketPictures(job) }).html.replace(/\s/g, ' ');
}

test('a shade sail’s ticket gives its diagonals and heights, and how they were measured', async () => {
  const html = await ticketFor(SITE);
  expect(html).toContain('Level sides: AB 5,200 mm · BC 4,100 mm · CD 5,800 mm · AD 3,900 mm');
  expect(html).toContain('Level diagonals: AC 6,705 mm · BD 6,900 mm');
  expect(html).toContain('Heights: A 2,400 mm · B 3,400 mm · C 0 mm · D 3,500 mm');
});

test('it leaves out what was not measured', async () => {
  const distances = { ...SITE.distances, BD: undefined };
  const html = await ticketFor({ ...SITE, level: false, distances, heights: {} }, 'imperial');
  expect(html).toContain('Taped diagonals: AC 22 ft');
  expect(html).not.toMatch(/BD \d|Heights/);
  expect(await ticketFor({}, 'metric', 'cushion')).not.toContain('sides:');
});
