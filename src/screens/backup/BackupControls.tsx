import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { formatMoment } from '../../domain/days';
import { mayBeCleared } from '../../platform/install';
import { logError } from '../../platform/log';
import type { Launcher } from '../../stores/launcher';
import { Banner, More, Text } from '../../ui';
import { useLive } from '../common/loft';
import { BackUpButton } from './BackUpButton';
import { CheckButton } from './CheckButton';
import { RestoreButton } from './RestoreButton';
import { Snapshots } from './Snapshots';

const WHERE_RECORDS_ARE = Platform.select({
  ios: 'The records are kept on this device. If iCloud Backup is on, iOS copies them there too.',
  web: 'The records are kept only in this browser.',
  default: 'The records are kept only on this device.',
});

function StorageWarning() {
  const [isAtRisk, setAtRisk] = useState(false);
  useEffect(() => {
    mayBeCleared().then(setAtRisk, (error) => logError('Asking about storage', error));
  }, []);
  if (!isAtRisk) return null;
  return (
    <Banner
      tone="warning"
      message="This browser may clear the records"
      detail="It has not agreed to keep them for good. Installing the app usually changes that. Until then, back up often."
    />
  );
}

export const BackupControls = observer(function BackupControls({ launcher }: { launcher: Launcher }) {
  const backedUpAt = useLive('lastBackup').value?.backedUpAt;
  return (
    <>
      <Text variant="detail">
        {WHERE_RECORDS_ARE}{' '}
        {backedUpAt
          ? `Last backup saved ${formatMoment(backedUpAt)}.`
          : 'A backup is one file that holds everything.'}
      </Text>
      <BackUpButton launcher={launcher} />
      {/* A phone's folder picker does not reach mail, or every cloud drive. */}
      {Platform.OS !== 'web' && <BackUpButton launcher={launcher} to="share" variant="secondary" />}
      <RestoreButton launcher={launcher} label="Restore" />
      <CheckButton launcher={launcher} />
      <StorageWarning />
      <More label="Snapshots" hint="Automatic copies on this device">
        <Snapshots
          launcher={launcher}
          none="None yet. One is kept for each day that the records change, and before an update or a restore."
        />
      </More>
    </>
  );
});
