import { observer } from 'mobx-react-lite';
import { dayOf, daysBetween, formatDay } from '../../domain/days';
import type { Launcher } from '../../stores/launcher';
import { Banner, Card, Text } from '../../ui';
import { useLauncher } from '../launch/launcher';
import { useLive } from '../common/loft';
import { useToday } from '../common/useToday';
import { useGo } from '../routes';
import { BackUpButton } from './onDemand';

const PATIENCE_DAYS = 7;

const TROUBLES = {
  unsound: {
    message: "The records failed today's check",
    detail:
      '"Check my records" in Settings says what is wrong. The snapshots from before the fault are kept.',
  },
  unsaved: {
    message: "Couldn't save today's snapshot",
    detail: 'This device may be short of space. Make a backup in Settings.',
  },
};

const Reminder = observer(function Reminder({ launcher }: { launcher: Launcher }) {
  const [go, today] = [useGo(), useToday()];
  const changedAt = useLive('lastBackup').value?.changedAt;
  if (launcher.snapshotTrouble)
    return (
      <Banner
        tone="warning"
        {...TROUBLES[launcher.snapshotTrouble]}
        action={{ label: 'Open Settings', onPress: () => go.navigate('Settings') }}
      />
    );
  if (!changedAt || daysBetween(dayOf(changedAt), today) <= PATIENCE_DAYS) return null;
  return (
    <Card>
      <Text>Work since {formatDay(dayOf(changedAt))} has not been backed up.</Text>
      <BackUpButton launcher={launcher} variant="secondary" />
    </Card>
  );
});

export function BackupReminder() {
  const launcher = useLauncher();
  return launcher && <Reminder launcher={launcher} />;
}
