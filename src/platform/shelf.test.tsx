import { Directory, File, Paths } from 'expo-file-system';
import { listShelf, putOnShelf, readDatabaseFile, readFromShelf, takeOffShelf } from './shelf';

// The file system is jest-expo's, in memory.

beforeEach(() => new Directory(Paths.document).create({ idempotent: true }));
afterEach(() => jest.restoreAllMocks());

it('keeps, replaces and removes files', async () => {
  await putOnShelf('a', Uint8Array.of(1));
  await putOnShelf('a', Uint8Array.of(2, 3));
  expect(await listShelf()).toEqual(['a']);
  expect([...(await readFromShelf('a'))]).toEqual([2, 3]);
  await takeOffShelf('a');
  expect(await listShelf()).toEqual([]);
});

it('keeps nothing of a file that was written only in part', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    return write.call(this, bytes.slice(1));
  });
  await expect(putOnShelf('b', Uint8Array.of(1, 2))).rejects.toThrow('full');
  expect(await listShelf()).toEqual([]);
});

it("reads a file in expo-sqlite's folder", async () => {
  expect(await readDatabaseFile('loft.db')).toBeNull();
  new Directory(Paths.document, 'SQLite').create();
  await new File(Paths.document, 'SQLite', 'loft.db').write(Uint8Array.of(7));
  expect([...(await readDatabaseFile('loft.db'))]).toEqual([7]);
});
