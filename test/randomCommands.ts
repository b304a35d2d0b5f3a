import { mm, toMm } from '../src/domain/lengths';
import { PROJECT_STATUSES } from '../src/domain/records';
import { questionKey } from '../src/domain/outcome';
import * as commands from '../src/data/commands';
import { assemblyDraft, panelDraft, projectDraft, rectangularPattern, rollDraft } from './loft';
import { inches } from './lengths';

/** Chooses `[name, ...arguments]` for a command of any kind. Some are refused, as a stale screen's would be. */
export function randomCommand({ native }, random, undoTokens = []) {
  const upTo = (most) => Math.floor(random() * most);
  const oneOf = (items) => items[upTo(items.length)];
  /** In whole millimetres or whole sixteenths, as lofts mix them. */
  const lengthUpTo = (mostMm, leastMm = 0) =>
    random() < 0.5 ? mm(leastMm + upTo(mostMm)) : inches(Math.ceil((leastMm + upTo(mostMm)) / 1.5875) / 16);
  const rows = (source) => native.prepare(source).all();
  const ids = (source) => rows(source).map(({ id }) => id);

  const projectId = oneOf(ids('select id from projects order by id'));
  const roll = oneOf(rows('select * from rolls order by id'));
  if (!projectId || random() < 0.03)
    return ['addProject', projectDraft({ name: `Job ${upTo(1000)}`, luff: lengthUpTo(9000, 1) })];
  if (!roll || random() < 0.03) {
    const length = lengthUpTo(40_000, 5000);
    const remainingLength = random() < 0.3 ? lengthUpTo(toMm(length) - 2) : length;
    const extras = { dyeLot: oneOf([null, 'A', 'B']), priceCents: oneOf([null, 1250]) };
    return ['addRolls', [rollDraft({ label: `Roll ${upTo(1000)}`, length, remainingLength, ...extras })]];
  }

  const some = (status) => {
    const condition = status && random() < 0.95 ? `where status = '${status}'` : '';
    const all = ids(`select id from panels ${condition} order by roll_id, cut_at, id`);
    const from = upTo(all.length);
    return all.slice(from, from + oneOf([1, 1, 1, 2, 3, 8]));
  };
  const panel = () =>
    panelDraft({
      code: `P${upTo(60)}`,
      width: oneOf([inches(12), mm(700), inches(45), lengthUpTo(1700, 1)]),
      length: oneOf([inches(12), mm(2000), lengthUpTo(4000, 1)]),
      seamAllowance: oneOf([0, mm(13), inches(0.5), lengthUpTo(99)]),
      shape: oneOf([null, null, { kind: 'triangle', square: true }]),
      rollId: random() < 0.85 ? roll.id : null,
    });
  const { originalLength: _, remainingLength: __, ...rollFields } = rollDraft({ label: roll.label });
  const batchId = () => oneOf(ids(`select batch_id as id from cuts where roll_id = '${roll.id}' order by 1`));

  const assembly = oneOf(rows('select id, project_id as projectId from assemblies order by id'));
  const pieces = () =>
    Object.fromEntries(
      ['C1', 'C2', 'P3', 'Tape']
        .filter(() => random() < 0.8)
        .map((code) => [code, oneOf([900, 900, 1200, rectangularPattern(500, 400, [13, 13, 13, 13])])]),
    );
  const saving = (changes) => [
    'saveAssembly',
    assemblyDraft({ projectId, pieces: pieces(), rollId: oneOf([roll.id, roll.id, null]), ...changes }),
  ];

  const quoteId = oneOf(ids('select id from projects where is_quote order by id'));
  const flawId = oneOf(ids('select id from flaws order by id'));
  const flaw = () => ({
    along: lengthUpTo(roll.remaining_length_mm),
    length: lengthUpTo(300, 1),
    across: lengthUpTo(700),
    width: lengthUpTo(200, 1),
    note: null,
  });

  const weighted = [
    [2, () => ['addFlaw', roll.id, flaw()]],
    [flawId ? 1 : 0, () => ['removeFlaw', flawId]],
    [3, () => saving({ replaces: oneOf([undefined, some('Marked')[0]]) })],
    [assembly ? 6 : 0, () => saving(assembly)],
    [assembly ? 1 : 0, () => ['deleteAssembly', assembly.id]],
    [10, () => ['addLikePanels', projectId, panel(), oneOf([1, 1, 2, 5])]],
    [1, () => ['addPanels', projectId, [panel(), panel()]]],
    [3, () => ['updatePanel', some()[0] ?? '', projectId, panel()]],
    [2, () => ['updateLikePanels', some(oneOf(['Marked', 'Cut'])), projectId, panel()]],
    [3, () => ['assignRoll', some('Marked'), oneOf([roll.id, roll.id, null])]],
    [14, () => ['cutPanels', some('Marked'), random() < 0.2 ? { [roll.id]: lengthUpTo(5000, 1) } : {}]],
    [8, () => ['revertCuts', some('Cut')]],
    [3, () => ['setSewn', some('Cut'), true]],
    [2, () => ['setSewn', some('Sewn'), false]],
    [2, () => ['recutPanels', some('Cut')]],
    [3, () => ['deletePanels', some()]],
    [1, () => ['updateProject', projectId, projectDraft({ name: `Job ${upTo(1000)}` })]],
    [3, () => ['setProjectStatus', projectId, oneOf(PROJECT_STATUSES)]],
    [1, () => ['duplicateProject', projectId]],
    [quoteId ? 0 : 2, () => ['addProject', projectDraft({ name: `Quote ${upTo(1000)}` }), { isQuote: true }]],
    [quoteId ? 3 : 0, () => ['winQuote', quoteId]],
    [2, () => ['deleteProject', projectId]],
    [
      3,
      () => ['adjustYardage', roll.id, lengthUpTo(roll.original_length_mm * 1.2), 'Recount', random() < 0.5],
    ],
    [1, () => ['recountRolls', [{ rollId: roll.id, length: lengthUpTo(roll.original_length_mm) }]]],
    [2, () => ['recordUse', roll.id, lengthUpTo(3000), 'Repair']],
    [3, () => ['setHold', roll.id, projectId, oneOf([0, lengthUpTo(9000), lengthUpTo(9000)])]],
    [
      3,
      () => [
        'keepOffcut',
        roll.id,
        {
          label: 'Offcut',
          width: lengthUpTo(600, 1),
          length: lengthUpTo(900, 1),
          batchId: oneOf([null, batchId(), batchId()]) ?? null,
        },
      ],
    ],
    [
      3,
      () => [
        'updateRoll',
        roll.id,
        {
          ...rollFields,
          width: oneOf([roll.width_nm, mm(900), inches(60)]),
          originalLength: oneOf([undefined, lengthUpTo(50_000, 1)]),
          remainingLength: oneOf([undefined, undefined, lengthUpTo(20_000)]),
        },
      ],
    ],
    [2, () => ['setArchived', roll.id, roll.archived_at === null && random() < 0.4]],
    [2, () => ['deleteRoll', roll.id]],
    [
      1,
      () => ['changeSettings', { unitSystem: oneOf(['metric', 'imperial']), lowThreshold: lengthUpTo(9000) }],
    ],
    [undoTokens.length ? 4 : 0, () => ['undo', oneOf(undoTokens.slice(-6))]],
  ];
  return oneOf(weighted.flatMap(([weight, make]) => Array(weight).fill(make)))();
}

