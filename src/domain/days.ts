import type { Day } from './records';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MS_PER_DAY = 86_400_000;

const pad = (value: number, digits = 2) => String(value).padStart(digits, '0');

/** The day on the device's calendar. */
export function dayOf(moment: Date | number): Day {
  const date = new Date(moment);
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

/** With a time and no zone, the text is read as local; a bare date would be read as UTC. */
export const startOf = (day: Day) => new Date(`${day}T00:00:00`);

export const isDay = (text: string) => /^\d{4}-\d\d-\d\d$/.test(text) && dayOf(startOf(text)) === text;

export const daysBetween = (from: Day, to: Day) =>
  Math.round((Date.parse(to) - Date.parse(from)) / MS_PER_DAY);

export const addDays = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * MS_PER_DAY).toISOString().slice(0, 10);

export const weekdayOf = (day: Day) => WEEKDAYS[startOf(day).getDay()] ?? '';

/** Monday to Sunday. */
export function weekOf(day: Day): Day[] {
  const sinceMonday = (startOf(day).getDay() + 6) % 7;
  return WEEKDAYS.map((_, index) => addDays(day, index - sinceMonday));
}

/** `14 Mar 2027`: with the month in letters, no one has to guess the order. */
export function formatDay(day: Day): string {
  const date = startOf(day);
  return `${date.getDate()} ${MONTHS[date.getMonth()]} ${date.getFullYear()}`;
}

export function formatMoment(moment: number): string {
  const date = new Date(moment);
  return `${formatDay(dayOf(date))}, ${pad(date.getHours())}:${pad(date.getMinutes())}`;
}

export function formatDue(due: Day, today: Day): string {
  const days = daysBetween(today, due);
  if (days < 0) return `${-days} ${days === -1 ? 'day' : 'days'} overdue`;
  if (days < 2) return days === 0 ? 'Due today' : 'Due tomorrow';
  return days <= 7 ? `Due in ${days} days` : `Due ${formatDay(due)}`;
}
