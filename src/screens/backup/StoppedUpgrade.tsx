import type { Launcher, UpgradeTrouble } from '../../stores/launcher';
import { Button, More, Text, useToast } from '../../ui';
import { useProgress } from '../common/useProgress';
import { RestoreButton } from './RestoreButton';
import { Snapshots } from './Snapshots';
import { useAskIfSaved } from './useAskIfSaved';

/** What the person can do when sound records could not be upgraded. Starting afresh is not offered. */
export function StoppedUpgrade({ launcher, trouble }: { launcher: Launcher; trouble: UpgradeTrouble }) {
  const [toast, askIfSaved] = [useToast(), useAskIfSaved()];
  const { percent, start } = useProgress();
  const isBlocked = trouble === 'upgradeBlocked';

  const save = () =>
    start(
      async () => {
        const saved = await (await launcher.backups()).saveUnopened(askIfSaved);
        toast.show(saved ? { message: 'Backup saved', tone: 'success' } : { message: 'No backup was saved' });
        if (saved && isBlocked) await launcher.upgradeAfterSaving();
      },
      () => toast.show({ message: "Couldn't save the file, try again", tone: 'danger' }),
    );

  return (
    <>
      <Text>
        {isBlocked
          ? 'Free some space on this device and try again. Or save the records as a file, and the update goes ahead.'
          : 'Save the records as a file, and keep the app installed. If trying again does not help, they will wait here for a version that can update them.'}
      </Text>
      <Button
        label="Save the records as a file"
        icon="export"
        variant="secondary"
        busy={percent !== null}
        onPress={save}
      />
      {!isBlocked && (
        <More label="Earlier copies" hint="Snapshots and backups">
          <Snapshots launcher={launcher} none="This device has no snapshots." />
          <RestoreButton launcher={launcher} label="Restore a backup file" />
        </More>
      )}
    </>
  );
}
