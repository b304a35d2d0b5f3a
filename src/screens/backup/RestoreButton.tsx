import { delay } from 'es-toolkit/promise';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { Platform } from 'react-native';
import { pickFile, type PickedFile } from '../../platform/files';
import { logError } from '../../platform/log';
import type { Launcher } from '../../stores/launcher';
import { Button, useToast } from '../../ui';
import { RestoreSheet } from './RestoreSheet';

/** iOS may answer while its picker is still sliding away, and presents no sheet until that has gone. */
const PICKER_CLOSING_MS = 500;

export function RestoreButton({ launcher, label }: { launcher: Launcher; label: string }) {
  const toast = useToast();
  const [file, setFile] = useState<PickedFile | null>(null);
  async function pick() {
    try {
      const picked = await pickFile();
      if (Platform.OS === 'ios') await delay(PICKER_CLOSING_MS);
      setFile(picked);
    } catch (error) {
      logError('Picking a backup', error);
      toast.show({ message: "Couldn't open the file, try again", tone: 'danger' });
    }
  }
  return (
    <>
      <Button label={label} icon={ArchiveRestore} variant="secondary" onPress={pick} />
      {file && <RestoreSheet launcher={launcher} source={file} onClose={() => setFile(null)} />}
    </>
  );
}
