import { Directory, File, Paths } from 'expo-file-system';
import { openLoft } from '../../test/loft';
import { logError, readLog } from './log';

// The file system is jest-expo's, in memory.

const file = () => new File(Paths.document, 'log.txt');

beforeEach(() => {
  new Directory(Paths.document).create({ idempotent: true });
  if (file().exists) file().delete();
});
afterEach(() => jest.restoreAllMocks());

it('keeps what went wrong and where, in a file that a restart reads', () => {
  expect(readLog()).toBe('');
  const measure = (roll) => roll.width;
  try {
    measure(undefined);
  } catch (error) {
    logError('Drawing a screen', error);
  }
  expect(file().textSync()).toMatch(
    /Z Drawing a screen\nTypeError: Cannot read properties: of undefined\n {2}at \w+ log.test.tsx:\d+:\d+\n/,
  );
  file().writeSync('From before\n\n');
  logError('Saving', new Error());
  expect(readLog()).toMatch(/^From before\n\n.* Saving\n/);
});

it("keeps a failed statement's cause, and none of its parameters", async () => {
  const loft = await openLoft();
  loft.sqlite.onStatement = (source) => {
    if (source.startsWith('insert into "projects"')) throw new Error('database or disk is full');
  };
  const notes = 'no such table: heron\n    at Heron (heron.js:1:2)';
  const error = await loft.addProject({ name: 'Heron', notes }).catch((thrown) => thrown);
  expect(error.message).toContain('Heron');
  logError('Saving', error);
  expect(readLog()).toContain('database or disk is full');
  expect(readLog()).not.toMatch(/heron/i);
});

it.each([
  ['a refusal', { kind: 'refused', message: 'Heron is short of 4711 mm' }],
  ['a link', new Error('No screen for sailloft://projects?search=Heron4711')],
  ['a string', 'Heron'],
  ['a cause', new Error('Failed', { cause: new Error('Heron') })],
  [
    'an address',
    Object.assign(new Error('x'), { stack: 'f@http://localhost/Heron/a.js:1:2\n@/Heron:47:11' }),
  ],
])('keeps no name from %s', (_, error) => {
  logError('Opening', error);
  expect(readLog()).toContain('Opening');
  expect(readLog()).not.toMatch(/heron|4711/i);
});

it.each([
  ['Hermes on Android', '    at cut (address at index.android.bundle:1:2345)', 'index.android.bundle:1:2345'],
  ['Hermes on iOS', '    at cut (address at /var/A/Sail Loft.app/main.jsbundle:1:2)', 'main.jsbundle:1:2'],
  ['Safari', 'cut@http://localhost:8080/_expo/index-0a.js:3:4', 'index-0a.js:3:4'],
])('reads a stack from %s', (_, stack, place) => {
  logError('Opening', Object.assign(new Error('Wrong'), { stack }));
  expect(readLog()).toContain(`at cut ${place}`);
});

it('gives no name to a function that has none', () => {
  logError('Opening', Object.assign(new Error('Wrong'), { stack: '    at http://localhost/index.js:3:4' }));
  expect(readLog()).toContain('at ? index.js:3:4');
});

it('drops the oldest entries, whole, to stay small', () => {
  for (let count = 0; count < 200; count++) logError(`Step ${count}`, new Error());
  expect(readLog().length).toBeLessThanOrEqual(32_000);
  expect(readLog()).toMatch(/^\S+Z Step [1-9]\d*\n[^]*Step 199\n/);
});

it('does not throw when the disk is full', () => {
  const write = jest.spyOn(File.prototype, 'writeSync').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  expect(() => logError('Saving', new Error())).not.toThrow();
  expect(write).toHaveBeenCalled();
});
