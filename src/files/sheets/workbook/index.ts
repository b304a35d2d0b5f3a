import type { Progress } from '../../../longWork';
import { Refusal } from '../../input';
import type { Grid } from '../grid';
import { openArchive } from './archive';
import { readOds } from './ods';
import { readXlsx } from './xlsx';

/** The sheets of an `.xlsx` or `.ods` file that hold anything. Import this only when one is opened. */
export async function readWorkbook(bytes: Uint8Array, progress?: Progress): Promise<Grid[]> {
  const archive = await openArchive(bytes, progress);
  const read = archive.has('_rels/.rels') ? readXlsx : archive.has('content.xml') ? readOds : undefined;
  const sheets = await read?.(archive);
  if (!sheets)
    throw new Refusal(
      'This is not an .xlsx or .ods workbook, or it has a password. Save it as one of those, or as CSV.',
    );
  return sheets;
}
