import { useUnits } from '../../ui';
import { ExportButton } from '../common/ExportButton';
import { useLoft } from '../common/loft';
import type { Work } from '../common/useProgress';

export function ExportSummary() {
  const [loft, { currencySymbol }] = [useLoft(), useUnits()];
  const work: Work = async (onProgress, signal) => {
    const { exportSummary } = await import('../../stores/summary');
    await exportSummary(loft, { currencySymbol, signal, onProgress });
  };
  return <ExportButton label="Export PDF summary" icon="print" makes="summary" prepare={() => work} />;
}
