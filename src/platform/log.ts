import { readLogText, writeLogText } from './logStorage';

// The log stays on the device unless the person shares it. An error's message may quote records (Drizzle's
// lists a statement's parameters), so only the phrases below are kept of it. Anything else is left out.

const MOST_CHARACTERS = 32_000;
const MOST_FRAMES = 10;
const MOST_CAUSES = 3;

const SAFE_PHRASES = new RegExp(
  [
    // SQLite and the file system
    'Failed query',
    'Error code \\d{1,4}(?=:)',
    '(UNIQUE|NOT NULL|CHECK|FOREIGN KEY) constraint failed(: [a-z_.]+)?',
    'no such (table|column|function): [a-z_.]+',
    'database( or disk)? is (full|locked)|[Tt]he disk is full|disk I/O error|database disk image is malformed',
    'file is not a database|unable to open database file|readonly database|out of memory|syntax error',
    // JavaScript engines and React
    'Cannot (read|set) propert(y|ies)|of (undefined|null)\\b|is not (a function|an object|iterable|defined)',
    'Maximum (call stack size|update depth) exceeded|Invalid (array length|time value)|React error #\\d+',
  ].join('|'),
  'g',
);

/** A function's name, and its place in a script. The rest of the address could hold a link's words. */
const FRAME =
  /^\s*(?:at (?:async |new )?)?([\w$.<>]+(?=[ @]))?(?:.*[/ (@])([\w.-]+\.(?:\w*bundle|js|tsx?):\d+:\d+)\)?$/;

function describe(error: unknown, depth = 0): string[] {
  if (typeof error !== 'object' || error === null || !('message' in error)) return [`Thrown ${typeof error}`];
  const { name, message, stack = '', cause } = error as Error;
  // Drizzle's message is the statement and its parameters. What went wrong is in its cause.
  const phrases = String(message).split('\nparams:')[0]?.match(SAFE_PHRASES) ?? [];
  const frames = stack
    .replace(message, '')
    .split('\n')
    .flatMap((line) => {
      const [, caller, place] = FRAME.exec(line) ?? [];
      return place ? [`  at ${caller || '?'} ${place}`] : [];
    });
  const causes = cause && depth < MOST_CAUSES ? ['Caused by', ...describe(cause, depth + 1)] : [];
  return [[name, ...phrases].join(': '), ...frames.slice(0, MOST_FRAMES), ...causes];
}

/** What went wrong and where in the code, with nothing from the records. */
export const describeError = (error: unknown) => describe(error).join('\n');

/** The entries, oldest first. It is empty when nothing has gone wrong. */
export function readLog(): string {
  try {
    return readLogText();
  } catch {
    return '';
  }
}

/** Never throws. `during` says what the app was doing, in fixed words that name no record. */
export function logError(during: string, error: unknown): void {
  try {
    const text = `${readLog()}${new Date().toISOString()} ${during}\n${describeError(error)}\n\n`;
    const over = text.length - MOST_CHARACTERS;
    writeLogText(over > 0 ? text.slice(text.indexOf('\n\n', over) + 2) : text);
  } catch {
    // A full disk is one of the things that get logged, and there is nowhere else to report it.
  }
}
