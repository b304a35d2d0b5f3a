import { when } from 'mobx';
import { EVERYTHING, openLoft, projectDraft } from '../../test/loft';
import { layOut } from '../../test/plans';
import { randomCommand, runAnswering } from '../../test/randomCommands';
import * as commands from '../data/commands';
import { noteBackup } from '../data/commands/backup';
import * as queries from '../data/queries';
import { seededRandom } from '../planner/random';
import { Loft } from './loft';

const TODAY = '2027-01-06';

/** Nothing here waits on a timer, so every read has been shown by the next turn of the event loop. */
const settled = () => new Promise(setImmediate);

async function statementsOf({ sqlite }, work) {
  const statements = [];
  sqlite.onStatement = (source) => statements.push(source);
  await work();
  await settled();
  sqlite.onStatement = null;
  return statements;
}

/** Arguments for every query, about the first record of each kind. */
function argumentsFor({ projects, rolls, panels, plans }) {
  const [projectId, rollId, panelId, planId] = [projects, rolls, panels, plans].map(([row]) => row?.id ?? '');
  const marked = panels.filter(({ status }) => status === 'Marked').map(({ id }) => id);
  return {
    assembliesOf: [projectId],
    dashboard: [TODAY],
    entriesBetween: [rollId, 1, 1000],
    everyPanel: [{ status: 'Cut' }],
    foldedPanelPage: [{}, EVERYTHING],
    largestOffcut: [planId],
    lastBackup: [],
    lotsOf: [projectId],
    makerStart: [{ kind: 'strip', projectId }],
    nextPanel: [projectId],
    offcutsHolding: [1, 1],
    freeLabel: ['Offcut'],
    panelDetail: [panelId],
    panelPage: [{}, EVERYTHING],
    panelsToPlan: [{ projectId }],
    planDetail: [planId],
    projectById: [projectId],
    projectDetail: [projectId],
    projectPage: [{}, EVERYTHING],
    quoteToPrice: [projectId],
    recentWaste: [rollId],
    rollDetail: [rollId],
    rollFlaws: [rollId],
    rollPlans: [rollId],
    rollPage: [{}, EVERYTHING],
    rollsToCount: [],
    rollsAfterCount: [[rollId]],
    rollsToMakeFrom: [[rollId], projectId, []],
    rollsToPlan: [marked],
    rowsToCut: [marked],
    statementPage: [rollId, EVERYTHING],
    statusesOf: [marked],
    widestPanel: [marked],
  };
}

test.each([1, 2])(
  'after each random command every live answer equals a fresh read, from seed %i',
  async (seed) => {
    const random = seededRandom(seed);
    const records = await openLoft();
    const loft = new Loft(records.database);
    const undoTokens = [];
    expect(Object.keys(argumentsFor(records.dump())).sort()).toEqual(Object.keys(queries).sort());

    for (let round = 0; round < 2; round++) {
      const [projectId, rollId] = [await records.addProject(), await records.addRoll()];
      await records.addPanels(projectId, 3, { rollId });
      await (await layOut(records, { projectId }, rollId)).save({ confirm: true });
      const asked = Object.entries(argumentsFor(records.dump()));
      const lives = asked.map(([name, args]) => loft.live(name, ...args));
      // Half of them are on covered screens.
      const stops = lives.map((live, index) => ((index + round) % 2 ? live.watch() : live.catchUp().keep()));

      for (let step = 0; step < 30; step++) {
        const command = step % 10 === 9 ? ['noteBackup'] : randomCommand(records.sqlite, random, undoTokens);
        const { undoToken } = await (command[0] === 'noteBackup'
          ? loft.run(noteBackup({ backedUpAt: step, changedAt: null }))
          : runAnswering(loft, command, random));
        if (undoToken) undoTokens.push(undoToken);
        await settled();
        for (const [index, [name, args]] of asked.entries())
          expect([command[0], name, lives[index].value]).toEqual([
            command[0],
            name,
            await records.read(name, ...args),
          ]);
      }
      stops.forEach((stop) => stop());
    }
  },
  120_000,
);

test('a command reruns only the queries that read a table it changed, and a refusal reruns none', async () => {
  const records = await openLoft();
  const [projectId, rollId] = [await records.addProject(), await records.addRoll()];
  const loft = new Loft(records.database);
  const [project, statement] = [loft.live('projectById', projectId), loft.listEntries(rollId).pages];
  await statementsOf(records, () => [project, statement].forEach((live) => live.watch()));
  const readsAfter = async (command) => {
    const statements = await statementsOf(records, () => loft.run(command));
    return statements.slice(statements.findIndex((source) => /commit$|^rollback/.test(source)) + 1);
  };

  expect(await readsAfter(commands.updateProject(projectId, projectDraft({ name: 'Jib' })))).toEqual([
    expect.stringContaining('from "projects"'),
  ]);
  expect(project.value.name).toBe('Jib');
  expect(await readsAfter(commands.deletePlan('gone'))).toEqual([]);
});

test('an answer that is asked for just before a command ends up fresh', async () => {
  const records = await openLoft();
  const projectId = await records.addProject();
  const loft = new Loft(records.database);
  const project = loft.live('projectById', projectId);
  project.watch();
  await loft.run(commands.setProjectStatus(projectId, 'Measured'));
  await settled();
  expect(project.value.status).toBe('Measured');
});

test('the screen on show is drawn before a covered one is read, and a covered failure is not retried for ever', async () => {
  const records = await openLoft();
  const projectId = await records.addProject();
  const loft = new Loft(records.database);
  const [shown, covered] = [loft.live('projectById', projectId), loft.live('projectById', projectId)];
  covered.catchUp().keep();
  shown.watch();
  await settled();

  let failures = 0;
  when(
    () => shown.value.status === 'Measured',
    () =>
      (records.sqlite.onStatement = () => {
        if (++failures < 5) throw new Error('disk I/O error');
      }),
  );
  await loft.run(commands.setProjectStatus(projectId, 'Measured'));
  await settled();
  expect([failures, covered.failed]).toEqual([1, true]);
});
