/** Told the share of a job that is done. It throws to cancel the job, and can make it wait. */
export type Progress = (share: number) => void | Promise<void>;

export const between =
  (progress: Progress | undefined, from: number, to: number): Progress =>
  (share) =>
    progress?.(from + share * (to - from));

export interface ExportOptions {
  /** From 0 to 1, after every slice. */
  onProgress?: (share: number) => void;
  /** Once it aborts, the export rejects. */
  signal?: AbortSignal;
}

/** Gives a function to call with the number of records in each slice of an export. */
export function countingTo(total: number, { onProgress, signal }: ExportOptions) {
  let done = 0;
  return (records: number): void => {
    if (signal?.aborted) throw new Error('The export was cancelled.');
    done += records;
    onProgress?.(total ? done / total : 1);
  };
}
