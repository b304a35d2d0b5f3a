import { groupBy, sumBy } from 'es-toolkit';
import { EVERYTHING, openLoft } from '../../test/loft';
import { randomCommand, runAnswering } from '../../test/randomCommands';
import { layRows, lengthOfRows } from '../domain/rows';
import { seededRandom } from '../planner/random';
import * as commands from './commands';
import { checkRecords } from './queries/check';

const SEEDS = [1, 2, 3, 4];
const STEPS = 250;

/** All that a person can see, apart from the statements, which only ever grow, and the time of the last work. */
const withoutLedger = ({ yardage_adjustments: _, backup_state: __, ...tables }) => tables;

function expectLedgerToBalance({ rolls, yardage_adjustments: entries }, before) {
  const statements = groupBy(entries, (entry) => entry.roll_id);
  for (const roll of rolls) {
    const statement = statements[roll.id] ?? [];
    expect(roll.original_length_nm + sumBy(statement, (entry) => entry.delta_nm)).toBe(
      roll.remaining_length_nm,
    );
    expect(roll.remaining_length_nm >= 0 && roll.remaining_length_nm <= roll.original_length_nm).toBe(true);
  }
  const kept = before.yardage_adjustments.filter((entry) => rolls.some(({ id }) => id === entry.roll_id));
  const now = new Set(entries.map((entry) => JSON.stringify(entry)));
  expect(kept.filter((entry) => !now.has(JSON.stringify(entry)))).toEqual([]);
}

function expectSharesToAddUp(before, after) {
  const wasCut = new Set(before.panels.filter((panel) => panel.status !== 'Marked').map(({ id }) => id));
  for (const roll of after.rolls) {
    const cut = after.panels.filter((p) => p.roll_id === roll.id && p.status === 'Cut' && !wasCut.has(p.id));
    const taken =
      before.rolls.find(({ id }) => id === roll.id).remaining_length_nm - roll.remaining_length_nm;
    const skipped = ({ yardage_adjustments: entries }) =>
      sumBy(entries, (entry) =>
        entry.roll_id === roll.id && entry.note === 'Skipped for a flaw' ? -entry.delta_nm : 0,
      );
    expect(sumBy(cut, (panel) => panel.cut_length_nm) + skipped(after) - skipped(before)).toBe(taken);
  }
}

/** Works each reservation out afresh from the panels and holds, and compares it with what the screens get. */
async function expectReservedToBeItsParts(loft, { panels, projects, reservations, cuts }) {
  for (const roll of await loft.read('rollPage', {}, EVERYTHING)) {
    const parts = projects.flatMap(({ id, status }) => {
      if (status === 'Sewn') return [];
      const own = (row) => row.roll_id === roll.id && row.project_id === id;
      const marked = panels
        .filter((panel) => own(panel) && panel.status === 'Marked')
        .map((p) => ({ width: p.width_nm, length: p.length_nm, seamAllowance: p.seam_allowance_nm }));
      const hold = reservations.find(own);
      const since = cuts.filter((cut) => own(cut) && cut.entry_no > hold?.hold_after_entry);
      const held = (hold?.hold_nm ?? 0) - sumBy(since, (cut) => cut.length_nm);
      const reserved = Math.max(held, lengthOfRows(layRows(marked, roll.width)));
      return reserved > 0 ? [[id, reserved]] : [];
    });
    const shown = roll.line.map((claim) => [claim.projectId, claim.reserved]);
    expect(Object.fromEntries(shown)).toEqual(Object.fromEntries(parts));
    expect(roll.reserved).toBe(sumBy(parts, ([, reserved]) => reserved));
    expect(roll.free - roll.short).toBe(roll.remainingLength - roll.reserved);
  }
}

/** Every Marked panel of an assembly, however it came to be Marked, is a piece as it was last saved. */
function expectPiecesAsSaved({ assemblies, panels }) {
  for (const panel of panels.filter(({ assembly_id: id, status }) => id && status === 'Marked')) {
    const { lengths } = JSON.parse(assemblies.find(({ id }) => id === panel.assembly_id).inputs);
    expect((panel.length_nm + 2 * panel.seam_allowance_nm) / 1e6).toBe(lengths[panel.piece]);
  }
}

const succeeded = new Set();

test.each(SEEDS)('random commands keep the rules, from seed %i', async (seed) => {
  const random = seededRandom(seed);
  const loft = await openLoft({ unitSystem: seed % 2 ? 'metric' : 'imperial' });
  const tokens = [];
  let before = loft.dump();
  for (let step = 0; step < STEPS; step++) {
    const command = randomCommand(loft.sqlite, random, tokens);
    const outcome = await runAnswering(loft.database, command, random);
    let after = loft.dump();
    if (outcome.kind !== 'done') {
      expect(JSON.stringify(after)).toBe(JSON.stringify(before));
      continue;
    }
    succeeded.add(command[0]);
    if (command[0] === 'cutPanels') expectSharesToAddUp(before, after);

    if (outcome.undoToken && random() < 0.25) {
      await loft.must('undo', outcome.undoToken);
      after = loft.dump();
      expect(withoutLedger(after)).toEqual(withoutLedger(before));
    } else if (outcome.undoToken) tokens.push(outcome.undoToken);

    expectLedgerToBalance(after, before);
    expectPiecesAsSaved(after);
    await expectReservedToBeItsParts(loft, after);
    expect([command, await loft.database.read(checkRecords())]).toEqual([command, []]);
    before = after;
  }
});

test('those runs carried out every command', () => {
  // Plans need a layout, so they have random runs of their own.
  const all = Object.keys(commands).filter((name) => !/Plan|Piece/.test(name));
  expect([...succeeded].sort()).toEqual(all.sort());
});
