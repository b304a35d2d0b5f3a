import { noop } from 'es-toolkit/function';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Snapshot } from '../../data/backup/snapshots';
import { formatMoment } from '../../domain/days';
import type { Refused } from '../../domain/outcome';
import type { PickedFile } from '../../platform/files';
import type { Preview } from '../../stores/backups';
import type { Launcher } from '../../stores/launcher';
import { Banner, Button, ProgressBar, Sheet, Text, useToast } from '../../ui';
import { Comparison } from './Comparison';
import { useProgress } from '../common/useProgress';

interface RestoreSheetProps {
  launcher: Launcher;
  source: PickedFile | Snapshot;
  onClose: () => void;
  /** This is given only for a snapshot that the app never deletes by itself. */
  onDelete?: () => void;
}

const UNREAD: Refused = { kind: 'refused', message: "Couldn't read the file", detail: 'Try again.' };

const release = ({ database }: Preview) => void database.close().catch(noop);

export function RestoreSheet({ launcher, source, onClose, onDelete }: RestoreSheetProps) {
  const toast = useToast();
  const what = 'bytes' in source ? 'Backup' : 'Snapshot';
  const [found, setFound] = useState<Preview | Refused | null>(null);
  const [failed, setFailed] = useState(false);
  const { percent, start } = useProgress();
  const preview = found?.kind === 'ready' ? found : null;

  const read = useEffectEvent(() =>
    start(
      async (progress) =>
        setFound(await (await launcher.backups()).preview(source, launcher.database, progress)),
      () => setFound(UNREAD),
    ),
  );
  useEffect(() => void read(), []);
  useEffect(() => (preview ? () => release(preview) : undefined), [preview]);

  function restore(chosen: Preview) {
    setFailed(false);
    return start(
      async (progress) => {
        await (await launcher.backups()).restore(chosen, launcher.database, progress);
        await launcher.reopen();
        if (launcher.database)
          toast.show({
            message: 'Records restored',
            detail: `As they were on ${formatMoment(chosen.madeAt)}`,
            tone: 'success',
          });
      },
      () => setFailed(true),
    );
  }

  const replacing = preview !== null && percent === 100;
  const step = !preview ? 'Checking the file' : replacing ? 'Replacing the records' : 'Keeping a safety copy';
  const footer = (
    <>
      {failed && (
        <Banner
          tone="danger"
          message="Couldn't restore, try again"
          detail="Nothing has been lost. This device may be short of space."
        />
      )}
      {percent !== null && (
        <>
          <Text variant="label">{step}</Text>
          <ProgressBar value={(percent / 100) * (preview ? 0.7 : 1)} label={step} color="accent" />
        </>
      )}
      {preview && percent === null && (
        <Button
          label="Replace my records"
          variant={preview.ours?.lastWorkAt ? 'danger' : 'primary'}
          onPress={() => restore(preview)}
        />
      )}
      <Button
        label={found?.kind === 'refused' ? 'OK' : 'Cancel'}
        variant="quiet"
        disabled={replacing}
        onPress={onClose}
      />
    </>
  );

  return (
    <Sheet title={`Restore a ${what.toLowerCase()}`} onClose={replacing ? noop : onClose} footer={footer}>
      {'bytes' in source && !preview && <Text variant="detail">{source.name}</Text>}
      {found?.kind === 'refused' && (
        <Banner tone="danger" message={found.message} detail={`${found.detail} Nothing has been changed.`} />
      )}
      {preview && <Comparison preview={preview} what={what} />}
      {onDelete && percent === null && (
        <Button label="Delete this snapshot" variant="quiet" onPress={onDelete} />
      )}
    </Sheet>
  );
}
