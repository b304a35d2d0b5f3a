import { sql } from 'drizzle-orm';
import { insertAll } from '../src/data/bulk';
import { cuts, entries, panels, projects, rolls } from '../src/data/schema';
import { clothKey } from '../src/domain/cloth';
import { addDays, dayOf } from '../src/domain/days';
import { mm, toMm } from '../src/domain/lengths';
import { MATERIALS, PROJECT_TYPES } from '../src/domain/records';
import { searchKey, sortKey } from '../src/domain/text';
import { seededRandom } from '../src/planner/random';

export const USUAL = { projects: 200, rolls: 50, panels: 4000, entries: 5000, years: 1 };
export const TEN_YEARS = { projects: 2000, rolls: 500, panels: 40_000, entries: 50_000, years: 10 };

const BOATS = [
  'Heron',
  'Éole',
  'Kittiwake',
  'Patio',
  'Harbour',
  'Tern',
  'Marina',
  'Petrel',
  'Orchard',
  'Skua',
];
const COLORS = ['White', 'Cream', 'Tanbark', 'Navy', 'Sand'];
const DAY_MS = 86_400_000;
/** The newest twentieth of the jobs are still open. */
const OPEN_SHARE = 0.05;

/**
 * Fills an empty database with a loft of the given size, the same for the same seed and `now`.
 * Rows are written in bulk, since ten years of commands would take minutes; `checkRecords` holds them to the rules.
 */
export async function seedLoft(database, size, { seed = 1, now = Date.now() } = {}) {
  const random = seededRandom(seed);
  const upTo = (most) => Math.floor(random() * most);
  const hex = (digits) => Array.from({ length: digits }, () => upTo(16).toString(16)).join('');
  const newId = () => [8, 4, 4, 4, 12].map(hex).join('-');
  const momentOf = (share) => Math.round(now - (1 - share) * size.years * 365 * DAY_MS);

  const allRolls = Array.from({ length: size.rolls }, (_, index) => {
    const material = MATERIALS[index % MATERIALS.length];
    const label = `${material} ${index + 1}`;
    const color = COLORS[upTo(COLORS.length)];
    return {
      id: newId(),
      label,
      searchKey: searchKey(`${label} ${material} ${color}`),
      sortKey: sortKey(label),
      material,
      color,
      weightOz: 4 + upTo(6),
      weightUnit: 'sm oz',
      width: mm([1372, 1422, 1524][upTo(3)]),
      originalLength: mm(400_000),
      remainingLength: mm(400_000),
      countedAtEntry: 0,
      dyeLot: `L${100 + upTo(50)}`,
      priceCents: 1200 + upTo(2000),
      priceUnit: 'm',
      oneWay: false,
      isOffcut: false,
      createdAt: momentOf(index / size.rolls),
      entryCount: 0,
    };
  });

  const [allProjects, allPanels, allCuts, allEntries] = [[], [], [], []];
  function post(roll, delta, entry) {
    roll.remainingLength += delta;
    const entryNo = ++roll.entryCount;
    const balance = roll.remainingLength;
    allEntries.push({
      id: newId(),
      rollId: roll.id,
      entryNo,
      delta,
      originalDelta: 0,
      balance,
      ...entry,
    });
    return entryNo;
  }

  const panelsEach = size.panels / size.projects;
  for (let index = 0; index < size.projects; index++) {
    const share = index / size.projects;
    const open = share >= 1 - OPEN_SHARE;
    const type = PROJECT_TYPES[upTo(PROJECT_TYPES.length)];
    const name = `${BOATS[upTo(BOATS.length)]} ${type.toLowerCase()} ${index + 1}`;
    const createdAt = momentOf(share);
    const clientLabel = `Berth ${1 + upTo(300)}`;
    const project = {
      id: newId(),
      name,
      searchKey: searchKey(name),
      type,
      clientLabel,
      clientKey: searchKey(clientLabel),
      status: open ? ['Lofted', 'Measured'][index % 2] : 'Sewn',
      luff: mm(4000 + upTo(12_000)),
      dueDate: addDays(dayOf(open ? now : createdAt), upTo(90) - 5),
      finishedAt: open ? null : Math.min(now, createdAt + 25 * DAY_MS),
      createdAt,
      updatedAt: createdAt,
    };
    allProjects.push(project);

    const roll = allRolls[Math.floor(share * size.rolls)];
    for (let number = 1; number <= panelsEach; number++) {
      const status =
        !open || number <= panelsEach / 5 ? 'Sewn' : number <= panelsEach / 2.5 ? 'Cut' : 'Marked';
      const cutAt = status === 'Marked' ? null : Math.min(now, createdAt + upTo(20 * DAY_MS));
      const length = mm(800 + upTo(3000));
      const panel = {
        id: newId(),
        projectId: project.id,
        rollId: roll.id,
        code: `P${number}`,
        sortKey: sortKey(`P${number}`),
        width: mm(500 + upTo(800)),
        length,
        seamAllowance: mm(13),
        freeToTurn: false,
        status,
        cutLength: cutAt && length + mm(26),
        cutAt,
        sewnAt: status === 'Sewn' ? Math.min(now, cutAt + upTo(5 * DAY_MS)) : null,
        createdAt,
        updatedAt: createdAt,
      };
      allPanels.push(panel);
      if (!cutAt) continue;
      const about = {
        reason: 'Cut',
        panelId: panel.id,
        panelCode: panel.code,
        projectName: name,
        createdAt: cutAt,
      };
      allCuts.push({
        id: newId(),
        projectId: project.id,
        panelId: panel.id,
        rollId: roll.id,
        batchId: newId(),
        batchSize: 1,
        entryNo: post(roll, -panel.cutLength, about),
        length: panel.cutLength,
        wasteMm2: toMm(panel.cutLength) * (toMm(roll.width - panel.width) - 26),
        spoiled: false,
        costMillicents: toMm(panel.cutLength) * roll.priceCents,
        clothKey: clothKey(roll),
        dyeLot: roll.dyeLot,
        cutAt,
      });
    }
  }
  for (let index = 0; allEntries.length < size.entries; index++)
    post(allRolls[index % size.rolls], mm(-100 - upTo(2000)), {
      reason: 'Manual',
      note: 'Repair',
      createdAt: now,
    });

  const { connection } = database;
  await connection.transaction(async () => {
    await insertAll(connection.db, projects, allProjects);
    await insertAll(connection.db, rolls, allRolls);
    await insertAll(connection.db, panels, allPanels);
    await insertAll(connection.db, cuts, allCuts);
    await insertAll(connection.db, entries, allEntries);
  });
  // Touching the open jobs has their reservations settled.
  await database.run(({ db }) =>
    db.run(sql`update projects set updated_at = updated_at where status <> 'Sewn'`),
  );
}
