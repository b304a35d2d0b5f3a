#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { webDir } from './paths.mjs';
import { serve } from './server.mjs';

// SAIL on a phone's keypad. It is fixed because the browser keeps the loft's records by address.
const PORT = 7245;
const USAGE = `Usage: sail-loft [--port N]

Serves Sail Loft at http://127.0.0.1:${PORT} to browsers on this computer.
The browser keeps records by address, so another port opens another, empty loft.`;

function fail(message) {
  console.error(message);
  process.exit(1);
}

function readOptions() {
  try {
    return parseArgs({ options: { port: { type: 'string' }, help: { type: 'boolean', short: 'h' } } }).values;
  } catch (error) {
    fail(`${error.message}\n\n${USAGE}`);
  }
}

const { help, port = String(PORT) } = readOptions();
if (help) {
  console.log(USAGE);
  process.exit(0);
}
if (!/^[1-9]\d*$/.test(port) || Number(port) > 65535) fail('--port takes a number from 1 to 65535.');
if (!existsSync(join(webDir, 'index.html'))) fail(`${webDir} holds no build. Run \`npm run build:web\`.`);

try {
  const { url } = await serve(webDir, Number(port));
  console.log(`Sail Loft is at ${url}\nOpen that address in a browser. Ctrl+C stops this server.`);
} catch (error) {
  if (error.code !== 'EADDRINUSE') fail(`Could not serve on port ${port}: ${error.message}`);
  fail(
    `Port ${port} is taken. If Sail Loft is already running, open http://127.0.0.1:${port}\n` +
      'Otherwise stop the program that uses the port. The browser keeps your records by address, so ' +
      'another --port would open an empty loft.',
  );
}
