import { CholeskyDecomposition, Matrix } from 'ml-matrix';

type Row = ArrayLike<number>;

/**
 * Prepares to solve `rows · x = wanted` as nearly as can be. `damping` keeps at 0 whatever the rows leave free,
 * such as where a shape lies and which way it faces.
 */
export function leastSquares(rows: readonly Row[], damping: number) {
  const size = rows[0]!.length;
  // Matrix's own product reads every cell through a call, which is many times slower without a JIT.
  const normal = Array.from({ length: size }, () => new Float64Array(size));
  for (const row of rows)
    for (let i = 0; i < size; i++) {
      const value = row[i]!;
      if (value === 0) continue;
      const sums = normal[i]!;
      for (let j = 0; j <= i; j++) sums[j]! += value * row[j]!;
    }
  for (let i = 0; i < size; i++) {
    normal[i]![i]! += damping;
    for (let j = 0; j < i; j++) normal[j]![i] = normal[i]![j]!;
  }
  const factors = new CholeskyDecomposition(new Matrix(normal));

  return {
    solve(wanted: Row): number[] {
      const pull = new Array<number>(size).fill(0);
      rows.forEach((row, index) => {
        const value = wanted[index]!;
        for (let i = 0; i < size; i++) pull[i]! += row[i]! * value;
      });
      return factors.solve(Matrix.columnVector(pull)).getColumn(0);
    },
    /** For each row, the share of an error in it that the solution follows. At 1, no other row checks it. */
    leverages(): number[] {
      const inverse = factors.solve(Matrix.eye(size)).to2DArray();
      return rows.map((row) => {
        let sum = 0;
        for (let i = 0; i < size; i++) if (row[i] !== 0) sum += row[i]! * dotOf(inverse[i]!, row);
        return sum;
      });
    },
  };
}

export function dotOf(a: Row, b: Row): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i]! * b[i]!;
  return sum;
}
