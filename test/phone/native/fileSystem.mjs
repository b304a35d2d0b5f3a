import fs from 'node:fs';
import { join } from 'node:path';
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
    move(to, { overwrite } = {}) {
      return engine.async(() => {
        if (to.exists && !overwrite) throw new Error(`${to.uri} already exists`);
        fs.renameSync(this.path, to.path);
        this.uri = to.uri;
      });
    }
  }

  class FileSystemDirectory extends Entry {
    create({ idempotent } = {}) {
      fs.mkdirSync(this.path, { recursive: idempotent });
    }
    listAsRecords() {
      const entries = fs.readdirSync(this.path, { withFileTypes: true });
      return entries.map((entry) => ({
        uri: uriOf(this.path, entry.name),
        isDirectory: entry.isDirectory(),
      }));
    }
  }

  for (const name of ['documents', 'cache']) fs.mkdirSync(join(dir, name), { recursive: true });
  return {
    FileSystemFile,
    FileSystemDirectory,
    documentDirectory: uriOf(dir, 'documents/'),
    cacheDirectory: uriOf(dir, 'cache/'),
    pickFileAsync: () =>
      engine.async(() => {
        if (!phone.fileToPick) throw new Error('The picker was cancelled');
        return { uri: uriOf(phone.fileToPick) };
      }),
  };
}
