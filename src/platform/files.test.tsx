import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { printedPage } from '../files/printedPage';
import { safeFileName } from './fileName';
import { clearCachedCopies, pickFile, pickFiles, saveFile, shareFile } from './files';
import { printHtml } from './print';

// The file system is jest-expo's, in memory. The system's sheets are stand-ins.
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

afterEach(() => jest.restoreAllMocks());

it.each([
  ['Sloop main.csv', 'Sloop main.csv'],
  ['../<b>A|B*2* 50% #1.pdf', '-b-A-B-2- 50- -1.pdf'],
  ['Main [2027].pdf', 'Main -2027-.pdf'],
  ['.pdf', 'Sail Loft.pdf'],
  [`${'é'.repeat(200)}.csv`, `${'é'.repeat(80)}.csv`],
])('names the file for %s safely', (name, safe) => expect(safeFileName(name)).toBe(safe));

const namesIn = (...path) =>
  (new Directory(...path).exists ? new Directory(...path).list() : []).map(({ name }) => name);

describe('picking a file', () => {
  /** A provider on Android can report any size, and an address that does not end in the file's name. */
  async function offer(reported) {
    const file = await cached('list.csv', 'a,b');
    const result = new File(file.uri);
    for (const [key, value] of Object.entries(reported)) Object.defineProperty(result, key, { value });
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result });
    return file;
  }

  it("gives its real name and size, keeps no copy once it is read, and leaves Android's original", async () => {
    const offered = await offer({ name: 'msf:42', size: 0 });
    const file = await pickFile();
    expect(file).toMatchObject({ name: 'list.csv', size: 3 });
    expect([...(await file.bytes())]).toEqual([97, 44, 98]);
    expect(namesIn(Paths.cache, 'incoming')).toEqual([]);
    expect(offered.exists).toBe(Platform.OS === 'android');
  });

  it('does not copy one that is too large to use', async () => {
    const offered = await offer({ size: 3e9 });
    expect(await pickFile()).toMatchObject({ size: 3e9 });
    expect(namesIn(Paths.cache, 'incoming')).toEqual([]);
    expect(offered.exists).toBe(Platform.OS === 'android');
  });

  it('gives each of several its own name and bytes', async () => {
    const result = [await cached('jib-1.dxf', 'b'), await cached('jib-0.dxf', 'a')].map(
      ({ uri }) => new File(uri),
    );
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result });
    const files = await pickFiles();
    expect(files.map(({ name }) => name)).toEqual(['jib-1.dxf', 'jib-0.dxf']);
    expect([...(await files[1].bytes()), ...(await files[0].bytes())]).toEqual([97, 98]);
  });

  it('gives nothing when the person cancels', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });
    expect(await pickFile()).toBeNull();
    expect(await pickFiles()).toEqual([]);
  });
});

describe('saving to a folder', () => {
  const folder = new Directory(Paths.document, 'Backups');
  const save = (...bytes) => saveFile('Loft.sailloft', async () => Uint8Array.of(...bytes), 'a/b');
  let picker;
  beforeEach(() => {
    if (folder.exists) folder.delete();
    folder.create({ intermediates: true });
    picker = jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  });

  it('writes over nothing that is there', async () => {
    expect([await save(1), await save(2, 3)]).toEqual(['saved', 'saved']);
    expect([...(await new File(folder, 'Loft.sailloft').bytes())]).toEqual([1]);
    expect([...(await new File(folder, 'Loft 2.sailloft').bytes())]).toEqual([2, 3]);
  });

  it('tells a cancelled picker from one that failed', async () => {
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    picker.mockRejectedValueOnce(Object.assign(new Error('Cancelled'), { code }));
    expect(await save(1)).toBe('cancelled');
    picker.mockRejectedValueOnce(new Error('No picker'));
    await expect(save(1)).rejects.toThrow('No picker');
  });

  it('leaves nothing of a file that was written only in part', async () => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
      return write.call(this, bytes.slice(1));
    });
    await expect(save(1, 2)).rejects.toThrow('full');
    expect(namesIn(folder)).toEqual([]);
  });
});

it('clears shared and picked copies from the cache after an hour', async () => {
  await shareFile('rolls.csv', 'a,b', 'text/csv');
  new Directory(Paths.cache, 'DocumentPicker').create();
  const copies = [lastShared(), await cached('DocumentPicker/old.csv', 'a,b')];
  const clock = jest.spyOn(Date, 'now');
  for (const [minutes, exists] of [
    [59, true],
    [61, false],
  ]) {
    clock.mockReturnValue(copies[0].lastModified + minutes * 60_000);
    clearCachedCopies();
    expect(copies.map((copy) => copy.exists)).toEqual([exists, exists]);
  }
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

it('sets the page margins once: by an option on iOS, and by CSS on Android', async () => {
  await printHtml(printedPage('Summary', '<p>Hello</p>'), 'Summary');
  const [{ html, margins }] = printToFileAsync.mock.lastCall;
  expect(margins).toEqual({ top: 40, right: 40, bottom: 40, left: 40 });
  expect(/@page\s*{\s*margin: (\w+)/.exec(html)?.[1]).toBe(Platform.OS === 'ios' ? undefined : '40pt');
});

it('fails after two minutes if the phone never answers, and shares nothing later', async () => {
  jest.useFakeTimers();
  let answer;
  printToFileAsync.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  const failed = jest.fn();
  printHtml('<p>Hello</p>', 'Summary').catch(failed);
  await jest.advanceTimersByTimeAsync(119_000);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1000);
  jest.useRealTimers();
  expect(failed).toHaveBeenCalled();
  answer(await cached('late.pdf', 'Late'));
  await new Promise((resolve) => setTimeout(resolve));
  expect(shareAsync).not.toHaveBeenCalled();
});

it('opens no sheet once the export is cancelled', async () => {
  const cancelling = () => Promise.reject(new Error('Cancelled'));
  await expect(printHtml('<p>Hello</p>', 'Summary', cancelling)).rejects.toThrow('Cancelled');
  expect(shareAsync).not.toHaveBeenCalled();
  expect(new File(Paths.cache, 'made.pdf').exists).toBe(false);
});
