import { formatDay } from '../domain/days';
import { chosenOf, describeLength, type PricedCloth } from '../domain/estimates';
import { formatCount, formatNeed, formatSize, formatStock, NM_PER, type UnitSystem } from '../domain/lengths';
import type { Orders } from '../domain/orders';
import type { Day } from '../domain/records';
import { countOf, joined, nameSome } from '../domain/text';

type Order = Orders['orders'][number];

/** `6 yd of Stamoid Top, white`. */
export function orderTitle({ length, name }: Order, system: UnitSystem): string {
  const unit = system === 'metric' ? 'm' : 'yd';
  return `${length / NM_PER[unit]} ${unit} of ${name}`;
}

export const orderDetail = ({ width, dyeLots }: Order, system: UnitSystem) =>
  joined([
    `${formatSize(width, system)} wide`,
    dyeLots.length > 0 && `To match ${dyeLots.length > 1 ? 'lots' : 'lot'} ${nameSome(dyeLots, Infinity)}`,
  ]);

export const lowDetail = ({ width, free }: Orders['low'][number], system: UnitSystem) =>
  joined([`${formatSize(width, system)} wide`, free ? `${formatStock(free, system)} free` : 'None free']);

interface JobWithoutRoll {
  name: string;
  panelCount: number;
  /** How many of those have a roll that is too narrow for them. */
  tooWide: number;
  quoted: PricedCloth[] | null;
}

export const withoutRollDetail = ({ panelCount, tooWide, quoted }: JobWithoutRoll, system: UnitSystem) =>
  joined([
    countOf(panelCount, 'panel'),
    tooWide > 0 && `${formatCount(tooWide)} too wide for the roll`,
    quoted && `Quoted on ${quoted.map((cloth) => describeLength(chosenOf(cloth), system)).join('; ')}`,
  ]);

/** The list as plain text, for a message. */
export function orderText(
  { orders, low, withoutRoll }: Orders & { withoutRoll: JobWithoutRoll[] },
  today: Day,
  system: UnitSystem,
): string {
  const section = (title: string, lines: string[]) => (lines.length ? [[title, ...lines].join('\n')] : []);
  return [
    `Cloth to order, ${formatDay(today)}`,
    ...orders.flatMap((order) =>
      section(orderTitle(order, system), [
        orderDetail(order, system),
        ...order.jobs.map((job) => `For ${job.projectName}: ${formatNeed(job.length, system)}`),
      ]),
    ),
    ...section(
      'Running low',
      low.map((cloth) => `- ${cloth.name}: ${lowDetail(cloth, system)}`),
    ),
    ...section(
      'No roll yet',
      withoutRoll.map((job) => `- ${job.name}: ${withoutRollDetail(job, system)}`),
    ),
  ].join('\n\n');
}