/** Chooses a command about one of the saved plans, if there is any. */
export function randomPlanCommand({ native }, random) {
  const oneOf = (items) => items[Math.floor(random() * items.length)];
  const plan = oneOf(native.prepare('select * from plans order by created_at desc limit 2').all());
  if (!plan) return null;
  const pieces = native
    .prepare('select * from plan_pieces where plan_id = ? order by turn, number')
    .all(plan.id);
  const [any, latest] = [oneOf(pieces), pieces.at(-1)];
  const next = oneOf(pieces.filter(({ turn }) => turn === null)) ?? any;
  const offcut = { label: 'Waste', width: mm(100), length: mm(oneOf([200, 900])), batchId: plan.batch_id };
  const weighted = [
    [10, ['cutPiece', plan.id, next.number]],
    [4, ['uncutPiece', plan.id, latest.number]],
    [1, ['uncutPiece', plan.id, any.number]],
    [2, ['spoilPiece', plan.id, any.number]],
    [2, ['cutPlan', plan.id, oneOf([undefined, undefined, mm(3000)])]],
    [1, ['cutPanels', [next.id]]],
    [1, ['revertCuts', pieces.filter(({ state }) => state === 'cut').map(({ id }) => id)]],
    [3, ['keepOffcut', plan.roll_id, offcut]],
    [1, ['deletePlan', plan.id]],
  ];
  return oneOf(weighted.flatMap(([weight, command]) => Array(weight).fill(command)));
}

/** Runs a command to its end, answering its questions at random. */
export async function runAnswering(database, [name, ...args], random) {
  const answers = {};
  for (;;) {
    const outcome = await database.run(commands[name](...args), answers);
    if (outcome.kind !== 'question') return outcome;
    const { choices } = outcome.question;
    answers[questionKey(outcome.question)] = choices[Math.floor(random() * choices.length)].value;
  }
}
