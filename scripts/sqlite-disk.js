// Stands in for expo-sqlite's file layer inside its worker: see metro.config.js.
import { AccessHandlePoolVFS } from '../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS';

const SQLITE_FULL = 13;

// A full disk makes the browser throw. Thrown through SQLite, that would skip its rollback and leave the
// connection in the middle of a commit, so SQLite is given the error code that it expects instead.
for (const name of ['jWrite', 'jTruncate']) {
  const write = AccessHandlePoolVFS.prototype[name];
  AccessHandlePoolVFS.prototype[name] = function (...args) {
    try {
      return write.apply(this, args);
    } catch {
      return SQLITE_FULL;
    }
  };
}

export { AccessHandlePoolVFS };
