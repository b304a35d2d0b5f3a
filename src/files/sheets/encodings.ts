import { tidyLine } from '../../domain/text';
import { decode, isGarbled } from '../input';

/** What spreadsheets save in when they do not use Unicode, commonest first. */
export const ENCODINGS = [
  { name: 'Windows-1252', usedFor: 'Western Europe and the Americas' },
  { name: 'Macintosh', usedFor: 'Older Excel for Mac' },
  { name: 'Windows-1250', usedFor: 'Central Europe' },
  { name: 'Windows-1257', usedFor: 'Baltic' },
  { name: 'Windows-1251', usedFor: 'Cyrillic' },
  { name: 'Windows-1253', usedFor: 'Greek' },
  { name: 'Windows-1254', usedFor: 'Turkish' },
  { name: 'Windows-874', usedFor: 'Thai' },
  { name: 'GB18030', usedFor: 'Simplified Chinese' },
  { name: 'Big5', usedFor: 'Traditional Chinese' },
  { name: 'Shift_JIS', usedFor: 'Japanese' },
  { name: 'EUC-KR', usedFor: 'Korean' },
  { name: 'UTF-16LE', usedFor: 'Unicode without its mark' },
] as const;

/** The file's first cell that is not plain ASCII, as each encoding reads it, for a person to judge by. */
export function samplesOf(bytes: Uint8Array): (string | undefined)[] {
  const first = bytes.findIndex((byte) => byte > 127);
  const around = bytes.subarray(Math.max(0, first - 16), first < 0 ? 0 : first + 32);
  return ENCODINGS.map(({ name }) => {
    const cells = name === 'UTF-16LE' ? [] : decode(around, name).split(/[,;"\t\r\n]/);
    const cell = cells.find((text) => /[^ -~]/.test(text));
    return cell && !isGarbled(cell) ? tidyLine(cell) : undefined;
  });
}
