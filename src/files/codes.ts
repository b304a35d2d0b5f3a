import type { PanelDraft } from '../domain/records';
import { codeKey, withSuffix } from '../domain/text';
import { LIMITS } from '../domain/validation';

/** The code of a panel that its file does not name. */
export const numbered = (index: number) => `P${index + 1}`;

/** A code that is taken, or that came earlier in the list, becomes `P1 (2)`. The others never change. */
export function withDistinctCodes(
  panels: readonly PanelDraft[],
  takenKeys: ReadonlySet<string> = new Set(),
): PanelDraft[] {
  const spokenFor = new Set([...takenKeys, ...panels.map(({ code }) => codeKey(code))]);
  const used = new Set(takenKeys);
  const lastCopy = new Map<string, number>();
  return panels.map((panel) => {
    const key = codeKey(panel.code);
    if (!used.has(key)) {
      used.add(key);
      return panel;
    }
    // Long codes that differ only in their tails shorten to one stem, so they share a counter.
    const stem = key.slice(0, LIMITS.code - ' (50000)'.length);
    let copy = lastCopy.get(stem) ?? 1;
    let code: string;
    do code = withSuffix(panel.code, ` (${++copy})`, LIMITS.code);
    while (spokenFor.has(codeKey(code)));
    lastCopy.set(stem, copy);
    spokenFor.add(codeKey(code));
    return { ...panel, code };
  });
}
