import fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { fileSystemModule } from './fileSystem.mjs';
import { lenient } from './modules.mjs';
import { sqliteModule } from './sqlite.mjs';

const LOCALE = { regionCode: 'GB', measurementSystem: 'metric', decimalSeparator: '.', currencySymbol: '£' };

class Shared {
  addListener() {
    return { remove() {} };
  }
}

/** The `expo` global, through which Expo's packages reach their native modules. */
export function expoGlobal(phone) {
  const { engine, dir, random } = phone;
  const randomUUID = () =>
    '########-####-4###-8###-############'.replaceAll('#', () => Math.floor(random() * 16).toString(16));

  /** The "PDF" is the HTML that it would be made from. */
  function print({ html }) {
    const file = join(dir, 'cache', `${randomUUID()}.pdf`);
    fs.writeFileSync(file, html);
    return { uri: pathToFileURL(file).href, numberOfPages: 1 };
  }

  return {
    ...{ EventEmitter: Shared, NativeModule: Shared, SharedObject: Shared, SharedRef: Shared },
    uuidv4: randomUUID,
    modules: {
      ExpoSQLite: sqliteModule(phone),
      FileSystem: lenient(fileSystemModule(phone), Shared),
      ExpoCrypto: { randomUUID },
      ExpoLocalization: { getLocales: () => [LOCALE] },
      ExpoHaptics: lenient({}, (...args) => engine.async(() => void phone.haptics.push(...args))),
      ExpoKeepAwake: {
        activate: (tag) => engine.async(() => void phone.awake.add(tag)),
        deactivate: (tag) => engine.async(() => void phone.awake.delete(tag)),
      },
      ExpoPrint: { printToFileAsync: (options) => engine.async(() => print(options)) },
      ExpoSharing: { shareAsync: (uri) => engine.async(() => void phone.shared.push(fileURLToPath(uri))) },
      // Expo loads these, and the app does not use them.
      ExpoAsset: {},
      ExponentConstants: {},
      ExpoCryptoAES: lenient({}, Shared),
      ExpoFetchModule: lenient({}, Shared),
    },
  };
}
