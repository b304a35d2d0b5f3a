import { edited, fixture, withImage } from './files';
import { usePhone } from './phone';

// What schema 7 fills in for records that were written before it.

let phone;
usePhone((made) => (phone = made));

const rows = (source) => withImage(phone.bytes(), (native) => native.prepare(source).all()).result;

async function openEdited(statements) {
  await phone.install(edited(fixture('schema-6.db'), statements));
  expect(await phone.start()).toBe('open');
}

test('a Sewn project was finished when its last panel was sewn, or else when it last changed', async () => {
  await openEdited(`
    insert into projects (id, name, search_key, client_label, type, status, created_at, updated_at) values
      ('a', 'A', 'a', ' Søren  B', 'Jib', 'Sewn', 1, 900), ('b', 'B', 'b', null, 'Jib', 'Sewn', 2, 800),
      ('c', 'C', 'c', null, 'Jib', 'Measured', 3, 700);
    insert into panels (id, project_id, code, sort_key, width_nm, length_nm, seam_allowance_nm, free_to_turn,
        status, cut_at, sewn_at, created_at, updated_at)
      select column1, column2, column1, column1, 1e9, 1e9, 0, 0, 'Sewn', 10, column3, 1, 1
      from (values ('x', 'a', 50), ('y', 'a', 30), ('z', 'c', 60))`);
  expect(
    rows(`select finished_at, client_key, is_quote from projects where created_at < 4 order by id`),
  ).toEqual([
    { finished_at: 50, client_key: 'soren b', is_quote: 0 },
    { finished_at: 800, client_key: '', is_quote: 0 },
    { finished_at: null, client_key: '', is_quote: 0 },
  ]);
  expect(await phone.backups.check(phone.loft)).toEqual([]);
});

test('a cut takes its day from its ledger entry, or from its panel once the roll is deleted', async () => {
  await openEdited('update panels set cut_at = 5 where cut_at is not null');
  const onRolls = rows(`select cuts.cut_at as at, entry.created_at as expected
    from cuts join yardage_adjustments as entry using (roll_id, entry_no)`);
  expect(onRolls.length).toBeGreaterThan(3);
  expect(onRolls.filter(({ at, expected }) => at !== expected)).toEqual([]);

  await openEdited(
    `pragma foreign_keys = on; delete from rolls; update panels set cut_at = 5 where cut_at is not null`,
  );
  expect(rows('select distinct cut_at from cuts where panel_id is not null')).toEqual([{ cut_at: 5 }]);
  expect(rows('select id from cuts where cut_at = 0')).toEqual([]);
});

test('an assembly gets its sketch', async () => {
  await openEdited('select 1');
  expect(rows('select sketch from assemblies order by created_at desc limit 1')).toEqual([
    { sketch: 'M6 186 186 186 186 96 6 96zM6 96 186 96 186 6 6 6z' },
  ]);
});

test("an old loft takes the region's currency once, and keeps it abroad", async () => {
  phone.currency = '£';
  await openEdited('select 1');
  phone.currency = '$';
  await phone.start();
  expect(phone.loft.settings.currency).toBe('£');
});
