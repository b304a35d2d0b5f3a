import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { when } from 'mobx';
import { FILE_NAME } from '../../src/data/open';
import { saveFile, shareFile } from '../../src/platform/files';
import { commands } from '../../src/stores/commands';
import { Launcher } from '../../src/stores/launcher';
import { device } from '../expoSqlite';
import { projectDraft } from '../loft';
import { recordsIn } from './files';

jest.mock('expo-crypto', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: () => [{}] }));
jest.mock('../../src/platform/log', () => ({ logError: jest.fn() }));
jest.mock('../../src/platform/snapshotFiles', () => require('./snapshotFiles'));
jest.mock('../../src/platform/files', () => ({
  saveFile: jest.fn(),
  shareFile: jest.fn(),
  clearCachedCopies: jest.fn(),
}));

export const DAY_MS = 86_400_000;

export const picked = (bytes) => ({ name: 'a.sailloft', size: bytes.length, bytes: async () => bytes });

/** The app on a folder of its own, with a real database file and a clock that the test moves. */
class Phone {
  now = new Date(2027, 0, 6, 9).getTime();
  launcher = null;
  ids = 0;
  path = join(device.folder, FILE_NAME);

  /** What the system says of a file that is saved to a folder, and what the person says when asked. */
  delivery = 'saved';
  saysSaved = false;
  lastFile = null;

  constructor() {
    const receive = (name, bytes) => void (this.lastFile = { name, bytes, file: picked(bytes) });
    shareFile.mockImplementation(async (name, bytes) => receive(name, bytes));
    saveFile.mockImplementation(async (name, make) => {
      if (this.delivery !== 'cancelled') receive(name, await make());
      return this.delivery;
    });
  }

  get loft() {
    return this.launcher.launch.loft;
  }

  async start() {
    await this.quit();
    const newId = () => `phone-${++this.ids}`;
    this.launcher = new Launcher({
      now: () => ++this.now,
      newId,
      firstUnitSystem: 'metric',
      firstCurrency: this.currency ?? '€',
    });
    await when(() => !['opening', 'upgrading'].includes(this.launcher.launch.state));
    this.backups = await this.launcher.backups();
    return this.launcher.launch.state;
  }

  async quit() {
    this.launcher?.stop();
    await this.launcher?.database?.close();
    this.launcher = null;
  }

  /** Quits, and leaves these bytes as the database. */
  async install(bytes) {
    await this.quit();
    fs.writeFileSync(this.path, bytes);
  }

  /** To SQLite, a missing file is the same as an empty one. */
  bytes = () => new Uint8Array(fs.existsSync(this.path) ? fs.readFileSync(this.path) : []);
  records = () => recordsIn(this.path);
  run = (name, ...args) => this.loft.run(commands[name](...args));
  addProject = (name) => this.run('addProject', projectDraft({ name }));
  preview = (source, progress) => this.backups.preview(source, this.launcher.database, progress);
  kinds = async () => (await this.backups.snapshots()).map(({ kind }) => kind);

  async backUp(to = 'folder', progress) {
    const result = await this.backups.backUp(this.loft, to, async () => this.saysSaved, progress);
    return { ...result, ...this.lastFile };
  }

  async restore(source, progress) {
    const preview = await this.preview(source, progress);
    if (preview.kind === 'refused') throw new Error(preview.message);
    try {
      await this.backups.restore(preview, this.launcher.database, progress);
    } finally {
      await preview.database.close().catch(() => undefined);
    }
    await this.launcher.reopen();
  }
}

/** A new phone for each test, which must leave no database open. */
export function usePhone(onNew) {
  let phone, open;
  beforeEach(() => {
    device.folder = fs.mkdtempSync(join(tmpdir(), 'sail-loft-'));
    open = device.open;
    onNew((phone = new Phone()));
  });
  afterEach(async () => {
    device.onStatement = null;
    await phone.quit();
    fs.rmSync(device.folder, { recursive: true });
    expect(device.open).toBe(open);
  });
}
