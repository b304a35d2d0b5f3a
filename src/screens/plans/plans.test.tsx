import { act, fireEvent, screen } from '@testing-library/react-native';
import { mm } from '../../domain/lengths';
import { openLoft } from '../../../test/loft';
import { plan } from '../../../test/plans';
import { press as pressTab, showApp } from '../../../test/screens';
import { questionKey } from '../../domain/outcome';
import { commands } from '../../stores/commands';

const PATIENT = { timeout: 15_000 };

/** A job of three panels that take 2 m each. */
async function open(rolls, prepare = async () => {}) {
  const records = await openLoft();
  const rollIds = [];
  for (const roll of rolls) rollIds.push(await records.addRoll(roll));
  const projectId = await records.addProject();
  const panelIds = await records.addPanels(projectId, 3);
  await prepare(records, projectId, rollIds);
  const loft = await showApp(records);
  await pressTab('Projects', 'tab');
  await press(/^Sloop main/);
  return { records, loft, rollIds, panelIds };
}

const see = (text) => screen.findByText(text, {}, PATIENT);
const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }, PATIENT));

test('a plan with a gap is saved, and cut at the length actually used', async () => {
  const { records, rollIds } = await open([{}]);
  await press('Plan the cut');
  await see('6,000 mm');
  await press(/^More/);
  await fireEvent.changeText(screen.getByLabelText('Gap between pieces'), '999');
  await see('Must be between 0 and 200 mm');
  await fireEvent.changeText(screen.getByLabelText('Gap between pieces'), '50');
  await see('6,100 mm');
  await press('Save plan');
  await see(/^Gap 50 mm · Planned/);
  expect((await records.roll(rollIds[0])).reserved).toBe(mm(6100));

  await press('Cut these');
  await fireEvent.changeText(screen.getByLabelText('Length actually used'), '6150');
  await see('3,850 mm');
  await press('Cut 3 panels');
  await see(/3 panels cut/);
  expect((await records.roll(rollIds[0])).remainingLength).toBe(mm(3850));
});

test('a job that does not fit is split, and is told to order only what no roll can give', async () => {
  const { records, loft, rollIds } = await open([
    { label: 'End', length: mm(5000) },
    { label: 'Stub', length: mm(2500) },
    { label: 'Tape', width: mm(100) },
  ]);
  const otherJob = await records.addProject({ name: 'Jib' });
  await press('Plan the cut');
  await see('1 roll is too narrow');
  await press(/^End/);
  await see('Does not fit on this roll');
  expect(screen.queryByText(/order/)).toBeNull();
  await press('Split over rolls');
  await see('Fits on 2 rolls');
  await act(() => loft.run(commands.setHold(rollIds[1], otherJob, mm(1000))));
  await see('Does not fit: order 2.00 m more');
  await act(() => loft.run(commands.setHold(rollIds[1], otherJob, mm(500))));
  await see('Fits on 2 rolls');
  await press('Save plan');
  await see('4.00 m of End');
  expect((await records.roll(rollIds[1])).reserved).toBe(mm(2500));
});

test('a plan that goes stale says why, and cannot be cut or printed', async () => {
  const { records, loft, panelIds } = await open([{}], (records, projectId, [rollId]) =>
    plan(records, { projectId }, rollId),
  );
  await press(/^6\.00 m of Dacron 1/);
  await see('Cut these');
  const { question } = await records.run('cutPanels', [panelIds[0]]);
  expect(question.message).toContain('P1 is piece 1 in a plan of 3 panels. As planned, this takes 2.00 m');
  await act(() => loft.run(commands.cutPanels([panelIds[0]]), { [questionKey(question)]: 'yes' }));
  await see(/^P1 changed\. It cannot be cut/);
  expect(screen.queryByText(/^(Cut these|Print)$/)).toBeNull();
  await press('Plan again');
  await see('4,000 mm');
});
