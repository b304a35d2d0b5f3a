import { sql } from 'drizzle-orm';
import { exactLengths } from '../../src/data/migrations/exactLengths';
import { edited, fixture } from './files';
import { usePhone } from './phone';

jest.mock('../../src/data/migrations/exactLengths', () => ({ exactLengths: jest.fn() }));
const realStep = jest.requireActual('../../src/data/migrations/exactLengths').exactLengths;

let phone;
usePhone((made) => (phone = made));

async function startWithFault(statement, image = fixture('schema-3-imperial.db')) {
  exactLengths.mockImplementation(async (upgrade, runScript) => {
    await realStep(upgrade, runScript);
    await upgrade.db.run(sql.raw(statement));
  });
  await phone.install(image);
  return phone.start();
}

test.each([
  [`delete from panels where code = 'P1'`, 'Records in panels were lost or changed'],
  ['update panels set width_nm = width_nm / 2', 'Records in panels were lost or changed'],
  [`delete from yardage_adjustments where reason = 'Cut'`, 'Ledger entries were lost'],
  ['update rolls set remaining_length_nm = remaining_length_nm - 1', 'does not add up'],
  ['update cuts set length_nm = length_nm + 1', 'Its cut length differs'],
  [`update plans set roll_id = 'gone'`, 'Links between records are broken'],
  ['delete from reservations where hold_nm', 'Records in reservations were lost or changed'],
])('a migration that ends with “%s” is rolled back, and its copy is kept', async (statement, cause) => {
  expect(await startWithFault(statement)).toBe('upgradeFailed');
  expect(phone.launcher.launch.cause).toContain(cause);
  expect(phone.bytes()).toEqual(fixture('schema-3-imperial.db'));
  expect(await phone.kinds()).toEqual(['upgrade']);
});

test.each(['update panel_tally set count = 0', 'update reservations set reserved_nm = reserved_nm + 1'])(
  'what is cached is rebuilt after “%s”',
  async (statement) => {
    expect(await startWithFault(statement)).toBe('open');
    expect(await phone.backups.check(phone.loft)).toEqual([]);
  },
);

test('records that broke a rule before the upgrade still open', async () => {
  const flaw = `update rolls set remaining_length_mm = 100 where label = 'Fifty'; delete from projects where name = 'Cover'`;
  expect(await startWithFault('select 1', edited(fixture('schema-3-imperial.db'), flaw))).toBe('open');
  expect((await phone.backups.check(phone.loft)).join()).toContain('Fifty: Its statement does not add up');
});
