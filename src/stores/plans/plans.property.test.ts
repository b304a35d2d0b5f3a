import * as fc from 'fast-check';
import { openLoft, panelDraft } from '../../../test/loft';
import { layOut } from '../../../test/plans';
import { checkRecords } from '../../data/queries/check';
import { fits } from '../../domain/lengths';
import { layRows, lengthOfRows } from '../../domain/rows';
import { complete } from '../../planner/work';
import { pictureOfSaved } from './picture';

const between = (min, max) => fc.integer({ min, max });
const sometimes = (value) => fc.oneof(fc.constant(0), fc.constant(0), value);

const panel = fc
  .record({
    // Halves and thirds of the roll, give or take, are where the two unit systems disagree.
    widthMm: fc.oneof(between(50, 1370), between(672, 702), between(440, 468)),
    lengthMm: between(100, 3000),
    seamAllowanceMm: fc.constantFrom(0, 10, 12, 13),
    freeToTurn: fc.boolean(),
    kind: fc.constantFrom(null, null, 'taper', 'triangle'),
    square: fc.boolean(),
  })
  .map(({ kind, square, ...size }) => ({
    ...size,
    shape: kind && { kind, square, ...(kind === 'taper' && { endWidthMm: 40 }) },
  }));

const scene = fc.record({
  unitSystem: fc.constantFrom('metric', 'imperial'),
  panels: fc.array(panel, { minLength: 1, maxLength: 12, size: 'max' }),
  lengths: fc.array(between(1000, 12_000), { minLength: 1, maxLength: 3 }),
  oneWay: fc.boolean(),
  options: fc.record({
    gapMm: sometimes(between(1, 20)),
    marginMm: sometimes(between(1, 2)),
    straightCuts: fc.boolean(),
  }),
});

test('any plan saves, reserves what it showed, is no longer than rows, and cuts with the ledger right', async () => {
  const holds = async ({ unitSystem, panels, lengths, oneWay, options }) => {
    const loft = await openLoft({ unitSystem });
    const rollIds = [];
    for (const [index, lengthMm] of lengths.entries())
      rollIds.push(await loft.addRoll({ label: `R${index}`, widthMm: 1400, lengthMm, oneWay }));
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

    for (const [index, { roll, length, panels: laid, picture }] of parts.entries()) {
      const rows = lengthOfRows(layRows(laid, 1400, unitSystem));
      if (!options.gapMm && !options.marginMm) {
        expect(length.mm).toBeLessThanOrEqual(rows.mm);
        expect(length.sixteenths).toBeLessThanOrEqual(rows.sixteenths);
      }
      const stored = await loft.read('planDetail', saved.value[index]);
      const drawn = complete(pictureOfSaved(stored, unitSystem));
      const corners = ({ pieces }) =>
        Object.fromEntries(pieces.map(({ label, outline }) => [label, outline.flat()]));
      for (const [label, points] of Object.entries(corners(picture)))
        expect(corners(drawn)[label]).toEqual(points.map((at) => expect.closeTo(at, 2)));
      for (const { placement, freeToTurn } of stored.pieces)
        expect(
          placement.rotation % (freeToTurn ? 90 : 180) || (oneWay && placement.rotation >= 180),
        ).toBeFalsy();
      expect(stored.roll.line[0].reserved).toEqual(length);

      const enough = fits(length, roll.room, unitSystem);
      if (index < parts.length - 1) expect(enough).toBe(true);
      expect((await loft.run('cutPlan', stored.id)).kind).toBe(enough ? 'done' : 'refused');
      if (enough && unitSystem === 'metric')
        expect((await loft.roll(roll.id)).remainingLengthMm).toBe(roll.remainingLengthMm - length.mm);
    }
    expect(await loft.database.read(checkRecords())).toEqual([]);
    await loft.database.close();
  };
  await fc.assert(fc.asyncProperty(scene, holds), { seed: 4, numRuns: 60 });
}, 180_000);
