import { mm } from '../src/domain/lengths';
import * as commands from '../src/data/commands';
import { Database } from '../src/data/database';
import * as queries from '../src/data/queries';
import { questionKey } from '../src/domain/outcome';
import { boundsOf, rectangle } from '../src/geometry';
import { withAllowances } from '../src/patterns/allowances';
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

/** An edge's allowances run near side, far end, far side, near end. */
export function rectangularPattern(along, across, allowances = [10, 40, 10, 10], marks = []) {
  const corners = rectangle(along, across);
  const edges = ['Near', 'Head', 'Far', 'Foot'].map((name, index) => ({
    name,
    finish: allowances[index] > 20 ? 'hem' : 'seam',
    allowanceMm: allowances[index],
    points: [corners[index], corners[(index + 1) % 4]],
  }));
  return withAllowances(edges, marks);
}

/** An assembly whose `pieces` give each code a pattern, or the length of one that is 1,000 mm wide and hemmed. */
export function assemblyDraft({
  pieces = { C1: 2000, C2: 2000 },
  rollId = null,
  tapes = rollId,
  ...changes
}) {
  const cloth = (id) => ({ rollId: id, width: mm(1500) });
  const made = Object.entries(pieces).map(([code, pattern], index) => ({
    code,
    part: code.startsWith('Tape') ? 'tapes' : 'body',
    pattern: pattern.edges ? pattern : rectangularPattern(pattern, 1000),
    place: rectangle(2000, 1000).map(([x, y]) => [x, y + 1000 * index]),
  }));
  return {
    kind: 'test',
    title: 'Awning',
    inputs: {
      lengths: Object.fromEntries(made.map(({ code, pattern }) => [code, boundsOf(pattern.cutLine).maxX])),
    },
    cloths: { body: cloth(rollId), patches: cloth(rollId), pockets: cloth(rollId), tapes: cloth(tapes) },
    made: {
      ok: true,
      pieces: made,
      drawing: { guides: [], labels: [], dimensions: [] },
      facts: [],
      notices: [],
    },
    ...changes,
  };
}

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
    firstCurrency: '€',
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
    addQuote: async (changes) => (await must('addProject', projectDraft(changes), { isQuote: true })).value,
    addRoll: async (changes) => (await must('addRolls', [rollDraft(changes)])).value[0],
    addPanels,
    addPanel: async (projectId, changes) => (await addPanels(projectId, 1, changes))[0],
    addAssembly: async (projectId, changes) =>
      (await must('saveAssembly', assemblyDraft({ projectId, ...changes }))).value,
    async panelsOf(assemblyId) {
      const { panels } = await read('makerStart', { assemblyId });
      return Promise.all(panels.map(({ id }) => read('panelDetail', id)));
    },
    roll: (id) => read('rollDetail', id),
    panel: (id) => read('panelDetail', id),
    project: (id) => read('projectDetail', id),
    statement: (id) => read('entriesBetween', id, 1, EVERYTHING.limit),
  };
}
