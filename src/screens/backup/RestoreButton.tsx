import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { pickFile, type PickedFile } from '../../platform/files';
import type { Launcher } from '../../stores/launcher';
import { Button, useToast } from '../../ui';
import { RestoreSheet } from './RestoreSheet';

export function RestoreButton({ launcher, label }: { launcher: Launcher; label: string }) {
  const toast = useToast();
  const [file, setFile] = useState<PickedFile | null>(null);
  const pick = () =>
    pickFile().then(setFile, () =>
      toast.show({ message: "Couldn't open the file, try again", tone: 'danger' }),
    );
  return (
    <>
      <Button label={label} icon={ArchiveRestore} variant="secondary" onPress={pick} />
      {file && <RestoreSheet launcher={launcher} source={file} onClose={() => setFile(null)} />}
    </>
  );
}
