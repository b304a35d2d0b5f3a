import { crc32 } from 'node:zlib';
import { backupOf } from '../../test/records/files';
import { checksumOf, readBackup } from './backup';

const image = Uint8Array.from({ length: 200 }, (_, index) => index);
const faultOf = (file) => readBackup(file).catch(({ fault }) => fault);

test('reads back what was written, wherever it lies in a buffer', async () => {
  const file = await backupOf(image, 1_799_000_000_123);
  const shifted = Uint8Array.of(9, ...file).subarray(1);
  expect(await readBackup(shifted)).toEqual({ madeAt: 1_799_000_000_123, image, checksum: crc32(image) });
});

test('the checksum is the usual CRC-32, across the pieces that it is taken in', async () => {
  const bytes = new Uint8Array(2_500_000).fill(7);
  const shares = [];
  expect(await checksumOf(bytes, (share) => shares.push(share))).toBe(crc32(bytes));
  expect(shares).toHaveLength(3);
});

test('an image of several pieces is written whole', async () => {
  const large = Uint8Array.from({ length: 2_500_000 }, (_, index) => index % 251);
  expect(Buffer.compare((await readBackup(await backupOf(large))).image, large)).toBe(0);
});

test('a file cut short anywhere is incomplete', async () => {
  const file = await backupOf(image);
  for (let length = 0; length < file.length; length++)
    expect(await faultOf(file.slice(0, length))).toBe('short');
});

test('every flipped bit is noticed, and so is an added byte', async () => {
  const file = await backupOf(image);
  for (let bit = 0; bit < file.length * 8; bit++) {
    const flipped = file.slice();
    flipped[bit >> 3] ^= 1 << (bit & 7);
    expect(await faultOf(flipped)).toBe(bit < 16 * 8 ? 'foreign' : 'altered');
  }
  expect(await faultOf(Uint8Array.of(...file, 0))).toBe('altered');
});

test('a later format is newer, not damaged', async () => {
  const file = await backupOf(image);
  const header = new DataView(file.buffer);
  header.setUint32(20, 2);
  header.setUint32(16, crc32(file.subarray(20, 40)));
  expect(await faultOf(file)).toBe('newer');
});
