import fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const uriOf = (...parts) => pathToFileURL(join(...parts)).href;

/** The native half of expo-file-system, over the phone's folder. */
export function fileSystemModule(phone) {
  const { engine, dir } = phone;

  class Entry {
    constructor(uri) {
      this.uri = uri;
    }
    get path() {
      return fileURLToPath(this.uri);
    }
    get exists() {
      return fs.existsSync(this.path);
    }
    validatePath() {
      if (!this.path.startsWith(dir) && this.path !== phone.fileToPick)
        throw new Error(`${this.uri} is outside the app's folders`);
    }
    delete() {
      fs.rmSync(this.path, { recursive: true });
    }
  }

  class FileSystemFile extends Entry {
    get size() {
      return this.exists ? fs.statSync(this.path).size : 0;
    }
    create() {
      fs.writeFileSync(this.path, '');
    }
    textSync() {
      return fs.readFileSync(this.path, 'utf8');
    }
    writeSync(content, { append } = {}) {
      fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w' });
    }
    text() {
      return engine.async(() => this.textSync());
    }
    bytes() {
      return engine.async(() => engine.bytes(fs.readFileSync(this.path)));
    }
    write(content, options) {
      return engine.async(() => this.writeSync(content, options));
    }
    copy(to, options) {
      return engine.async(() => fs.copyFileSync(this.path, this.#destination(to, options)));
    }
    move(to, options) {
      return engine.async(() => {
        const path = this.#destination(to, options);
        fs.renameSync(this.path, path);
        this.uri = uriOf(path);
      });
    }
    #destination(to, { overwrite } = {}) {
      const path = to instanceof FileSystemDirectory ? join(to.path, basename(this.path)) : to.path;
      if (fs.existsSync(path) && !overwrite) throw new Error(`${path} already exists`);
      return path;
    }
  }

  class FileSystemDirectory extends Entry {
    create({ idempotent } = {}) {
      fs.mkdirSync(this.path, { recursive: idempotent });
    }
    createFile(name) {
      fs.writeFileSync(join(this.path, name), '', { flag: 'wx' });
      return { uri: uriOf(this.path, name) };
    }
    listAsRecords() {
      const entries = fs.readdirSync(this.path, { withFileTypes: true });
      return entries.map((entry) => ({
        uri: uriOf(this.path, entry.name),
        isDirectory: entry.isDirectory(),
      }));
    }
  }

  /** iOS hands over a temporary copy, and Android the person's own file. */
  function pickFile() {
    if (!phone.fileToPick) throw new Error('The picker was cancelled');
    if (phone.platform === 'android') return { uri: uriOf(phone.fileToPick) };
    const copy = join(fs.mkdtempSync(join(dir, 'picked-')), basename(phone.fileToPick));
    fs.copyFileSync(phone.fileToPick, copy);
    return { uri: uriOf(copy) };
  }

  for (const folder of [join(dir, 'documents'), join(dir, 'cache'), phone.folderToPick])
    fs.mkdirSync(folder, { recursive: true });
  return {
    FileSystemFile,
    FileSystemDirectory,
    documentDirectory: uriOf(dir, 'documents/'),
    cacheDirectory: uriOf(dir, 'cache/'),
    pickFileAsync: ({ multipleFiles }) => engine.async(() => (multipleFiles ? [pickFile()] : pickFile())),
    pickDirectoryAsync: () => engine.async(() => ({ uri: uriOf(phone.folderToPick, '/') })),
  };
}
