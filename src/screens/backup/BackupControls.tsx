import { observer } from 'mobx-react-lite';
import { formatMoment } from '../../domain/days';
import type { Launcher } from '../../stores/launcher';
import { More, Text } from '../../ui';
import { useLive } from '../common/loft';
import { BackUpButton } from './BackUpButton';
import { CheckButton } from './CheckButton';
import { RestoreButton } from './RestoreButton';
import { Snapshots } from './Snapshots';

export const BackupControls = observer(function BackupControls({ launcher }: { launcher: Launcher }) {
  const backedUpAt = useLive('lastBackup').value?.backedUpAt;
  return (
    <>
      <Text variant="detail">
        {backedUpAt
          ? `Last backup file made ${formatMoment(backedUpAt)}. Sail Loft cannot tell where it went.`
          : 'One file holds everything. Keep it somewhere other than this device.'}
      </Text>
      <BackUpButton launcher={launcher} />
      <RestoreButton launcher={launcher} label="Restore" />
      <CheckButton launcher={launcher} />
      <More label="Snapshots" hint="Automatic copies on this device">
        <Snapshots
          launcher={launcher}
          none="None yet. One is kept for each day that the records change, and before an update or a restore."
        />
      </More>
    </>
  );
});
