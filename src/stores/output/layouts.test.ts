import { openLoft } from '../../../test/loft';
import { plan } from '../../../test/plans';
import { cutOfSaved } from '../plans/diagram';
import { layoutOfPlan } from './layouts';

test('a plot holds the pieces that are still to cut, measured from the first of them', async () => {
  const loft = await openLoft();
  const [rollId, projectId] = [await loft.addRoll(), await loft.addProject()];
  await loft.addPanels(projectId, 3, { rollId });
  const planId = await plan(loft, { projectId }, rollId);
  async function plotted() {
    const { lengthMm, pieces } = layoutOfPlan(cutOfSaved(await loft.read('planDetail', planId)));
    return [lengthMm, ...pieces.map(({ number, placement }) => `${number} at ${placement.x}`)];
  }
  const whole = [6000, '1 at 0', '2 at 2000', '3 at 4000'];
  expect(await plotted()).toEqual(whole);
  await loft.must('cutPiece', planId, 1);
  expect(await plotted()).toEqual([4000, '2 at 0', '3 at 2000']);
  await loft.must('cutPlan', planId);
  expect(await plotted()).toEqual(whole);
});
