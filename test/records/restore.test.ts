import { SCHEMA_VERSION } from '../../src/data/migrate';
import { seededRandom } from '../../src/planner/random';
import { commands } from '../../src/stores/commands';
import { rollDraft } from '../loft';
import { work } from './busyLoft';
import { backupOf, edited, imageIn, olderImage, withTornTable } from './files';
import { DAY_MS, picked, usePhone } from './phone';
import { mm } from '../../src/domain/lengths';

let phone;
usePhone((made) => (phone = made));
beforeEach(() => phone.start());

const NOTHING = new Uint8Array();

describe('a backup', () => {
  test('restores identical records on a wiped phone, and needs no safety copy there', async () => {
    await work(phone.loft.database, 150);
    const [before, { file, name }] = [phone.records(), await phone.backUp()];
    expect(name).toBe('Sail Loft backup 2027-01-06 0900.sailloft');
    await phone.install(NOTHING);
    await phone.start();
    await phone.restore(file);
    expect(phone.records()).toEqual(before);
    expect(await phone.backups.check(phone.loft)).toEqual([]);
    expect(await phone.kinds()).toEqual([]);
  });

  test('is shown beside what is there now, which it leaves alone', async () => {
    await phone.addProject('Jib');
    const { file } = await phone.backUp();
    await phone.addProject('Main');
    await phone.run('addRolls', [rollDraft()]);
    const before = phone.bytes();
    const preview = await phone.preview(file);
    await preview.database.close();
    expect(preview).toMatchObject({ theirs: { projects: 1, rolls: 0 }, ours: { projects: 2, rolls: 1 } });
    expect(preview.ours.lastWorkAt).toBeGreaterThan(preview.madeAt);
    expect(phone.bytes()).toEqual(before);
  });

  test("counts a roll's edit as later work", async () => {
    const [rollId] = (await phone.run('addRolls', [rollDraft()])).value;
    const { file } = await phone.backUp();
    expect(await phone.run('updateRoll', rollId, rollDraft({ dyeLot: 'B7' }))).toMatchObject({
      kind: 'done',
    });
    const preview = await phone.preview(file);
    await preview.database.close();
    expect(preview.ours.lastWorkAt).toBeGreaterThan(preview.madeAt);
  });

  test('leaves a safety copy that brings the replaced records back', async () => {
    const { file } = await phone.backUp();
    await work(phone.loft.database, 40);
    const before = phone.records();
    await phone.restore(file);
    expect(phone.records()).not.toEqual(before);
    await phone.restore((await phone.backups.snapshots())[0]);
    expect(phone.records()).toEqual(before);
  });

  test('brings its settings, and no undo or late command from before reaches it', async () => {
    const [rollId] = (await phone.run('addRolls', [rollDraft()])).value;
    const { undoToken } = await phone.run('recordUse', rollId, mm(1000), 'Repair');
    const [{ file }, backedUp] = [await phone.backUp(), phone.records()];
    await phone.run('changeSettings', { unitSystem: 'imperial' });
    const old = phone.loft;
    await phone.restore(file);

    expect(phone.loft.settings.unitSystem).toBe('metric');
    await expect(old.run(commands.undo(undoToken))).rejects.toThrow();
    expect(await phone.run('undo', undoToken)).toMatchObject({ kind: 'refused' });
    expect(phone.records()).toEqual(backedUp);
  });

  test.each([1, 2])('from schema version %i goes through the migrations', async (version) => {
    await phone.restore(picked(await backupOf(olderImage(version))));
    expect(await phone.loft.read('projectById', 'old')).toMatchObject({ name: 'Old jib' });
    expect(await phone.backups.check(phone.loft)).toEqual([]);
  });

  test('whose figures do not add up can be made and restored, with a warning each time', async () => {
    await phone.install(edited(phone.bytes(), `update panel_tally set count = 1 where status = 'Cut'`));
    await phone.start();
    const { flaw, file } = await phone.backUp();
    expect(flaw).toBe('flawed');
    const preview = await phone.preview(file);
    await preview.database.close();
    expect(preview.problems).toEqual([expect.stringContaining('count of these panels is wrong')]);
  });

  test('can be cancelled at each report of progress, and then changes nothing', async () => {
    const { file } = await phone.backUp();
    await phone.addProject('Jib');
    const before = phone.records();
    for (let at = 0, done = false; !done; at++) {
      expect(phone.records()).toEqual(before);
      let reports = 0;
      const cancelling = () => {
        if (reports++ === at) throw new Error('Cancelled');
      };
      done = await phone.restore(file, cancelling).then(
        () => true,
        (error) => void expect(error.message).toBe('Cancelled'),
      );
    }
    expect(phone.records()).not.toEqual(before);
  });
});

