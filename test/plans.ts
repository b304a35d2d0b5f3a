import { PLAIN } from '../src/domain/plans/options';
import { spareRolls } from '../src/domain/plans/split';
import { questionKey } from '../src/domain/outcome';
import { Planning } from '../src/stores/plans/planning';

/** Lays out panels as the screen does, with a short search. `records` comes from `openLoft`. */
export async function layOut(records, scope, rollId, { split = false, turn = [], ms = 0, ...options } = {}) {
  const found = await records.read('panelsToPlan', scope);
  const panels = found.panels.map((panel) =>
    turn.includes(panel.id) ? { ...panel, freeToTurn: !panel.freeToTurn } : panel,
  );
  const rolls = await records.read(
    'rollsToPlan',
    panels.map(({ id }) => id),
  );
  const roll = rolls.find(({ id }) => id === rollId);
  const planning = new Planning({ rectangles: ms, shapes: ms });
  await planning.plan({
    panels,
    roll,
    spare: split ? spareRolls(roll, rolls, { panels, options: { ...PLAIN, ...options } }) : [],
    options: { ...PLAIN, ...options },
  });
  expect(planning.failed).toBe(false);

  async function save({ confirm = false } = {}) {
    const command = planning.saving(turn);
    const outcome = await records.database.run(command);
    return confirm && outcome.kind === 'question'
      ? records.database.run(command, { [questionKey(outcome.question)]: 'yes' })
      : outcome;
  }
  return { planning, parts: planning.parts, room: roll.room, save };
}

/** Saves a plan that must go through, and gives its id. */
export async function plan(records, scope, rollId, options?) {
  const outcome = await (await layOut(records, scope, rollId, options)).save({ confirm: true });
  if (outcome.kind !== 'done') throw new Error(JSON.stringify(outcome));
  return outcome.value[0];
}
