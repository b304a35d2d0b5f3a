import Table from 'lucide-react-native/icons/table';
import { useAsk } from '../../ui';
import { ExportButton } from '../common/ExportButton';
import { useLoft } from '../common/loft';
import type { LongWork } from '../common/useProgress';

export function ExportSheets() {
  const [loft, ask] = [useLoft(), useAsk()];

  async function chooseSheet(): Promise<LongWork | null> {
    const sheet = await ask({
      title: 'Export a spreadsheet',
      message: 'Rolls and panels can be imported again.',
      choices: [
        { label: 'Projects', value: 'projects', icon: 'projects' },
        { label: 'Rolls', value: 'rolls', icon: 'cloth' },
        { label: 'Panels', value: 'panels', icon: 'panels' },
        { label: 'Ledger', value: 'ledger', icon: 'notes' },
      ],
    });
    if (!sheet) return null;
    return async (progress) => {
      const { exportSheet } = await import('../../stores/sheets');
      await exportSheet(loft, sheet, progress);
    };
  }

  return <ExportButton label="Export CSV" icon={Table} makes="spreadsheet" prepare={chooseSheet} />;
}
