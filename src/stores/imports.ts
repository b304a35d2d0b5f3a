import { takenCodes } from '../data/queries/panels';
import { rollsByLabel } from '../data/queries/sheets';
import { Live } from './live';
import type { Loft } from './loft';

export { takeStockList } from '../data/commands/stockList';

/** A deep comparison of two sets takes quadratic time. */
const sameKeys = (a: unknown, b: unknown) =>
  a instanceof Set && b instanceof Set && a.size === b.size && [...a].every((key) => b.has(key));

export const liveCodes = ({ liveQueries }: Loft, projectId: string) =>
  new Live(takenCodes(projectId), liveQueries, sameKeys);

export const liveRollsByLabel = ({ liveQueries }: Loft) => new Live(rollsByLabel(), liveQueries);
