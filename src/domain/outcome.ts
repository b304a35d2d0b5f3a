export const SAVE_FAILED = "Couldn't save, try again";

export interface Choice<Value extends string = string> {
  label: string;
  value: Value;
  tone?: 'danger';
}

/** Something that the person has to decide before a command can go on. */
export interface Question<Value extends string = string> {
  title: string;
  message: string;
  choices: Choice<Value>[];
}

/** Keyed by the question's words, so that an answer lapses when the facts behind it change. */
export type Answers = Readonly<Record<string, string>>;

export const questionKey = ({ title, message }: Question) => `${title}\n${message}`;

export interface Done<Value> {
  kind: 'done';
  value: Value;
  /** What happened, in a few words. */
  message: string | null;
  warnings: string[];
  /** Hand this to `undo`. Null when the command cannot be undone. */
  undoToken: number | null;
}

export interface Refused {
  kind: 'refused';
  message: string;
  detail?: string;
  /** The field of the draft that is at fault. */
  field?: string;
}

/** Unless it is `done`, nothing has changed. */
export type Outcome<Value> = Done<Value> | Refused | { kind: 'question'; question: Question };
