import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sumBy } from 'es-toolkit';
import { SQLiteDatabase } from '../../test/expoSqlite';
import { openLoft } from '../../test/loft';
import { plan } from '../../test/plans';
import { randomCommand, randomPlanCommand, runAnswering } from '../../test/randomCommands';
import { mm } from '../domain/lengths';
import { seededRandom } from '../planner/random';
import { checkRecords } from './queries/check';

const SEEDS = Array.from({ length: Number(process.env.PLAN_SEEDS ?? 4) }, (_, index) => index + 1);
const ROLL = mm(60_000);
const records = ({ yardage_adjustments: _, backup_state: __, ...tables }) => tables;

/** Worked out from the cut line alone, in nanometres. */
const furthestOf = ({ cutLine, placement: { rotation, x } }) => {
  const angle = (rotation * Math.PI) / 180;
  return 1e6 * Math.max(...cutLine.map(([px, py]) => x + px * Math.cos(angle) - py * Math.sin(angle)));
};

async function planForTwoJobs(loft, random) {
  const upTo = (most) => Math.floor(random() * most);
  const rollId = await loft.addRoll({ length: ROLL, priceCents: 1234 });
  await loft.must('addFlaw', rollId, {
    along: mm(upTo(3000)),
    length: mm(90),
    across: mm(upTo(1400)),
    width: mm(90),
    note: null,
  });
  const [jobs, panelIds] = [[await loft.addProject(), await loft.addProject()], []];
  for (let index = 0; index < 6; index++) {
    const shape = random() < 0.4 ? { kind: 'triangle', square: true } : null;
    const size = { width: mm(200 + upTo(900)), length: mm(300 + upTo(1500)), seamAllowance: mm(12.7) };
    panelIds.push(await loft.addPanel(jobs[index % 2], { ...size, shape, rollId }));
  }
  return { rollId, jobs, id: await plan(loft, { panelIds }, rollId, { gap: mm(upTo(2) * 5) }) };
}

test.each(SEEDS)(
  'in any order of cutting, undoing and restarting, a plan takes exactly its length (%i)',
  async (seed) => {
    const random = seededRandom(seed);
    const folder = fs.mkdtempSync(join(tmpdir(), 'plan-'));
    const start = (step) =>
      openLoft({ sqlite: new SQLiteDatabase(join(folder, 'loft.db')), idPrefix: `run${step}` });
    let loft = await start('');
    const { rollId, jobs, id } = await planForTwoJobs(loft, random);
    const flaws = (await loft.read('planDetail', id)).flaws;
    let tokens = [];

    async function expectExact() {
      const [now, roll] = [await loft.read('planDetail', id), await loft.roll(rollId)];
      const taken = ROLL - roll.remainingLength;
      const cut = now.pieces.filter(({ state }) => state !== 'waiting');
      // A reach rounds up to a whole millimetre.
      expect(Math.abs(taken - Math.max(0, ...cut.map(furthestOf)) - 0.5e6)).toBeLessThanOrEqual(0.5e6 + 100);
      expect([now.stale, now.charged, roll.reserved]).toEqual([false, taken, now.length - taken]);
      expect(now.flaws.slice(0, flaws.length)).toEqual(flaws);
      const cloth = await Promise.all(jobs.map(async (job) => (await loft.project(job)).cloth));
      expect(sumBy(cloth, ({ used }) => used)).toBe(taken);
      expect(sumBy(cloth, ({ costCents }) => costCents ?? 0)).toBeCloseTo((1234 * taken) / 1e9, 1);
      expect(await loft.database.read(checkRecords())).toEqual([]);
      return now;
    }

    for (let step = 0; step < 40; step++) {
      const { pieces, state } = await expectExact();
      const { number } = pieces[Math.floor(random() * pieces.length)];
      const chance = random();
      if (chance < 0.1) {
        await loft.database.close();
        [loft, tokens] = [await start(step), []];
        continue;
      }
      const back = pieces.find(({ isLatest }) => isLatest)?.number;
      const command =
        chance < 0.25 && tokens.length
          ? ['undo', tokens[Math.floor(random() * tokens.length)]]
          : chance < 0.4 && back
            ? ['uncutPiece', id, back]
            : chance < 0.48 && state !== 'cut'
              ? ['spoilPiece', id, number]
              : ['cutPiece', id, number];
      const { undoToken } = await loft.run(...command);
      if (undoToken) tokens = [...tokens.slice(-1), undoToken];
    }
    await loft.run('cutPlan', id);
    const { state, length } = await expectExact();
    expect([state, ROLL - (await loft.roll(rollId)).remainingLength]).toEqual(['cut', length]);
    await loft.database.close();
    fs.rmSync(folder, { recursive: true });
  },
  60_000,
);

test.each(SEEDS)(
  'plans keep the rules among every other command (%i)',
  async (seed) => {
    const random = seededRandom(seed);
    const loft = await openLoft();
    const tokens = [];
    let cutting = 0;
    for (let step = 0; step < 120; step++) {
      if (
        !loft.sqlite.native.prepare('select 1 from plans where not stale and state <> ?').get('dropped') ||
        step % 20 === 0
      )
        await planForTwoJobs(loft, random);
      const before = loft.dump();
      const command =
        (random() < 0.55 && randomPlanCommand(loft.sqlite, random)) ||
        randomCommand(loft.sqlite, random, tokens);
      const outcome = await runAnswering(loft.database, command, random);
      const after = loft.dump();
      if (outcome.kind !== 'done') {
        expect(after).toEqual(before);
        continue;
      }
      expect([command, await loft.database.read(checkRecords())]).toEqual([command, []]);
      if (/Piece|cutPlan/.test(command[0])) {
        cutting++;
        // What leaves the free end is what the jobs gain, and the other way about.
        const gained = (table, column) =>
          sumBy(after[table], (row) => row[column]) - sumBy(before[table], (row) => row[column]);
        const lostAJob = before.plan_pieces.some(
          (piece) => piece.cut_id && !before.cuts.some(({ id }) => id === piece.cut_id),
        );
        if (!lostAJob && after.rolls.length === before.rolls.length)
          expect([command, gained('cuts', 'length_nm')]).toEqual([command, gained('rolls', 'free_end_nm')]);
      }
      for (const { roll_id: rollId } of after.plans)
        expect(
          after.plans.filter((each) => each.roll_id === rollId && each.state === 'started' && !each.stale)
            .length,
        ).toBeLessThan(2);
      if (outcome.undoToken && random() < 0.25) {
        await loft.must('undo', outcome.undoToken);
        expect([command, records(loft.dump())]).toEqual([command, records(before)]);
      } else if (outcome.undoToken) tokens.push(outcome.undoToken);
    }
    expect(cutting).toBeGreaterThan(10);
  },
  60_000,
);
