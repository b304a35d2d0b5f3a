import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { safeFileName } from './fileName';
import { pickFile, shareFile } from './files';
import { printHtml } from './print';

// The file system is jest-expo's, in memory. The system's sheets are stand-ins.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ regionCode: 'US' }]) }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function cached(name, content) {
  new Directory(Paths.cache).create({ idempotent: true });
  const file = new File(Paths.cache, name);
  await file.write(content);
  return file;
}

const lastShared = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(() => {
  jest.clearAllMocks();
  printToFileAsync.mockImplementation(({ html }) => cached('made.pdf', html));
});

it.each([
  ['Sloop main.csv', 'Sloop main.csv'],
  ['../<b>A|B*2* 50% #1.pdf', '-b-A-B-2- 50- -1.pdf'],
  ['Main [2027].pdf', 'Main -2027-.pdf'],
  ['.pdf', 'Sail Loft.pdf'],
  [`${'é'.repeat(200)}.csv`, `${'é'.repeat(80)}.csv`],
])('names the file for %s safely', (name, safe) => expect(safeFileName(name)).toBe(safe));

it('gives a picked file its name and size, even when the provider reports no size', async () => {
  const { uri } = await cached('copy.csv', 'a,b');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'list.csv' }] });
  const file = await pickFile();
  expect(file).toMatchObject({ name: 'list.csv', size: 3 });
  expect([...(await file.bytes())]).toEqual([97, 44, 98]);
});

it('picks nothing when the person cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

it('shares the latest content under its name', async () => {
  await shareFile('rolls.csv', 'first and longer', 'text/csv');
  await shareFile('rolls.csv', 'second', 'text/csv');
  expect(lastShared().name).toBe('rolls.csv');
  expect(await lastShared().text()).toBe('second');
  expect(shareAsync.mock.lastCall[1].mimeType).toBe(Platform.OS === 'android' ? 'text/csv' : undefined);
});

it.each([
  ['US', 612],
  ['DK', 595],
  [null, 595],
])('shares a named PDF on the paper of region %s', async (regionCode, width) => {
  getLocales.mockReturnValue([{ regionCode }]);
  await printHtml('<p>Hello</p>', 'Summary');
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width, textZoom: 100 }));
  expect(lastShared().name).toBe('Summary.pdf');
  expect(await lastShared().text()).toBe('<p>Hello</p>');
});

it('opens no sheet once the job is cancelled', async () => {
  const job = new AbortController();
  const printing = printHtml('<p>Hello</p>', 'Summary', job.signal);
  job.abort();
  await printing;
  expect(shareAsync).not.toHaveBeenCalled();
  expect(new File(Paths.cache, 'made.pdf').exists).toBe(false);
});
