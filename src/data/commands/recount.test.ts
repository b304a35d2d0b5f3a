import { mm } from '../../domain/lengths';
import { openLoft, rollDraft } from '../../../test/loft';

let loft, a, b, c;

beforeEach(async () => {
  loft = await openLoft();
  [a, b, c] = (
    await loft.must(
      'addRolls',
      ['A', 'B', 'C'].map((label) => rollDraft({ label })),
    )
  ).value;
});

const count = (rollId, lengthMm, more) => ({ rollId, length: mm(lengthMm), ...more });
const remaining = (...ids) => Promise.all(ids.map(async (id) => (await loft.roll(id)).remainingLength / 1e6));

test('a count books each roll, says what changed and who is short, and is undone as one', async () => {
  await loft.must('setHold', b, await loft.addProject({ name: 'Heron jib' }), mm(9000));
  const done = await loft.must('recountRolls', [
    count(a, 10_000),
    count(b, 8500),
    count(c, 11_000, { raiseOriginal: true }),
  ]);
  expect(done).toMatchObject({
    message: '3 rolls counted',
    warnings: ['Heron jib is short of 0.50 m on B'],
    value: {
      same: 1,
      changed: [
        { label: 'B', was: mm(10_000), now: mm(8500) },
        { label: 'C', was: mm(10_000), now: mm(11_000) },
      ],
    },
  });
  expect(await loft.statement(a)).toMatchObject([{ note: 'Stock count', delta: 0, balance: mm(10_000) }]);
  expect(await loft.statement(b)).toMatchObject([{ reason: 'Manual', delta: mm(-1500), balance: mm(8500) }]);
  expect(await loft.roll(b)).toMatchObject({ freeEnd: 0, countedAtEntry: 1 });
  expect(await loft.roll(c)).toMatchObject({ originalLength: mm(11_000), remainingLength: mm(11_000) });
  await loft.must('undo', done.undoToken);
  expect(await remaining(a, b, c)).toEqual([10_000, 10_000, 10_000]);
});

test('a refused figure names its roll, and none is booked', async () => {
  const before = loft.dump();
  expect(await loft.run('recountRolls', [count(a, 9000), count(b, 10_001)])).toMatchObject({
    message: 'Must be between 0 and the original length, 10.00 m',
    detail: 'Roll B',
  });
  expect((await loft.run('recountRolls', [count(a, 9000), count(a, 8000)])).message).toBe(
    'A is counted twice',
  );
  expect((await loft.run('recountRolls', [count(a, 9000), count('gone', 1)])).kind).toBe('refused');
  expect((await loft.run('recountRolls', [count(a, 0), count(b, 1.8)])).question).toMatchObject({
    title: 'Only 1.8 mm of cloth?',
    message: expect.stringContaining('very little for B.'),
  });
  expect(loft.dump()).toEqual(before);
});

test('a roll that was cut or deleted after it was measured is left as it is', async () => {
  const counts = [a, b, c].map((id) => count(id, 9500, { onRecord: mm(10_000) }));
  await loft.must('cutPanels', [await loft.addPanel(await loft.addProject(), { rollId: a })]);
  await loft.must('deleteRoll', c);
  expect((await loft.must('recountRolls', counts)).value.outOfDate).toEqual([a, c]);
  expect(await remaining(a, b)).toEqual([8000, 9500]);
});

test('reverting a cut asks about a count that found the roll the same', async () => {
  const panel = await loft.addPanel(await loft.addProject(), { rollId: a });
  await loft.must('cutPanels', [panel]);
  await loft.must('recountRolls', [count(a, 8000)]);
  expect((await loft.run('revertCuts', [panel])).question.title).toBe('A was recounted after this cut');
});

test('500 rolls take as many statements as three', async () => {
  const many = Array.from({ length: 500 }, (_, index) => rollDraft({ label: `R${index}` }));
  const statements = [];
  for (const ids of [[a, b, c], (await loft.must('addRolls', many)).value]) {
    loft.sqlite.onStatement = jest.fn();
    await loft.must(
      'recountRolls',
      ids.map((id) => count(id, 7000)),
    );
    statements.push(loft.sqlite.onStatement.mock.calls.length);
    expect(await remaining(ids.at(-1))).toEqual([7000]);
  }
  expect(statements[1]).toBe(statements[0]);
});
