// The SQLite that expo-sqlite ships to browsers, behind the part of `node:sqlite` that the tests use.
// Node's own SQLite is another version, and the two have differed in ways that reached the person.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SQLiteDatabase } from './expoSqlite';

const PACKAGE = join(__dirname, '../node_modules/expo-sqlite');
const [ROW, DONE] = [100, 101];
const [INTEGER, FLOAT, TEXT] = [1, 2, 3];
const COPY_THE_TEXT = -1;

/** The version of the source that expo-sqlite compiles for both phones. */
export const phoneSqliteVersion = () =>
  readFileSync(join(PACKAGE, 'vendor/sqlite3/sqlite3.h'), 'utf8').match(/SQLITE_VERSION +"(.+)"/)[1];

let loading;

function load() {
  const path = join(PACKAGE, 'web/wa-sqlite/wa-sqlite');
  const instantiateWasm = (imports, done) =>
    WebAssembly.instantiate(readFileSync(`${path}.wasm`), imports).then(({ instance }) => done(instance));
  return (loading ??= require(`${path}.js`)({ instantiateWasm }));
}

function connect(wasm, bindsFloats) {
  const call = (name, ...args) => wasm[`_sqlite3_${name}`](...args);

  function withText(text, use) {
    const size = wasm.lengthBytesUTF8(text) + 1;
    const pointer = wasm._malloc(size);
    wasm.stringToUTF8(text, pointer, size);
    try {
      return use(pointer);
    } finally {
      wasm._free(pointer);
    }
  }

  const out = wasm._malloc(4);
  withText(':memory:', (name) => call('open_v2', name, out, 6, 0));
  const db = wasm.getValue(out, '*');

  function check(code) {
    if (code && code !== ROW && code !== DONE)
      throw new Error(`Error code ${code}: ${wasm.UTF8ToString(call('errmsg', db))}`);
    return code;
  }

  function bind(statement, at, value) {
    if (value === null) return call('bind_null', statement, at);
    if (typeof value === 'string')
      return withText(value, (text) => call('bind_text', statement, at, text, -1, COPY_THE_TEXT));
    if (typeof value === 'number' || bindsFloats) return call('bind_double', statement, at, Number(value));
    return call('bind_int64', statement, at, Number(value & 0xffffffffn), Number(value >> 32n));
  }

  function valueAt(statement, at) {
    const type = call('column_type', statement, at);
    if (type === INTEGER || type === FLOAT) return call('column_double', statement, at);
    return type === TEXT ? wasm.UTF8ToString(call('column_text', statement, at)) : null;
  }

  function all(source, params, asArrays) {
    check(withText(source, (text) => call('prepare_v2', db, text, -1, out, 0)));
    const statement = wasm.getValue(out, '*');
    try {
      params.forEach((value, index) => check(bind(statement, index + 1, value)));
      const names = Array.from({ length: call('column_count', statement) }, (_, at) =>
        wasm.UTF8ToString(call('column_name', statement, at)),
      );
      const rows = [];
      while (check(call('step', statement)) === ROW) rows.push(names.map((_, at) => valueAt(statement, at)));
      return asArrays
        ? rows
        : rows.map((row) => Object.fromEntries(names.map((name, at) => [name, row[at]])));
    } finally {
      call('finalize', statement);
    }
  }

  return {
    exec: (source) => check(withText(source, (text) => call('exec', db, text, 0, 0, 0))),
    close: () => check(call('close', db)),
    prepare(source) {
      let asArrays = false;
      return {
        setReturnArrays: (wanted) => (asArrays = wanted),
        all: (...params) => all(source, params, asArrays),
      };
    },
  };
}

/** A database in memory. With `bindsFloats`, every number is bound as a float, as iOS binds them. */
export async function openShippedSqlite({ bindsFloats = false } = {}) {
  const sqlite = new SQLiteDatabase();
  sqlite.native.close();
  sqlite.native = connect(await load(), bindsFloats);
  return sqlite;
}
