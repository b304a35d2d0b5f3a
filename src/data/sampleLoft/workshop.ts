import { addDays, dayOf, daysBetween, startOf, weekOf } from '../../domain/days';
import { lengthOf, mm } from '../../domain/lengths';
import { questionKey } from '../../domain/outcome';
import type { Day, ProjectDraft } from '../../domain/records';
import type { Shape } from '../../domain/shape';
import type { Maker } from '../../patterns/assembly';
import type { PartCloth } from '../../domain/assemblies';
import { addPanels, addProject, saveAssembly } from '../commands';
import type { Database } from '../database';
import { panelsToPlan } from '../queries/plans';
import type { Command } from '../transaction';

const HOUR_MS = 3_600_000;
export const [MON, TUE, WED, THU, FRI] = [0, 1, 2, 3, 4] as const;

/** A code, a width and a length in inches, and an outline unless it is a rectangle. */
type Piece = [code: string, width: number, length: number, shape?: Shape];

type Job = Pick<ProjectDraft, 'name' | 'type' | 'clientLabel'> & Partial<ProjectDraft>;

/** Works in the sample loft on past days, in figures that are round in the loft's own units. */
export class Workshop {
  readonly metric: boolean;
  readonly today: Day;
  private readonly monday: Day;

  constructor(
    readonly database: Database,
    private readonly now: number,
    private readonly setClock: (moment: number) => void,
  ) {
    this.metric = database.settings.unitSystem === 'metric';
    this.today = dayOf(now);
    this.monday = weekOf(this.today)[0] ?? this.today;
  }

  size = (inches: number) =>
    this.metric ? lengthOf(Math.round(inches * 2.54), 'cm') : lengthOf(inches, 'in');

  allowance = (inches: number) => (this.metric ? mm(5 * Math.round(inches * 5.08)) : lengthOf(inches, 'in'));

  stock = (amount: number) => lengthOf(amount, this.metric ? 'm' : 'yd');

  /** This week's five days of work are fitted into the days that it has had so far. */
  day(weeksAgo: number, weekday: number): Day {
    const lastSoFar = weeksAgo ? FRI : Math.min(FRI, daysBetween(this.monday, this.today));
    return addDays(this.monday, Math.round((weekday * lastSoFar) / FRI) - 7 * weeksAgo);
  }

  goTo(weeksAgo: number, weekday: number): void {
    this.setClock(Math.min(this.now, +startOf(this.day(weeksAgo, weekday)) + (9 + weekday) * HOUR_MS));
  }

  /** Takes the first answer to each question. */
  async run<Value>(command: Command<Value>, answers = {}): Promise<Value> {
    const outcome = await this.database.run(command, answers);
    if (outcome.kind === 'refused') throw new Error(outcome.message);
    if (outcome.kind === 'done') return outcome.value;
    const { question } = outcome;
    return this.run(command, { ...answers, [questionKey(question)]: question.choices[0]?.value });
  }

  addJob = (job: Job, options?: { isQuote: boolean }) =>
    this.run(
      addProject({ luff: null, foot: null, leech: null, dueDate: null, notes: null, ...job }, options),
    );

  addPieces(projectId: string, rollId: string | null, pieces: Piece[]) {
    const drafts = pieces.map(([code, width, length, shape = null]) => ({
      code,
      width: this.size(width),
      length: this.size(length),
      seamAllowance: this.database.settings.defaultSeamAllowance,
      shape,
      freeToTurn: false,
      notes: null,
      rollId,
    }));
    return this.run(addPanels(projectId, drafts));
  }

  /** Saves what a maker makes, with every part on one cloth. */
  make<Inputs>(
    projectId: string,
    maker: { kind: string; title: string; make: Maker<Inputs> },
    inputs: Inputs,
    cloth: PartCloth,
  ) {
    const everyPart = <Value>(value: Value) => ({
      body: value,
      patches: value,
      pockets: value,
      tapes: value,
    });
    const system = this.database.settings.unitSystem;
    const made = maker.make(inputs, { clothWidths: everyPart(cloth.width), system });
    const { kind, title } = maker;
    return this.run(saveAssembly({ projectId, kind, title, inputs, made, cloths: everyPart(cloth) }));
  }

  markedIn = async (projectId: string) => (await this.database.read(panelsToPlan({ projectId }))).panels;
}
