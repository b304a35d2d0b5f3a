import { useMemo, useState } from 'react';
import { sortBy } from 'es-toolkit/array';
import { sortKey } from '../../domain/text';
import { checkSize, type InputFile, Refusal } from '../../files/input';
import { sheetText } from '../../files/sheets/table';
import { pickFiles } from '../../platform/files';
import { asRefusal, useReading } from './useReading';

/** What the person has handed over: files, or else pasted cells. */
export interface Input {
  files: InputFile[];
  pasted: string;
  encoding?: string;
}

const NOTHING: Input = { files: [], pasted: '' };

export function listText({ files: [file, another], pasted, encoding }: Input) {
  if (another) throw new Refusal('Only drawings can be imported together. Choose one list at a time.');
  return file ? sheetText(file, encoding) : pasted;
}

export type Intake<Opened = unknown> = ReturnType<typeof useIntake<Opened>>;

/** Takes in files or cells and parses them with `open`, which must be the same function on every render. */
export function useIntake<Opened>(open: (input: Input) => Opened) {
  const [input, setInput] = useState(NOTHING);
  const [loading, setLoading] = useState(false);
  const [turnedAway, setTurnedAway] = useState<Refusal>();
  const given = input.files.length > 0 || input.pasted !== '';
  const { value, refusal, busy } = useReading(
    useMemo(() => (given ? () => open(input) : null), [given, open, input]),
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
    given,
    busy: busy || loading,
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

/** Choices that hold for one parsed input, and start afresh with the next. */
export function useChoices<Choices extends object>(opened: unknown, initial: Choices) {
  const [held, setHeld] = useState({ opened, choices: initial });
  const choices = held.opened === opened ? held.choices : initial;
  return [
    choices,
    (change: Partial<Choices>) => setHeld({ opened, choices: { ...choices, ...change } }),
  ] as const;
}
