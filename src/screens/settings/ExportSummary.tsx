import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Button, ProgressBar, Text, useToast, useUnits } from '../../ui';
import { useLoft } from '../shared/loft';

export function ExportSummary() {
  const [loft, toast, { currencySymbol }] = [useLoft(), useToast(), useUnits()];
  const [percent, setPercent] = useState<number | null>(null);
  const job = useRef<AbortController | null>(null);

  const stop = useCallback(() => {
    job.current?.abort();
    job.current = null;
    setPercent(null);
  }, []);
  // Other screens would wait for the database until the summary was done.
  useFocusEffect(useCallback(() => stop, [stop]));

  async function start() {
    if (job.current) return;
    const { signal } = (job.current = new AbortController());
    setPercent(0);
    try {
      const { exportSummary } = await import('../../stores/summary');
      const onProgress = (share: number) => setPercent(Math.floor(100 * share));
      await exportSummary(loft, { currencySymbol, signal, onProgress });
    } catch {
      if (!signal.aborted) toast.show({ message: "Couldn't make the summary, try again", tone: 'danger' });
    }
    if (!signal.aborted) stop();
  }

  return (
    <>
      <Button
        label="Export PDF summary"
        icon="print"
        variant="secondary"
        busy={percent !== null}
        onPress={start}
      />
      {percent !== null && (
        <>
          <ProgressBar value={percent / 100} label="Summary" color="accent" />
          <Text variant="detail" center>
            {percent < 100 ? `Reading the records, ${percent}%` : 'Making the PDF'}
          </Text>
          <Button label="Cancel" name="Cancel the summary" variant="quiet" onPress={stop} />
        </>
      )}
    </>
  );
}
