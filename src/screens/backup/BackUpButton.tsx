import type { Launcher } from '../../stores/launcher';
import { Button, ProgressBar, useToast } from '../../ui';
import { useLoft } from '../shared/loft';
import { useJob } from './useJob';

const WARNINGS = {
  flawed: 'It holds everything, but the records have problems. See "Check my records".',
  damaged: 'The records are damaged, so this file cannot be restored. Keep your earlier backups.',
  large: 'It is too large for Sail Loft to restore. Delete old projects, then back up again.',
};

export function BackUpButton({ launcher, variant }: { launcher: Launcher; variant?: 'secondary' }) {
  const [loft, toast] = [useLoft(), useToast()];
  const { percent, start, cancel } = useJob();

  const backUp = () =>
    start(
      async (progress) => {
        const { flaw, retract } = await (await launcher.keeper()).backUp(loft, progress);
        toast.show({
          message: 'Backup file made',
          detail: flaw ? WARNINGS[flaw] : 'Keep it somewhere other than this device.',
          tone: flaw ? 'warning' : 'neutral',
          action: retract && { label: "I didn't save it", onPress: () => void retract() },
        });
      },
      () => toast.show({ message: "Couldn't make the backup, try again", tone: 'danger' }),
    );

  return (
    <>
      <Button label="Back up" icon="export" variant={variant} busy={percent !== null} onPress={backUp} />
      {percent !== null && <ProgressBar value={percent / 100} label="Backing up" color="accent" />}
      {percent !== null && percent < 100 && (
        <Button label="Cancel" name="Cancel the backup" variant="quiet" onPress={cancel} />
      )}
    </>
  );
}