describe('a file is refused, and changes nothing', () => {
  test.each([
    ['a spreadsheet', async () => Buffer.from('Code,Width,Length\nP1,10,20'), 'not a Sail Loft backup'],
    ['a bare database', async (image) => image, 'not a Sail Loft backup'],
    ['half a backup', async (image) => (await backupOf(image)).slice(0, 9000), 'incomplete'],
    ['an altered backup', async (image) => (await backupOf(image)).fill(1, 9000, 9001), 'altered'],
    [
      'a newer schema',
      (image) => backupOf(edited(image, `pragma user_version = ${SCHEMA_VERSION + 1}`)),
      'newer',
    ],
    ["another program's database", () => backupOf(edited(NOTHING, 'create table t (a)')), 'damaged'],
    ['a database with no tables', () => backupOf(edited(NOTHING, 'vacuum')), 'damaged'],
    ['no database at all', () => backupOf(NOTHING), 'damaged'],
    ['a missing trigger', (image) => backupOf(edited(image, 'drop trigger tally_move')), 'damaged'],
    ['a database that cannot be written', (image) => backupOf(image.slice().fill(3, 18, 19)), 'damaged'],
    ['a torn page', (image) => backupOf(withTornTable(image, 'projects')), 'damaged'],
  ])('%s', async (_, make, words) => {
    await phone.addProject('Jib');
    const before = phone.bytes();
    const refusal = await phone.preview(picked(await make(before)));
    expect(refusal).toMatchObject({ kind: 'refused', message: expect.stringContaining(words) });
    expect(phone.bytes()).toEqual(before);
  });

  test('a huge file, before it is read', async () => {
    const bytes = jest.fn();
    const refusal = await phone.preview({ name: 'film.mov', size: 3e9, bytes });
    expect(refusal.message).toBe('This file is too large');
    expect(bytes).not.toHaveBeenCalled();
  });
});

const FUZZ_RUNS = Number(process.env.FUZZ_RUNS ?? 60);

test(
  'fuzzed files give a preview or a refusal, even when their checksums are made to match',
  async () => {
    await work(phone.loft.database, 120);
    const { bytes } = await phone.backUp();
    const before = phone.bytes();
    const random = seededRandom(5);
    const upTo = (most) => Math.floor(random() * most);
    function mutate(source) {
      const copy = source.slice();
      // Most of a page is empty; its structure is at the start and its rows are at the end.
      const page = 4096 * (random() < 0.2 ? 0 : upTo(copy.length / 4096));
      const at = page + (random() < 0.5 ? upTo(120) : 4095 - upTo(400));
      return [
        () => copy.fill(upTo(256), at, at + 1),
        () => copy.fill(upTo(256), at, at + 1 + upTo(5000)),
        () => copy.copyWithin(page, 4096 * upTo(20), 4096 * upTo(40)),
        () => copy.slice(0, at),
      ][upTo(4)]();
    }

    for (let run = 0; run < FUZZ_RUNS; run++) {
      const raw = mutate(bytes);
      if (Buffer.compare(raw, bytes)) expect((await phone.preview(picked(raw))).kind).toBe('refused');
      const result = await phone.preview(picked(await backupOf(mutate(imageIn(bytes)))));
      if (result.kind === 'ready') await result.database.close();
      else expect(result.message).toMatch(/damaged|newer|could not update/);
    }
    expect(phone.bytes()).toEqual(before);
  },
  FUZZ_RUNS * 1000,
);

describe('the date of unsaved work', () => {
  const state = () => phone.loft.read('lastBackup');

  test('is that of the first change since a backup, and settings do not count', async () => {
    await phone.run('changeSettings', { unitSystem: 'imperial' });
    expect(await state()).toEqual({ backedUpAt: null, changedAt: null });
    await phone.addProject('Jib');
    const changedAt = phone.now;
    phone.now += 3 * DAY_MS;
    await phone.addProject('Main');
    expect(await state()).toEqual({ backedUpAt: null, changedAt });

    await phone.backUp();
    expect(await state()).toEqual({ backedUpAt: expect.any(Number), changedAt: null });
  });

  test.each([
    ['cancelled', true, false],
    ['unconfirmed', false, false],
    ['unconfirmed', true, true],
    ['saved', false, true],
  ])(
    'after a save that is %s, where the person would say %s, is cleared: %s',
    async (delivery, word, cleared) => {
      await phone.addProject('Jib');
      const before = await state();
      Object.assign(phone, { delivery, saysSaved: word });
      expect((await phone.backUp()).saved).toBe(cleared);
      expect(await state()).toEqual(cleared ? { backedUpAt: expect.any(Number), changedAt: null } : before);
    },
  );

  test('is not cleared by a share sheet alone', async () => {
    await phone.addProject('Jib');
    const before = await state();
    await phone.backUp('share');
    expect(await state()).toEqual(before);
    phone.saysSaved = true;
    await phone.backUp('share');
    expect((await state()).changedAt).toBeNull();
  });

  test('counts a change made while the backup was under way', async () => {
    let adding;
    await phone.backUp('folder', (share) => (share > 0.5 ? (adding ??= phone.addProject('Jib')) : undefined));
    expect((await state()).changedAt).not.toBeNull();
  });

  test('is cleared by restoring a backup, and kept when damaged records are backed up', async () => {
    await phone.addProject('Jib');
    const unsaved = phone.bytes();
    await phone.restore((await phone.backUp()).file);
    expect((await state()).changedAt).toBeNull();

    await phone.install(withTornTable(unsaved, 'panels'));
    await phone.start();
    expect((await phone.backUp()).flaw).toBe('damaged');
    expect((await state()).changedAt).not.toBeNull();
  });
});
