import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { checksumOf, writeBackup } from '../../src/files/backup';

// Databases as bytes, read and changed without the app.

const MIGRATIONS = join(__dirname, '../../src/data/migrations');

export const migrationScripts = () =>
  fs
    .readdirSync(MIGRATIONS)
    .filter((name) => name.endsWith('.sql'))
    .sort()
    .map((name) => fs.readFileSync(join(MIGRATIONS, name), 'utf8'));

export const FIXTURES = join(__dirname, '../fixtures');

export const fixture = (name) => new Uint8Array(fs.readFileSync(join(FIXTURES, name)));

const tablesOf = (native) =>
  native
    .prepare(`select name from sqlite_schema where type = 'table' and name <> 'backup_state' order by 1`)
    .all()
    .map(({ name }) => name);

/** The row count and a hash of each table, apart from the date of the last backup. */
export const recordsOf = (native) =>
  Object.fromEntries(
    tablesOf(native).map((table) => {
      const rows = native.prepare(`select * from ${table} order by 1`).all();
      return [table, `${rows.length} ${createHash('sha1').update(JSON.stringify(rows)).digest('hex')}`];
    }),
  );

export function recordsIn(path) {
  const native = new DatabaseSync(path, { readOnly: true });
  try {
    return recordsOf(native);
  } finally {
    native.close();
  }
}

/** Hands `work` the bytes as an open database. Gives back its result, and the bytes as it left them. */
export function withImage(image, work) {
  const folder = fs.mkdtempSync(join(tmpdir(), 'sail-loft-'));
  const path = join(folder, 'image.db');
  fs.writeFileSync(path, image);
  const native = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  try {
    return { result: work(native), image: new Uint8Array(fs.readFileSync(path)) };
  } finally {
    native.close();
    fs.rmSync(folder, { recursive: true });
  }
}

export const edited = (image, source) => withImage(image, (native) => native.exec(source)).image;

export const recordsInImage = (image) => withImage(image, recordsOf).result;

/** A database as the first `version` migrations left it, with a project and a roll. */
export function olderImage(version) {
  const [columns, lengths] =
    version < 4
      ? ['width_mm, original_length_mm, remaining_length_mm, remaining_sixteenths', '900, 9000, 9000, 5669']
      : ['width_nm, original_length_nm, remaining_length_nm', '900e6, 9000e6, 9000e6'];
  return edited(
    new Uint8Array(),
    `begin; ${migrationScripts().slice(0, version).join(';')};
    insert into projects (id, name, search_key, type, status, created_at, updated_at)
      values ('old', 'Old jib', 'old jib', 'Jib', 'Lofted', 1000, 1000);
    insert into rolls (id, label, search_key, sort_key, material, weight_unit, ${columns},
        counted_at_entry, price_unit, one_way, is_offcut, created_at)
      values ('old', 'Old', 'old', 'old', 'Dacron', 'sm oz', ${lengths}, 0, 'm', 0, 0, 2000);
    pragma application_id = ${0x4c6f6674}; pragma user_version = ${version}; commit`,
  );
}

/** The first page of a table is overwritten, which SQLite notices only when it reads that table. */
export function withTornTable(image, table) {
  const find = `select (rootpage - 1) * page_size as at from sqlite_schema, pragma_page_size where name = ?`;
  const { at } = withImage(image, (native) => native.prepare(find).get(table)).result;
  return image.slice().fill(0xff, at, at + 512);
}

export const backupOf = async (image, madeAt = new Date(2027, 0, 4, 16, 30).getTime()) =>
  writeBackup({ madeAt, image, checksum: await checksumOf(image) });

export const imageIn = (backup) => new Uint8Array(backup.subarray(40));
