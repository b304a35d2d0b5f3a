export const FUZZ_RUNS = Number(process.env.FUZZ_RUNS ?? 400);

const ODD = [
  '',
  '0',
  '-1',
  '1e308',
  '1e-320',
  '999999999',
  'NaN',
  '"',
  ',',
  '\n',
  '\0',
  '<',
  'é',
  'EOF',
  'ENDSEC',
  'ENDTAB',
  'ENDBLK',
  'SECTION',
  'SEQEND',
  'VERTEX',
  'LAYER',
  'constructor',
  '__proto__',
];

/** A few edits to the sample's words, and now and then a cut or a changed byte. */
export function mutate(sample, random) {
  const below = (count) => Math.floor(random() * count);
  const words = sample.split(/([\n,;"<>])/);
  for (let edits = 1 + below(3); edits > 0; edits--) {
    const at = below(words.length);
    [
      () => (words[at] = ODD[below(ODD.length)]),
      () => (words[at] = words[below(words.length)]),
      () => words.splice(at, 4 * below(4)),
      () => words.splice(at, 0, ...words.slice(at, at + 4 * below(10))),
    ][below(4)]();
  }
  const bytes = Buffer.from(words.join(''));
  if (below(8) === 0) bytes[below(bytes.length)] = below(256);
  return below(8) === 0 ? bytes.subarray(0, below(bytes.length)) : bytes;
}
