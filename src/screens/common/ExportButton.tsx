import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Button, ProgressBar, useToast, type IconSource } from '../../ui';
import { useProgress, type Work } from './useProgress';

interface ExportButtonProps {
  label: string;
  icon: IconSource;
  primary?: boolean;
  /** What the job makes, such as `backup`. */
  makes: string;
  /** Gives the work to do, or null if the person thinks better of it. */
  prepare: () => Work | Promise<Work | null>;
}

/** Starts a long job that makes a file, and shows its progress with a way to cancel. */
export function ExportButton({ label, icon, primary, makes, prepare }: ExportButtonProps) {
  const toast = useToast();
  const { percent, start, cancel } = useProgress();
  // Other screens would wait for the database until the job was done.
  useFocusEffect(useCallback(() => cancel, [cancel]));

  async function begin() {
    const work = await prepare();
    if (work)
      await start(work, () =>
        toast.show({ message: `Couldn't make the ${makes}, try again`, tone: 'danger' }),
      );
  }

  return (
    <>
      <Button
        label={label}
        icon={icon}
        variant={primary ? 'primary' : 'secondary'}
        busy={percent !== null}
        onPress={begin}
      />
      {percent !== null && <ProgressBar value={percent / 100} label={`Making the ${makes}`} color="accent" />}
      {percent !== null && percent < 100 && (
        <Button label="Cancel" name={`Cancel the ${makes}`} variant="quiet" onPress={cancel} />
      )}
    </>
  );
}
