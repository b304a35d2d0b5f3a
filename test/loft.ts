import { mm } from '../src/domain/lengths';
import * as commands from '../src/data/commands';
import { Database } from '../src/data/database';
import * as queries from '../src/data/queries';
import { questionKey } from '../src/domain/outcome';
import { SQLiteDatabase } from './expoSqlite';

export const projectDraft = (changes = {}) => ({
  name: 'Sloop main',
  type: 'Mainsail',
  clientLabel: null,
  luff: null,
  foot: null,
  leech: null,
  dueDate: null,
  notes: null,
  ...changes,
});

export const rollDraft = ({ length = mm(10_000), ...changes } = {}) => ({
  label: 'Dacron 1',
  material: 'Dacron',
  color: null,
  weightOz: null,
  weightUnit: 'sm oz',
  width: mm(1500),
  originalLength: length,
  remainingLength: length,
  dyeLot: null,
  shelf: null,
  priceCents: null,
  priceUnit: 'm',
  oneWay: false,
  ...changes,
});

export const panelDraft = (changes = {}) => ({
  code: 'P1',
  width: mm(1400),
  length: mm(2000),
  seamAllowance: 0,
  shape: null,
  freeToTurn: false,
  notes: null,
  rollId: null,
  ...changes,
});

export const EVERYTHING = { offset: 0, limit: 100_000 };

const TABLES = `select name from sqlite_schema where type = 'table' order by name`;

/** Every row of every table, to show that something changed nothing. */
export function dump({ native }) {
  const rowsOf = (source) => JSON.parse(JSON.stringify(native.prepare(source).all()));
  return Object.fromEntries(
    rowsOf(TABLES).map(({ name }) => [name, rowsOf(`select * from ${name} order by 1`)]),
  );
}

/** A loft on real SQLite, with a clock that ticks a second for each command. */
export async function openLoft({
  unitSystem = 'metric',
  sqlite = new SQLiteDatabase(),
  idPrefix = 'id',
} = {}) {
  const clock = { now: new Date(2027, 0, 6, 9).getTime() };
  let ids = 0;
  const database = await Database.open(sqlite, {
    now: () => (clock.now += 1000),
    newId: () => `${idPrefix}-${++ids}`,
    firstUnitSystem: unitSystem,
  });

  /** Runs a command, giving these answers to its questions in turn. */
  async function answering(choices, name, ...args) {
    const answers = {};
    const left = [...choices];
    for (;;) {
      const outcome = await database.run(commands[name](...args), answers);
      if (outcome.kind !== 'question' || !left.length) return outcome;
      answers[questionKey(outcome.question)] = left.shift();
    }
  }

  /** Runs a command that must succeed, confirming whatever it asks to have confirmed. */
  async function must(name, ...args) {
    const outcome = await answering(['yes'], name, ...args);
    if (outcome.kind !== 'done') throw new Error(`${name}: ${JSON.stringify(outcome)}`);
    return outcome;
  }

  const read = (name, ...args) => database.read(queries[name](...args));
  const addPanels = async (projectId, count, changes) => {
    const { code } = await read('nextPanel', projectId);
    return (await must('addLikePanels', projectId, panelDraft({ code, ...changes }), count)).value;
  };

  return {
    sqlite,
    database,
    clock,
    answering,
    must,
    read,
    run: (name, ...args) => answering([], name, ...args),
    dump: () => dump(sqlite),
    addProject: async (changes) => (await must('addProject', projectDraft(changes))).value,
    addRoll: async (changes) => (await must('addRolls', [rollDraft(changes)])).value[0],
    addPanels,
    addPanel: async (projectId, changes) => (await addPanels(projectId, 1, changes))[0],
    roll: (id) => read('rollDetail', id),
    panel: (id) => read('panelDetail', id),
    project: (id) => read('projectDetail', id),
    statement: async (id) => (await read('statementPage', id, EVERYTHING)).reverse(),
  };
}
