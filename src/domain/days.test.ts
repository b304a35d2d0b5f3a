import { execFileSync } from 'node:child_process';
import { formatDue, isDay, weekOf } from './days';

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
  'a due date is the same day in %s',
  (TZ) => {
    const script = `
    const { addDays, dayOf, formatDay, startOf } = require('./src/domain/days.ts');
    console.log(formatDay('2027-09-05'), dayOf(startOf('2027-09-05')), addDays('2027-09-04', 2));`;
    const printed = execFileSync(process.execPath, ['--import', 'tsx', '-e', script], {
      env: { ...process.env, TZ },
    });
    expect(String(printed).trim()).toBe('5 Sep 2027 2027-09-05 2027-09-06');
  },
);

test('only real days are days', () => {
  expect(['2028-02-29', '2027-02-29', '2027-2-1', ''].map(isDay)).toEqual([true, false, false, false]);
});

test('a week runs from Monday', () => {
  expect(weekOf('2027-01-03')).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

test.each([
  ['2027-01-05', '1 day overdue'],
  ['2027-01-06', 'Due today'],
  ['2027-01-07', 'Due tomorrow'],
  ['2027-01-13', 'Due in 7 days'],
  ['2027-01-14', 'Due 14 Jan 2027'],
])('%s is "%s" on 6 January', (due, words) => expect(formatDue(due, '2027-01-06')).toBe(words));
