import { useFocusEffect } from '@react-navigation/native';
import Table from 'lucide-react-native/icons/table';
import { useCallback, useRef, useState } from 'react';
import { Button, ProgressBar, Text, useAsk, useToast } from '../../ui';
import { useLoft } from '../shared/loft';

export function ExportSheets() {
  const [loft, ask, toast] = [useLoft(), useAsk(), useToast()];
  const [percent, setPercent] = useState<number | null>(null);
  const job = useRef<AbortController | null>(null);

  const stop = useCallback(() => {
    job.current?.abort();
    job.current = null;
    setPercent(null);
  }, []);
  // Other screens would wait for the database until the sheet was done.
  useFocusEffect(useCallback(() => stop, [stop]));

  async function start() {
    const sheet = await ask({
      title: 'Export a spreadsheet',
      message: 'A CSV file for Excel, Numbers or LibreOffice. Rolls and panels can be imported again.',
      choices: [
        { label: 'Projects', value: 'projects', icon: 'projects' },
        { label: 'Rolls', value: 'rolls', icon: 'cloth' },
        { label: 'Panels', value: 'panels', icon: 'panels' },
        { label: 'Ledger', value: 'ledger', icon: 'notes' },
      ],
    });
    if (!sheet || job.current) return;
    const { signal } = (job.current = new AbortController());
    setPercent(0);
    try {
      const { exportSheet } = await import('../../stores/sheets');
      await exportSheet(loft, sheet, { signal, onProgress: (share) => setPercent(Math.floor(100 * share)) });
    } catch {
      if (!signal.aborted)
        toast.show({ message: "Couldn't make the spreadsheet, try again", tone: 'danger' });
    }
    if (!signal.aborted) stop();
  }

  return (
    <>
      <Button label="Export CSV" icon={Table} variant="secondary" busy={percent !== null} onPress={start} />
      {percent !== null && (
        <>
          <ProgressBar value={percent / 100} label="Spreadsheet" color="accent" />
          <Text variant="detail" center>{`Reading the records, ${percent}%`}</Text>
          <Button label="Cancel" name="Cancel the spreadsheet" variant="quiet" onPress={stop} />
        </>
      )}
    </>
  );
}
