import { useUnits } from '../../ui';
import { ExportButton } from '../common/ExportButton';
import { useLoft } from '../common/loft';
import type { LongWork } from '../common/useProgress';

export function ExportSummary() {
  const [loft, { currencySymbol }] = [useLoft(), useUnits()];
  const work: LongWork = async (progress) => {
    const { exportSummary } = await import('../../stores/summary');
    await exportSummary(loft, currencySymbol, progress);
  };
  return <ExportButton label="Export PDF summary" icon="print" makes="summary" prepare={() => work} />;
}
