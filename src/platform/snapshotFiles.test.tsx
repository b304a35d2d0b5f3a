import { Directory, File, Paths } from 'expo-file-system';
import {
  hasSnapshotFile,
  listSnapshotFiles,
  writeSnapshotFile,
  readDatabaseFile,
  readSnapshotFile,
  deleteSnapshotFile,
} from './snapshotFiles';

// The file system is jest-expo's, in memory.

beforeEach(() => new Directory(Paths.document).create({ idempotent: true }));
afterEach(() => jest.restoreAllMocks());

it('keeps, replaces and removes files', async () => {
  await writeSnapshotFile('a', Uint8Array.of(1));
  await writeSnapshotFile('a', Uint8Array.of(2, 3));
  expect(await listSnapshotFiles()).toEqual(['a']);
  expect([await hasSnapshotFile('a'), await hasSnapshotFile('b')]).toEqual([true, false]);
  expect([...(await readSnapshotFile('a'))]).toEqual([2, 3]);
  await deleteSnapshotFile('a');
  expect(await listSnapshotFiles()).toEqual([]);
});

it('keeps nothing of a file that was written only in part', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    return write.call(this, bytes.slice(1));
  });
  await expect(writeSnapshotFile('b', Uint8Array.of(1, 2))).rejects.toThrow('full');
  expect(await listSnapshotFiles()).toEqual([]);
});

it("reads a file in expo-sqlite's folder", async () => {
  expect(await readDatabaseFile('loft.db')).toBeNull();
  new Directory(Paths.document, 'SQLite').create();
  await new File(Paths.document, 'SQLite', 'loft.db').write(Uint8Array.of(7));
  expect([...(await readDatabaseFile('loft.db'))]).toEqual([7]);
});
