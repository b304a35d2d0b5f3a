import { addDays } from '../../domain/days';
import type { SummaryPart } from '../../files/summary/parts';
import type { Scope } from '../../files/summary/source';
import type { Progress } from '../../longWork';
import { logError } from '../../platform/log';
import type { Summary } from '../../stores/summary';
import { useAsk, useToast, useUnits } from '../../ui';
import { ExportButton } from '../common/ExportButton';
import { useLoft } from '../common/loft';
import type { LongWork } from '../common/useProgress';
import { useToday } from '../common/useToday';

export function ExportSummary() {
  const [loft, ask, toast, today] = [useLoft(), useAsk(), useToast(), useToday()];
  const { currencySymbol } = useUnits();

  /** The part before is offered too, because the app cannot tell whether it was saved. */
  const choosePart = (next: SummaryPart | undefined, last: SummaryPart | undefined, failed?: SummaryPart) =>
    ask({
      title: failed
        ? `Couldn't make part ${failed.number}`
        : next
          ? `Part ${next.number} of ${next.partCount}`
          : 'That was the last part',
      message: next && (last ? next.covers : `This summary is too long for one PDF. ${next.covers}`),
      choices: [
        ...(next ? [{ label: `Save part ${next.number}`, value: next, tone: 'primary' as const }] : []),
        ...(last
          ? [{ label: `Save part ${last.number} again`, value: last, tone: 'secondary' as const }]
          : []),
      ],
      cancelLabel: next ? 'Stop' : 'Done',
    });

  async function printParts({ parts, print }: Summary, progress: Progress) {
    let [done, failed]: [number, SummaryPart?] = [0];
    for (;;) {
      // This throws once the export has been cancelled.
      await progress(0);
      const part: SummaryPart | null = await choosePart(parts[done], parts[done - 1], failed);
      if (!part) return;
      try {
        if ((await print(part, progress)) === 'changed') return 'changed';
        [done, failed] = [part.number, undefined];
      } catch (error) {
        await progress(0);
        logError('Making a part of the summary', error);
        failed = part;
      }
    }
  }

  async function chooseScope(): Promise<LongWork | null> {
    const scope = await ask<Scope>({
      title: 'Export a PDF summary',
      message: 'A long summary comes in parts.',
      choices: [
        { label: 'Open jobs', value: 'open', tone: 'primary' },
        { label: 'Last 30 days', value: { since: addDays(today, -29) } },
        { label: 'Last 12 months', value: { since: addDays(today, -365) } },
        { label: 'Everything', value: 'everything' },
      ],
    });
    if (!scope) return null;
    return async (progress) => {
      const { openSummary } = await import('../../stores/summary');
      const summary = await openSummary(loft, scope, currencySymbol);
      const [first, second] = summary.parts;
      const result = await (first && !second
        ? summary.print(first, progress)
        : printParts(summary, progress));
      if (result === 'changed')
        toast.show({ message: 'The records have changed, so export the summary again', tone: 'warning' });
    };
  }

  return <ExportButton label="Export PDF summary" icon="print" makes="summary" prepare={chooseScope} />;
}
