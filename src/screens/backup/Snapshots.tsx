import { useEffect, useState } from 'react';
import type { Snapshot, SnapshotKind } from '../../data/backup/snapshots';
import { formatMoment } from '../../domain/days';
import type { Launcher } from '../../stores/launcher';
import { IconButton, Row, Text, useToast } from '../../ui';
import { RestoreSheet } from './RestoreSheet';

const KINDS: Record<SnapshotKind, string> = {
  daily: 'Daily',
  upgrade: 'Before an update',
  restore: 'Before a restore',
  damaged: 'Damaged, set aside',
};

export function Snapshots({ launcher, none }: { launcher: Launcher; none: string }) {
  const toast = useToast();
  const [snapshots, setSnapshots] = useState<Snapshot[] | 'failed' | null>(null);
  const [chosen, setChosen] = useState<Snapshot | null>(null);

  useEffect(() => {
    launcher
      .backups()
      .then((backups) => backups.snapshots())
      .then(setSnapshots, () => setSnapshots('failed'));
  }, [launcher]);

  const share = (snapshot: Snapshot) =>
    launcher
      .backups()
      .then((backups) => backups.shareSnapshot(snapshot))
      .catch(() => toast.show({ message: "Couldn't save a copy, try again", tone: 'danger' }));

  if (!snapshots) return null;
  if (snapshots === 'failed') return <Text variant="detail">The snapshots could not be read.</Text>;
  if (!snapshots.length) return <Text variant="detail">{none}</Text>;
  return (
    <>
      <Text variant="detail">Tap one to see what it holds before you restore it.</Text>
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
      {chosen && <RestoreSheet launcher={launcher} source={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
