import { useEffect, useState } from 'react';
import type { Snapshot, SnapshotKind } from '../../data/backup/snapshots';
import { formatMoment } from '../../domain/days';
import { logError } from '../../platform/log';
import type { Launcher } from '../../stores/launcher';
import { IconButton, Row, Rows, Text, useAsk, useToast } from '../../ui';
import { RestoreSheet } from './RestoreSheet';

const KINDS: Record<SnapshotKind, string> = {
  daily: 'Daily',
  flawed: 'Daily, with problems',
  corrupt: 'Daily, damaged',
  upgrade: 'Before an update',
  restore: 'Before a restore',
  unsaved: 'Before a restore, not in any backup',
  damaged: 'Could not be used, set aside',
};

export function Snapshots({ launcher, none }: { launcher: Launcher; none: string }) {
  const [ask, toast] = [useAsk(), useToast()];
  const [snapshots, setSnapshots] = useState<Snapshot[] | 'failed' | null>(null);
  const [chosen, setChosen] = useState<Snapshot | null>(null);

  useEffect(() => {
    launcher
      .backups()
      .then((backups) => backups.snapshots())
      .then(setSnapshots, (error) => {
        logError('Listing snapshots', error);
        setSnapshots('failed');
      });
  }, [launcher]);

  async function share(snapshot: Snapshot) {
    try {
      await (await launcher.backups()).shareSnapshot(snapshot);
    } catch (error) {
      logError('Sharing a snapshot', error);
      toast.show({ message: "Couldn't save a copy, try again", tone: 'danger' });
    }
  }

  async function remove(snapshot: Snapshot) {
    const confirmed = await ask({
      title: 'Delete this snapshot?',
      message: 'It may be the only copy of some of your work. This cannot be undone.',
      choices: [{ label: 'Delete for good', value: true, tone: 'danger' }],
    });
    if (!confirmed) return;
    setChosen(null);
    try {
      const backups = await launcher.backups();
      await backups.deleteSnapshot(snapshot);
      setSnapshots(await backups.snapshots());
    } catch (error) {
      logError('Deleting a snapshot', error);
      toast.show({ message: "Couldn't delete it, try again", tone: 'danger' });
    }
  }

  if (!snapshots) return null;
  if (snapshots === 'failed') return <Text variant="detail">The snapshots could not be read.</Text>;
  if (!snapshots.length) return <Text variant="detail">{none}</Text>;
  return (
    <>
      <Text variant="detail">Tap one to see what it holds before you restore it.</Text>
      <Rows>
        {snapshots.map((snapshot) => {
          const moment = formatMoment(snapshot.madeAt);
          return (
            <Row
              key={snapshot.name}
              title={moment}
              subtitle={KINDS[snapshot.kind]}
              onPress={() => setChosen(snapshot)}
              trailing={
                <IconButton
                  icon="export"
                  outlined
                  label={`Save a copy of ${moment}`}
                  onPress={() => void share(snapshot)}
                />
              }
            />
          );
        })}
      </Rows>
      {chosen && (
        <RestoreSheet
          launcher={launcher}
          source={chosen}
          onClose={() => setChosen(null)}
          onDelete={chosen.isPermanent ? () => void remove(chosen) : undefined}
        />
      )}
    </>
  );
}
