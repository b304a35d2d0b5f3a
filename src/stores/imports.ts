import { takenCodes } from '../data/queries/panels';
import { takenLabels } from '../data/queries/sheets';
import type { Query } from '../data/transaction';
import { Live } from './live';
import type { Loft } from './loft';

/** A deep comparison of two sets takes quadratic time. */
const sameKeys = (a: unknown, b: unknown) =>
  a instanceof Set && b instanceof Set && a.size === b.size && [...a].every((key) => b.has(key));

const liveKeys = ({ liveQueries }: Loft, query: Query<Set<string>>) => new Live(query, liveQueries, sameKeys);

export const liveCodes = (loft: Loft, projectId: string) => liveKeys(loft, takenCodes(projectId));

export const liveLabels = (loft: Loft) => liveKeys(loft, takenLabels());
