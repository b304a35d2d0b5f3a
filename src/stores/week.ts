import { orderList } from '../data/queries/orders';
import { report } from '../data/queries/report';
import type { Period } from '../domain/periods';
import type { Day } from '../domain/records';
import { Live } from './live';
import type { Loft } from './loft';

// These queries are not in the index, so that start-up does not load them.

export const liveOrderList = (loft: Loft) => new Live(orderList(), loft.liveQueries);

export const liveReport = (loft: Loft, period: Period, today: Day) =>
  new Live(report(period, today), loft.liveQueries);
