import { openLoft } from '../../../test/loft';
import { seedLoft, USUAL } from '../../../test/seededLoft';
import { periodOf } from '../../domain/periods';
import { orderList } from './orders';
import { report } from './report';

// The report and the order list cost what they show, however many years of records lie behind them.

const GROWING = '(panels|cuts|earlier|yardage_adjustments|plan_pieces|projects)';

let loft;

beforeAll(async () => {
  loft = await openLoft();
  await seedLoft(loft.database, { ...USUAL, panels: 400, entries: 0 }, { now: loft.clock.now });
});

async function stepsOf(query) {
  const statements = [];
  loft.sqlite.onStatement = (source, params) => statements.push({ source, params });
  await loft.database.read(query);
  loft.sqlite.onStatement = null;
  const steps = statements.flatMap(({ source, params }) =>
    loft.sqlite.native.prepare(`explain query plan ${source}`).all(...params),
  );
  const reads = steps
    .map(({ detail }) => detail)
    .filter((step) => new RegExp(`^(SCAN|SEARCH) ${GROWING}\\b`).test(step));
  return {
    count: statements.length,
    reads: [...new Set(reads.map((step) => step.replace(/^SEARCH .* (INDEX|KEY) /, '')))].sort(),
  };
}

test.each(['Week', 'Month'])('the report of a %s reads only its own days', async (span) => {
  expect(await stepsOf(report(periodOf(span, '2027-01-06'), '2027-01-06'))).toEqual({
    count: 4,
    reads: [
      'cuts_by_batch (batch_id=?)',
      'cuts_by_day (cut_at>? AND cut_at<?)',
      'panels_by_cut_day (cut_at>? AND cut_at<?)',
      'panels_by_sewn_day (sewn_at>? AND sewn_at<?)',
      'projects_by_finish (finished_at>? AND finished_at<?)',
      'projects_due (is_quote=? AND due_date>? AND due_date<?)',
    ],
  });
});

test('the order list reads only open jobs and uncut panels', async () => {
  expect(await stepsOf(orderList())).toEqual({
    count: 5,
    reads: [
      'panels_by_roll (roll_id=? AND cut_at=?)',
      'panels_by_status (project_id=? AND status=?)',
      'projects_by_status (is_quote=? AND status=?)',
      'sqlite_autoindex_plan_pieces_1 (id=?) LEFT-JOIN',
      'sqlite_autoindex_projects_1 (id=?)',
    ],
  });
});
