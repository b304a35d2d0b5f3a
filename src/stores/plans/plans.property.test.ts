import * as fc from 'fast-check';
import { openLoft, panelDraft } from '../../../test/loft';
import { layOut } from '../../../test/plans';
import { checkRecords } from '../../data/queries/check';
import { mm } from '../../domain/lengths';
import { layRows, lengthOfRows } from '../../domain/rows';
import { runToEnd } from '../../planner/work';
import { diagramOfSaved } from './diagram';
import { inches } from '../../../test/lengths';

/** In whole millimetres or whole sixty-fourths of an inch. */
const between = (minMm, maxMm) =>
  fc
    .tuple(fc.integer({ min: minMm, max: maxMm }), fc.boolean())
    .map(([count, metric]) => (metric ? mm(count) : inches(Math.round((count / 25.4) * 64) / 64)));
const sometimes = (value) => fc.oneof(fc.constant(0), fc.constant(0), value);

const panel = fc
  .record({
    // Halves and thirds of the roll, give or take, are where a fit is closest.
    width: fc.oneof(between(50, 1370), between(672, 702), between(440, 468)),
    length: between(100, 3000),
    seamAllowance: fc.constantFrom(0, mm(10), inches(0.5), mm(13)),
    freeToTurn: fc.boolean(),
    kind: fc.constantFrom(null, null, 'taper', 'triangle'),
    square: fc.boolean(),
  })
  .map(({ kind, square, ...size }) => ({
    ...size,
    shape: kind && { kind, square, ...(kind === 'taper' && { endWidth: mm(40) }) },
  }));

const scene = fc.record({
  unitSystem: fc.constantFrom('metric', 'imperial'),
  panels: fc.array(panel, { minLength: 1, maxLength: 12, size: 'max' }),
  lengths: fc.array(between(1000, 12_000), { minLength: 1, maxLength: 3 }),
  oneWay: fc.boolean(),
  options: fc.record({
    gap: sometimes(between(1, 20)),
    margin: sometimes(between(1, 2)),
    straightCuts: fc.boolean(),
  }),
});

test('any plan saves, reserves what it showed, is no longer than rows, and cuts with the ledger right', async () => {
  const holds = async ({ unitSystem, panels, lengths, oneWay, options }) => {
    const loft = await openLoft({ unitSystem });
    const rollIds = [];
    for (const [index, length] of lengths.entries())
      rollIds.push(await loft.addRoll({ label: `R${index}`, width: mm(1400), length, oneWay }));
    const projectId = await loft.addProject();
    const drafts = panels.map((each, index) => panelDraft({ ...each, code: `P${index}` }));
    await loft.must('addPanels', projectId, drafts);

    const { parts, save } = await layOut(loft, { projectId }, rollIds[0], {
      ...options,
      split: true,
      ms: 10,
    });
    const saved = await save({ confirm: true });
    expect(saved.kind).toBe('done');
    expect(parts.flatMap((part) => part.panels)).toHaveLength(panels.length);

    // The panels that are left over are saved as the end of their roll's plan, which is then short.
    const over = parts.find(({ isNew }) => isNew);
    const fitting = parts.filter(({ roll }) => roll.id !== over?.roll.id);
    if (over) {
      const stored = await loft.read('planDetail', saved.value.at(-1));
      expect(stored.roll.line[0].reserved).toEqual(stored.length);
      expect(stored.length).toBeGreaterThanOrEqual(over.length);
      const cut = await loft.run('cutPlan', stored.id);
      expect(cut.kind).toBe(stored.length <= over.roll.room ? 'done' : 'refused');
    }

    for (const [index, { roll, length, panels: laid, diagram }] of fitting.entries()) {
      const rows = lengthOfRows(layRows(laid, mm(1400)));
      if (!options.gap && !options.margin) expect(length).toBeLessThanOrEqual(rows);
      if (length !== rows) expect(length % mm(1)).toBe(0);
      const stored = await loft.read('planDetail', saved.value[index]);
      const drawn = runToEnd(diagramOfSaved(stored));
      const corners = ({ pieces }) =>
        Object.fromEntries(pieces.map(({ label, outline }) => [label, outline.flat()]));
      for (const [label, points] of Object.entries(corners(diagram)))
        expect(corners(drawn)[label]).toEqual(points.map((at) => expect.closeTo(at, 5)));
      for (const { placement, freeToTurn } of stored.pieces)
        expect(
          placement.rotation % (freeToTurn ? 90 : 180) || (oneWay && placement.rotation >= 180),
        ).toBeFalsy();
      expect(stored.roll.line[0].reserved).toEqual(length);

      expect(length).toBeLessThanOrEqual(roll.room);
      expect((await loft.run('cutPlan', stored.id)).kind).toBe('done');
      expect((await loft.roll(roll.id)).remainingLength).toBe(roll.remainingLength - length);
    }
    expect(await loft.database.read(checkRecords())).toEqual([]);
    await loft.database.close();
  };
  await fc.assert(fc.asyncProperty(scene, holds), { seed: 4, numRuns: 60 });
}, 180_000);
