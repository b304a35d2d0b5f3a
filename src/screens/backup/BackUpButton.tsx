import type { Launcher } from '../../stores/launcher';
import { useToast } from '../../ui';
import { ExportButton } from '../common/ExportButton';
import { useLoft } from '../common/loft';
import type { Work } from '../common/useProgress';

const WARNINGS = {
  flawed: 'It holds everything, but the records have problems. See "Check my records".',
  damaged: 'The records are damaged, so this file cannot be restored. Keep your earlier backups.',
  large: 'It is too large for Sail Loft to restore. Delete old projects, then back up again.',
};

export function BackUpButton({ launcher, variant }: { launcher: Launcher; variant?: 'secondary' }) {
  const [loft, toast] = [useLoft(), useToast()];

  const backUp: Work = async (progress) => {
    const { flaw, retract } = await (await launcher.backups()).backUp(loft, progress);
    toast.show({
      message: 'Backup file made',
      detail: flaw ? WARNINGS[flaw] : 'Keep it somewhere other than this device.',
      tone: flaw ? 'warning' : 'neutral',
      action: retract && { label: "I didn't save it", onPress: () => void retract() },
    });
  };

  return (
    <ExportButton label="Back up" icon="export" primary={!variant} makes="backup" prepare={() => backUp} />
  );
}
