import { sumBy } from 'es-toolkit/math';
import { Refusal } from '../../input';
import { type Grid, type Line, MOST_COLUMNS, MOST_LINES } from '../grid';

/** A few bytes can repeat or merge a cell a million times, so the unpacked size alone does not bound the work. */
const MOST_CELLS = 5_000_000;
/** A long text counts as several cells. */
const sizeOf = (cell: string) => 1 + Math.floor(cell.length / 50);

/** A stored number, written so that no reader takes its decimals for thousands. */
export const figureOf = (value: number) => String(Number(value.toPrecision(12))).replace(/\.\d{3}$/, '$&0');

/** Rows count from 1 and columns from 0, and both ends are included. */
export interface Merge {
  column: number;
  top: number;
  bottom: number;
}

/** Gathers the sheets of one workbook. */
export class SheetBuilder {
  readonly sheets: Grid[] = [];
  private lines = new Map<number, Line>();
  private merges: Merge[] = [];
  private hiddenColumns = new Set<number>();
  private cellCount = 0;

  private count(cells: number) {
    this.cellCount += cells;
    if (this.cellCount > MOST_CELLS)
      throw new Refusal(
        'This workbook has too many cells. Save the list in a workbook of its own, or as CSV.',
      );
  }

  /** One line past the limit is kept, so that the sheet is refused only if it is the one chosen. */
  addLine(number: number, sparse: readonly (string | undefined)[], hidden: boolean, repeats = 1): void {
    if (!sparse.some(Boolean)) return;
    const cells = Array.from(sparse, (cell) => cell ?? '');
    const size = sumBy(cells, sizeOf);
    for (let row = number; row < number + repeats && this.lines.size <= MOST_LINES; row++) {
      this.count(size);
      this.lines.set(row, { number: row, cells, hidden });
    }
  }

  hideColumns(first: number, count: number): void {
    for (let column = Math.max(0, first); column < Math.min(first + count, MOST_COLUMNS); column++)
      this.hiddenColumns.add(column);
  }

  merge(merge: Merge): void {
    if (merge.bottom > merge.top) this.merges.push(merge);
  }

  endSheet(name: string, hidden: boolean): void {
    const lines = [...this.lines.values()];
    const last = lines.at(-1)?.number ?? 0;
    for (const { column, top, bottom } of this.merges) {
      const text = this.lines.get(top)?.cells[column];
      for (let row = top + 1; text && row <= Math.min(bottom, last); row++) {
        this.count(sizeOf(text));
        const line = this.lines.get(row);
        if (line) (line.merged ??= [])[column] = text;
      }
    }
    if (lines.length > 0) this.sheets.push({ name, hidden, lines, hiddenColumns: this.hiddenColumns });
    [this.lines, this.merges, this.hiddenColumns] = [new Map<number, Line>(), [], new Set()];
  }
}
