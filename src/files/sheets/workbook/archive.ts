import { TextDecoder } from '@exodus/bytes/encoding.js';
import { sumBy } from 'es-toolkit/math';
import { Inflate, Unzip, UnzipPassThrough, unzipSync } from 'fflate';
import { SaxesParser } from 'saxes';
import { between, countingTo, type Progress } from '../../../longWork';
import { Refusal } from '../../input';

const LARGEST_UNPACKED_MB = 50;
const DEFLATED = 8;
/** These unpack to a megabyte at most. */
const PACKED_PER_STEP = 1024;
const BYTES_PER_STEP = 8192;
const IS_READ = /\.(xml|rels)$/i;

export const damaged = () =>
  new Refusal('This workbook is damaged. Open it in a spreadsheet, and save it again.');

export type Attributes = Partial<Record<string, string>>;

/** Elements are named without their prefix, which differs from one program to the next. */
export interface XmlReader {
  open?(name: string, attributes: Attributes): void;
  text?(text: string): void;
  close?(name: string): void;
}

export interface Archive {
  has(path: string): boolean;
  /** Streams one part through `reader`. */
  read(path: string, reader: XmlReader): Promise<void>;
}

/** Hands a part over still packed, so that it can be unpacked in steps when its turn comes. */
class StillPacked extends UnzipPassThrough {
  static override compression = DEFLATED;
}

function* slicesOf(bytes: Uint8Array, size: number) {
  for (let at = 0; at < bytes.length; at += size) yield bytes.subarray(at, at + size);
}

function parserFor(reader: XmlReader) {
  const parser = new SaxesParser({ position: false });
  const local = (name: string) => name.slice(name.indexOf(':') + 1);
  parser.on('opentag', ({ name, attributes }) => reader.open?.(local(name), attributes as Attributes));
  parser.on('closetag', ({ name }) => reader.close?.(local(name)));
  parser.on('text', (text) => reader.text?.(text));
  parser.on('cdata', (text) => reader.text?.(text));
  return parser;
}

/** The libraries throw plain errors for a broken archive or broken XML. */
function orDamaged<Result>(step: () => Result): Result {
  try {
    return step();
  } catch (error) {
    throw error instanceof Refusal ? error : damaged();
  }
}

/** The unpacked size of each XML part, from the archive's index. Nothing is unpacked. */
function sizesIn(bytes: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (IS_READ.test(name)) sizes.set(name.toLowerCase(), originalSize);
      return false;
    },
  });
  return sizes;
}

/** Opens the zip archive that a workbook is. Its pictures are never unpacked, and do not count towards the limit. */
export async function openArchive(bytes: Uint8Array, progress?: Progress): Promise<Archive> {
  const sizes = orDamaged(() => sizesIn(bytes));
  const total = sumBy([...sizes.values()], (size) => size);
  if (total > LARGEST_UNPACKED_MB * 2 ** 20)
    throw new Refusal(
      `This workbook unpacks to more than ${LARGEST_UNPACKED_MB} MB. Save the list in a workbook of its own, or as CSV.`,
    );

  const parts = new Map<string, { deflated: boolean; pieces: Uint8Array[] }>();
  const unzip = new Unzip((file) => {
    if (!IS_READ.test(file.name)) return;
    const pieces: Uint8Array[] = [];
    parts.set(file.name.toLowerCase(), { deflated: file.compression === DEFLATED, pieces });
    file.ondata = (error, piece) => {
      if (error) throw error;
      pieces.push(piece);
    };
    file.start();
  });
  unzip.register(StillPacked);
  const scanned = countingTo(bytes.length, between(progress, 0, 0.05));
  for (const slice of slicesOf(bytes, BYTES_PER_STEP)) {
    orDamaged(() => unzip.push(slice));
    await scanned(slice.length);
  }

  const parsed = countingTo(total, between(progress, 0.05, 1));
  async function read(path: string, reader: XmlReader) {
    const key = path.toLowerCase();
    const part = parts.get(key);
    let left = sizes.get(key);
    if (!part || left === undefined) throw damaged();
    // A part is read once, or many sheets could point at one large part.
    parts.delete(key);
    const [parser, utf8] = [parserFor(reader), new TextDecoder()];
    const unpacked: Uint8Array[] = [];
    const inflate = new Inflate((piece) => void unpacked.push(piece));
    for (const packed of part.pieces.flatMap((piece) => [...slicesOf(piece, PACKED_PER_STEP)])) {
      orDamaged(() => (part.deflated ? inflate.push(packed) : unpacked.push(packed)));
      // An index that understates a part's size must not get round the limit.
      left -= sumBy(unpacked, (piece) => piece.length);
      if (left < 0) throw damaged();
      for (const slice of unpacked.splice(0).flatMap((piece) => [...slicesOf(piece, BYTES_PER_STEP)])) {
        orDamaged(() => parser.write(utf8.decode(slice, { stream: true })));
        await parsed(slice.length);
      }
    }
    if (left > 0) throw damaged();
    orDamaged(() => parser.close());
  }
  return { has: (path) => parts.has(path.toLowerCase()), read };
}
