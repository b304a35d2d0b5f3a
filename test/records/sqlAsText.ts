// Metro and Jest load the migrations as text. Elsewhere, import this first.
import fs from 'node:fs';

require.extensions['.sql'] = (module, path) => (module.exports = fs.readFileSync(path, 'utf8'));
