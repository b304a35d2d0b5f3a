import { useMemo, useState } from 'react';
import { sortBy } from 'es-toolkit/array';
import { sortKey } from '../../domain/text';
import { checkSize, type InputFile, Refusal } from '../../files/input';
import { openList } from '../../files/sheets/open';
import type { ListKind } from '../../files/sheets/sections';
import type { Progress } from '../../longWork';
import { pickFiles } from '../../platform/files';
import { asRefusal, useReading } from './useReading';

/** What the person has handed over: files, or else pasted cells. */
export interface Input {
  files: InputFile[];
  pasted: string;
  encoding?: string;
}

const NOTHING: Input = { files: [], pasted: '' };

export function openInput<Field extends string>(input: Input, kind: ListKind<Field>, progress: Progress) {
  const {
    files: [file, another],
    pasted,
    encoding,
  } = input;
  if (another) throw new Refusal('Only drawings can be imported together. Choose one list at a time.');
  return openList(file ? { ...file, encoding } : pasted, kind, progress);
}

export type Intake<Opened = unknown> = ReturnType<typeof useIntake<Opened>>;

/** Takes in files or cells and parses them with `open`, which must be the same function on every render. */
export function useIntake<Opened>(open: (input: Input, progress: Progress) => Promise<Opened>) {
  const [input, setInput] = useState(NOTHING);
  const [loading, setLoading] = useState(false);
  const [turnedAway, setTurnedAway] = useState<Refusal>();
  const given = input.files.length > 0 || input.pasted !== '';
  const { value, refusal, busy, share } = useReading(
    useMemo(() => (given ? (progress: Progress) => open(input, progress) : null), [given, open, input]),
  );

  function take(next: Input) {
    setTurnedAway(undefined);
    setInput(next);
  }

  async function choose(beside: InputFile[]) {
    try {
      const picked = await pickFiles();
      if (picked.length === 0) return;
      for (const { name, size } of picked) checkSize(name, size);
      setLoading(true);
      const files = beside.filter((file) => !picked.some(({ name }) => name === file.name));
      for (const file of picked) files.push({ name: file.name, bytes: await file.bytes() });
      take({ ...NOTHING, files: sortBy(files, [(file) => sortKey(file.name)]) });
    } catch (error) {
      setTurnedAway(asRefusal(error));
    } finally {
      setLoading(false);
    }
  }

  return {
    input,
    /** It stays the same while a list is mended, as pasted cells or as a file of the same name. */
    source: input.files[0]?.name,
    given,
    busy: busy || loading,
    share,
    opened: busy ? undefined : value,
    refusal: busy ? undefined : refusal,
    /** A file that was never read, and so displaced nothing. */
    turnedAway,
    chooseFile: () => void choose([]),
    addFile: () => void choose(input.files),
    removeFile: (file: InputFile) => take({ ...NOTHING, files: input.files.filter((each) => each !== file) }),
    clear: () => take(NOTHING),
    paste: (pasted: string) => take({ ...NOTHING, pasted }),
    setEncoding: (encoding: string) => take({ ...input, encoding }),
  };
}

/** Choices that start afresh when their `source` changes. */
export function useChoices<Choices extends object>(source: unknown, initial: Choices) {
  const [held, setHeld] = useState({ source, choices: initial });
  const choices = held.source === source ? held.choices : initial;
  return [
    choices,
    (change: Partial<Choices>) => setHeld({ source, choices: { ...choices, ...change } }),
  ] as const;
}
