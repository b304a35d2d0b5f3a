import { checkRecords } from '../../src/data/queries/check';
import { SQLiteDatabase } from '../expoSqlite';
import { openLoft } from '../loft';
import { fixture } from './files';
import { usePhone } from './phone';

let phone;
usePhone((made) => (phone = made));

test.each(['3', '3-imperial', '3-metric', '4', '5'])(
  'the saved plans of schema %s are numbered along the roll, and can be cut and spoiled piece by piece',
  async (version) => {
    await phone.install(fixture(`schema-${version}.db`));
    const loft = await openLoft({ sqlite: new SQLiteDatabase(phone.path), idPrefix: 'new' });
    const usable = loft.dump().plans.filter(({ stale }) => !stale);
    expect(usable.length).toBeGreaterThan(0);
    for (const { id } of usable) {
      const { pieces, roll, length } = await loft.read('planDetail', id);
      expect(pieces.map(({ number }) => number)).toEqual(pieces.map((_, index) => index + 1));
      const furthest = pieces.find(({ reach }) => reach === length);
      await loft.must('adjustYardage', roll.id, length, 'Just enough', true);
      await loft.must('cutPiece', id, furthest.number);
      expect((await loft.roll(roll.id)).remainingLength).toBe(0);
      expect((await loft.must('spoilPiece', id, furthest.number)).value).toBe(pieces.length + 1);
    }
    expect(await loft.database.read(checkRecords())).toEqual([]);
    await loft.database.close();
  },
);
