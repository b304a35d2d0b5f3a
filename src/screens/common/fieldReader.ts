import { parseAmount } from '../../domain/cloth';
import { nm, readEntry, type DecimalMark, type Length, type LengthEntry } from '../../domain/lengths';

export type FieldOf<Values, Kind> = {
  [Field in keyof Values]: Values[Field] extends Kind ? Field : never;
}[keyof Values] &
  string;

/** Turns what was typed into a draft's values, and collects what is wrong. An unreadable number is NaN. */
export class FieldReader<Values> {
  readonly problems: Record<string, string> = {};

  constructor(
    private readonly values: Values,
    private readonly decimalMark: DecimalMark,
    private readonly labels: Record<string, string>,
  ) {}

  optionalLength(field: FieldOf<Values, LengthEntry>): Length | null {
    const reading = readEntry(this.values[field] as LengthEntry, this.decimalMark);
    return !reading ? null : reading.ok ? reading.length : nm(this.fail(field, reading.error));
  }

  length(field: FieldOf<Values, LengthEntry>): Length {
    return (
      this.optionalLength(field) ?? nm(this.fail(field, `Enter the ${this.labels[field]?.toLowerCase()}`))
    );
  }

  optionalAmount(field: FieldOf<Values, string>): number | null {
    const text = this.values[field] as string;
    if (!text.trim()) return null;
    const reading = parseAmount(text);
    return reading.ok ? reading.value : this.fail(field, reading.error);
  }

  /** Adds the rules' findings. A field that could not be read keeps that as its problem. */
  check(problems: Partial<Record<string, string>>): void {
    for (const [field, problem] of Object.entries(problems)) if (problem) this.fail(field, problem);
  }

  private fail(field: string, problem: string): number {
    this.problems[field] ??= problem;
    return NaN;
  }
}
