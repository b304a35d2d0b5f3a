import { and, or, sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';
import { codeKey, searchKey, sortKey } from '../../domain/text';
import { panels, projects } from '../schema';

/** No code and job name together are longer. */
const LONGEST_SEARCH = 100;

/** In `sortKey`, the plain code comes after this. */
const PLAIN_CODE = '\u0001';
const AFTER_EVERY_LETTER = '\u{10ffff}';

/** The letters from `a` to `ž`, by the letter that each is without its accent. */
const accented = once(() =>
  groupBy(
    [...range(0x61, 0x7b), ...range(0xe0, 0x17f)].map((n) => String.fromCharCode(n)),
    searchKey,
  ),
);

/** Codes are stored with their accents, so the pattern lets each letter have any. */
function codeHolds(word: string): SQL {
  const pattern = [...codeKey(word)].map((typed) => {
    const alike = accented()[searchKey(typed)]?.join('') ?? '';
    return alike || '*?['.includes(typed) ? `[${typed}${alike}]` : typed;
  });
  return sql`${panels.sortKey} glob ${`*${PLAIN_CODE}*${pattern.join('')}*`}`;
}

const nameHolds = (word: string) => sql`instr(${projects.searchKey}, ${searchKey(word)})`;

function hasCodeStarting(text: string): SQL {
  const [start = ''] = sortKey(text).split(PLAIN_CODE);
  return sql`${projects.id} in (select project_id from panels
    where sort_key >= ${start} and sort_key < ${start + AFTER_EVERY_LETTER})`;
}

/** The conditions that a search sets, or nothing for a blank one. Each word must be in the code or the job's name. */
export function searchFor(search = '') {
  const words = search.trim().slice(0, LONGEST_SEARCH).match(/\S+/g);
  if (!words) return undefined;
  return {
    /**
     * The jobs to look in. Reading every code of ten years would be slow, so a finished job is looked in only if
     * it is named, or an index shows that one of its codes starts with what was typed.
     */
    jobs: or(sql`+${projects.status} <> 'Sewn'`, ...words.map(nameHolds), hasCodeStarting(words.join(' '))),
    codes: and(...words.map(codeHolds)),
    wholeJob: and(...words.map(nameHolds)),
    codesOrJob: and(...words.map((word) => or(nameHolds(word), codeHolds(word)))),
  };
}
