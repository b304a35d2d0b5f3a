import { useUnits } from '../../ui';
import { JobButton } from '../common/JobButton';
import { useLoft } from '../common/loft';
import type { Work } from '../common/useJob';

export function ExportSummary() {
  const [loft, { currencySymbol }] = [useLoft(), useUnits()];
  const work: Work = async (onProgress, signal) => {
    const { exportSummary } = await import('../../stores/summary');
    await exportSummary(loft, { currencySymbol, signal, onProgress });
  };
  return <JobButton label="Export PDF summary" icon="print" makes="summary" prepare={() => work} />;
}
