import { questionKey, type Answers, type Outcome, type Question, type Refused } from '../domain/outcome';
import type { Settings } from '../domain/records';
import type { Db } from './connection';

/** Unwinds a command so that it rolls back. Callers only ever see the outcome that it carries. */
export class Halt extends Error {
  constructor(readonly outcome: Exclude<Outcome<never>, { kind: 'done' }>) {
    super(outcome.kind);
  }
}

export function refuse(message: string, about: Pick<Refused, 'detail' | 'field'> = {}): never {
  throw new Halt({ kind: 'refused', message, ...about });
}

/** Refuses with the first of a draft's problems, if it has any. */
export function refuseProblems(problems: Partial<Record<string, string>>, detail?: string): void {
  for (const [field, message] of Object.entries(problems)) if (message) refuse(message, { field, detail });
}

/** What a command works with, inside its one transaction. */
export class Transaction {
  message: string | null = null;
  undoable = false;
  /** Set when panels go back to Marked, whose jobs do not have to join the line again. */
  keepsPlaces = false;
  readonly warnings: string[] = [];

  constructor(
    readonly db: Db,
    public settings: Settings,
    readonly now: number,
    readonly newId: () => string,
    private readonly answers: Answers,
  ) {}

  get system() {
    return this.settings.unitSystem;
  }

  /** The person's answer. Until there is one the command halts, to be run again from the start. */
  ask<Value extends string>(question: Question<Value>): Value {
    const answer = this.answers[questionKey(question)];
    const choice = question.choices.find(({ value }) => value === answer);
    if (!choice) throw new Halt({ kind: 'question', question });
    return choice.value;
  }

  confirm(title: string, sentences: (string | false)[], label: string, tone?: 'danger'): void {
    this.ask({
      title,
      message: sentences.filter(Boolean).join(' '),
      choices: [{ label, value: 'yes', tone }],
    });
  }

  report(message: string): void {
    this.message = message;
    this.undoable = false;
  }

  offerUndo(message: string): void {
    this.message = message;
    this.undoable = true;
  }
}

export type Command<Value = void> = (tx: Transaction) => Promise<Value>;

export type Query<Value> = (db: Db, settings: Settings) => Promise<Value>;
