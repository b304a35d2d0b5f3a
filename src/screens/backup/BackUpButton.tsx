import Share from 'lucide-react-native/icons/share-2';
import type { Destination } from '../../stores/backups';
import type { Launcher } from '../../stores/launcher';
import { useToast } from '../../ui';
import { ExportButton } from '../common/ExportButton';
import { useLoft } from '../common/loft';
import type { LongWork } from '../common/useProgress';
import { useAskIfSaved } from './useAskIfSaved';

const WARNINGS = {
  flawed: 'It holds everything, but the records have problems. See "Check my records".',
  damaged: 'The records are damaged, so this file cannot be restored. Keep your earlier backups.',
  large: 'It is too large for Sail Loft to restore. Delete old projects, then back up again.',
};

const LOOKS = {
  folder: { label: 'Back up', icon: 'export' },
  share: { label: 'Share a backup', icon: Share },
} as const;

interface BackUpButtonProps {
  launcher: Launcher;
  to?: Destination;
  variant?: 'secondary';
}

export function BackUpButton({ launcher, to = 'folder', variant }: BackUpButtonProps) {
  const [loft, toast, askIfSaved] = [useLoft(), useToast(), useAskIfSaved()];

  const backUp: LongWork = async (progress) => {
    const { saved, flaw } = await (await launcher.backups()).backUp(loft, to, askIfSaved, progress);
    if (!saved) return toast.show({ message: 'No backup was saved' });
    toast.show({
      message: 'Backup saved',
      detail: flaw ? WARNINGS[flaw] : 'Keep a copy somewhere other than this device.',
      tone: flaw ? 'warning' : 'success',
    });
  };

  return <ExportButton {...LOOKS[to]} primary={!variant} makes="backup" prepare={() => backUp} />;
}
