import { buf as crc32 } from 'crc-32';
import { checkpoint, type Progress } from '../longWork';

// A backup is a header and then the SQLite database, whole. Numbers are big-endian.

const SIGNATURE = Uint8Array.from('Sail Loft backup', (letter) => letter.charCodeAt(0));
const AT = { headerSum: 16, format: 20, madeAt: 24, length: 32, imageSum: 36, image: 40 };
const FORMAT = 1;

const MEGABYTE = 1024 * 1024;
const LARGEST_MB = 250;

const ANOTHER = 'Try another copy, or an earlier backup.';
const FAULTS = {
  large: ['This file is too large', `A backup can be ${LARGEST_MB} MB at most.`],
  foreign: ['This is not a Sail Loft backup', "A backup's name ends in .sailloft."],
  short: ['This backup is incomplete', `Its end is missing, as when a copy is cut short. ${ANOTHER}`],
  altered: ['This backup has been altered or damaged', `It no longer matches its checksum. ${ANOTHER}`],
  unsound: ['The records in this backup are damaged', 'Try an earlier backup.'],
  upgrade: [
    'This version could not update the backup',
    'The file is whole. Keep it, and restore it once Sail Loft has been updated.',
  ],
  newer: ['This backup is from a newer version', 'Update Sail Loft, then restore it.'],
} as const;

export class BadBackup extends Error {
  readonly detail: string;

  constructor(readonly fault: keyof typeof FAULTS) {
    super(FAULTS[fault][0]);
    this.detail = FAULTS[fault][1];
  }
}

export interface Backup {
  madeAt: number;
  /** The bytes of a SQLite database. */
  image: Uint8Array;
  checksum: number;
}

export const isTooLarge = (bytes: number) => bytes > LARGEST_MB * MEGABYTE;

/** Works a megabyte at a time, so that the screen stays responsive. */
async function inPieces(
  bytes: Uint8Array,
  take: (piece: Uint8Array, at: number) => void,
  progress?: Progress,
) {
  for (let at = 0; at < bytes.length; at += MEGABYTE) {
    await checkpoint(progress, at / bytes.length);
    take(bytes.subarray(at, at + MEGABYTE), at);
  }
}

export async function checksumOf(bytes: Uint8Array, progress?: Progress): Promise<number> {
  let sum = 0;
  await inPieces(bytes, (piece) => (sum = crc32(piece, sum)), progress);
  return sum >>> 0;
}

/** Copies the bytes into a new buffer, leaving `room` bytes free at its start. */
export async function copyOf(bytes: Uint8Array, room = 0): Promise<Uint8Array> {
  const copy = new Uint8Array(room + bytes.length);
  await inPieces(bytes, (piece, at) => copy.set(piece, room + at));
  return copy;
}

const headerSumOf = (file: Uint8Array) => crc32(file.subarray(AT.format, AT.image)) >>> 0;

export async function writeBackup({ madeAt, image, checksum }: Backup): Promise<Uint8Array> {
  const file = await copyOf(image, AT.image);
  const header = new DataView(file.buffer);
  file.set(SIGNATURE);
  header.setUint32(AT.format, FORMAT);
  header.setFloat64(AT.madeAt, madeAt);
  header.setUint32(AT.length, image.length);
  header.setUint32(AT.imageSum, checksum);
  header.setUint32(AT.headerSum, headerSumOf(file));
  return file;
}

/** Checks every byte of the file, and throws `BadBackup` if anything is wrong. */
export async function readBackup(file: Uint8Array, progress?: Progress): Promise<Backup> {
  if (file.subarray(0, SIGNATURE.length).some((byte, at) => byte !== SIGNATURE[at]))
    throw new BadBackup('foreign');
  if (file.length < AT.image) throw new BadBackup('short');

  const header = new DataView(file.buffer, file.byteOffset, AT.image);
  if (header.getUint32(AT.headerSum) !== headerSumOf(file)) throw new BadBackup('altered');
  if (header.getUint32(AT.format) > FORMAT) throw new BadBackup('newer');

  const image = file.subarray(AT.image);
  if (image.length < header.getUint32(AT.length)) throw new BadBackup('short');
  const checksum = await checksumOf(image, progress);
  const madeAt = new Date(header.getFloat64(AT.madeAt)).getTime();
  if (checksum !== header.getUint32(AT.imageSum) || Number.isNaN(madeAt)) throw new BadBackup('altered');
  return { madeAt, image, checksum };
}
