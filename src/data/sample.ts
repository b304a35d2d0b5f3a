import { addDays, dayOf, startOf, weekOf } from '../domain/days';
import { lengthOf } from '../domain/lengths';
import { questionKey } from '../domain/outcome';
import type { ProjectDraft, RollDraft } from '../domain/records';
import type { Shape } from '../domain/shape';
import {
  addPanels,
  addProject,
  addRolls,
  cutPanels,
  recordUse,
  setHold,
  setProjectStatus,
  setSewn,
} from './commands';
import { Database, type Environment } from './database';
import { openMemory } from './open';
import type { Command } from './transaction';

const HOUR_MS = 3_600_000;

/** A code, a width and a length in inches, and an outline unless it is a rectangle. */
type Piece = [code: string, width: number, length: number, shape?: Shape];

/** A small loft in memory, built by the same commands as a real one. */
export async function openSample(environment: Environment): Promise<Database> {
  let then: number | null = null;
  const database = await Database.open(await openMemory(), {
    ...environment,
    now: () => then ?? environment.now(),
  });
  try {
    await fill(database, environment.now(), (moment) => (then = moment));
    then = null;
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function fill(database: Database, now: number, setClock: (moment: number) => void): Promise<void> {
  const metric = database.settings.unitSystem === 'metric';
  // Round figures in either system.
  const size = (inches: number) =>
    metric ? lengthOf(Math.round(inches * 2.54), 'cm') : lengthOf(inches, 'in');
  const stock = (amount: number) => lengthOf(amount, metric ? 'm' : 'yd');
  const today = dayOf(now);
  const workdays = weekOf(today).filter((day) => day <= today);
  const goTo = (day: string, hour: number) => setClock(Math.min(now, +startOf(day) + hour * HOUR_MS));
  const goToThisWeek = (share: number, hour: number) =>
    goTo(workdays[Math.round(share * (workdays.length - 1))] ?? today, hour);

  async function run<Value>(command: Command<Value>, answers = {}): Promise<Value> {
    const outcome = await database.run(command, answers);
    if (outcome.kind === 'refused') throw new Error(outcome.message);
    if (outcome.kind === 'done') return outcome.value;
    const { question } = outcome;
    return run(command, { ...answers, [questionKey(question)]: question.choices[0]?.value });
  }

  type Cloth = Pick<
    RollDraft,
    'label' | 'material' | 'color' | 'weightOz' | 'dyeLot' | 'shelf' | 'priceCents'
  >;
  async function roll(cloth: Cloth & Partial<RollDraft>, width: number, original: number, remaining: number) {
    const lengths = { originalLength: stock(original), remainingLength: stock(remaining) };
    const units = { weightUnit: 'sm oz', priceUnit: metric ? 'm' : 'yd' } as const;
    const [id = ''] = await run(
      addRolls([{ ...units, oneWay: false, width: size(width), ...lengths, ...cloth }]),
    );
    return id;
  }

  type Job = Pick<ProjectDraft, 'name' | 'type' | 'clientLabel'> & Partial<ProjectDraft>;
  async function job(about: Job, edges: number[], rollId: string, pieces: Piece[]) {
    const [luff = null, foot = null, leech = null] = edges.map(size);
    const id = await run(addProject({ luff, foot, leech, dueDate: null, notes: null, ...about }));
    const drafts = pieces.map(([code, width, length, shape = null]) => ({
      code,
      width: size(width),
      length: size(length),
      seamAllowance: database.settings.defaultSeamAllowance,
      shape,
      freeToTurn: false,
      notes: null,
      rollId,
    }));
    return { id, panels: await run(addPanels(id, drafts)) };
  }

  const taper = (end: number): Shape => ({ kind: 'taper', endWidth: size(end), square: true });
  const triangle: Shape = { kind: 'triangle', square: true };

  goTo(addDays(today, -24), 9);
  const dacron = await roll(
    {
      label: 'Dacron 7.3 white',
      material: 'Dacron',
      color: 'White',
      weightOz: 7.3,
      dyeLot: '4471',
      shelf: 'A1',
      priceCents: 2150,
    },
    54,
    50,
    50,
  );
  const light = await roll(
    {
      label: 'Dacron 5.4 tanbark',
      material: 'Dacron',
      color: 'Tanbark',
      weightOz: 5.4,
      dyeLot: '3920',
      shelf: 'A3',
      priceCents: 1980,
    },
    36,
    40,
    14,
  );
  const navy = await roll(
    {
      label: 'Sunbrella navy',
      material: 'Sunbrella',
      color: 'Navy',
      weightOz: null,
      dyeLot: 'N-208',
      shelf: 'B2',
      priceCents: 3400,
    },
    46,
    60,
    12,
  );
  const mesh = await roll(
    {
      label: 'Shade mesh sand',
      material: 'Mesh',
      color: 'Sand',
      weightOz: null,
      dyeLot: 'S-17',
      shelf: 'C1',
      priceCents: 1625,
    },
    118,
    40,
    31,
  );

  goTo(addDays(today, -18), 10);
  const jib = await job(
    { name: 'Curlew jib', type: 'Jib', clientLabel: 'Curlew, town quay' },
    [204, 84, 180],
    light,
    [
      ['J1', 34, 96],
      ['J2', 34, 82],
      ['J3', 34, 66, taper(28)],
      ['J4', 34, 48, taper(20)],
      ['Head', 30, 40, triangle],
    ],
  );
  await run(cutPanels(jib.panels));
  goTo(addDays(today, -14), 15);
  await run(setSewn(jib.panels, true));
  await run(setProjectStatus(jib.id, 'Sewn'));

  goTo(addDays(today, -9), 11);
  const main = await job(
    {
      name: 'Kittiwake main',
      type: 'Mainsail',
      clientLabel: 'Kittiwake, berth 14',
      dueDate: addDays(today, 3),
      notes: 'Cross-cut, two reefs, four battens. Slides on the luff.',
    },
    [378, 138, 396],
    dacron,
    [
      ['M1', 52, 142],
      ['M2', 52, 130],
      ['M3', 52, 116],
      ['M4', 52, 100],
      ['M5', 52, 84, taper(44)],
      ['M6', 52, 66, taper(36)],
      ['M7', 44, 46, taper(24)],
      ['Head', 24, 34, triangle],
    ],
  );
  await run(setProjectStatus(main.id, 'Measured'));

  goTo(addDays(today, -8), 14);
  const shade = await job(
    {
      name: 'Boatyard café shade',
      type: 'Shade sail',
      clientLabel: 'Boatyard café',
      dueDate: addDays(today, 20),
    },
    [],
    mesh,
    [
      ['S1', 110, 190, triangle],
      ['S2', 110, 190, triangle],
    ],
  );
  await run(setHold(mesh, shade.id, stock(15)));
  await run(recordUse(navy, stock(1), 'Sprayhood repair, Sandpiper'));

  // It needs more navy than there is.
  goTo(addDays(today, -7), 9);
  await job(
    {
      name: 'Harbour office awning',
      type: 'Awning',
      clientLabel: 'Harbour office',
      dueDate: addDays(today, 12),
    },
    [],
    navy,
    [...['A1', 'A2', 'A3', 'A4'].map((code): Piece => [code, 44, 108]), ['Valance', 10, 176]],
  );

  goToThisWeek(0, 9);
  for (const id of main.panels.slice(0, 3)) await run(cutPanels([id]));
  goToThisWeek(0.5, 10);
  await run(setSewn(main.panels.slice(0, 2), true));
  goToThisWeek(1, 11);
  for (const id of main.panels.slice(3, 5)) await run(cutPanels([id]));
  await run(setSewn(main.panels.slice(2, 3), true));
}
