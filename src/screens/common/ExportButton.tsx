import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Button, ProgressBar, useToast, type IconSource } from '../../ui';
import { useProgress, type LongWork } from './useProgress';

interface ExportButtonProps {
  label: string;
  icon: IconSource;
  primary?: boolean;
  /** The kind of file that is made, such as `backup`. */
  makes: string;
  /** Returns the work to do, or null if the person decides against it. */
  prepare: () => LongWork | Promise<LongWork | null>;
}

/** Starts the work of making a file, and shows its progress with a way to cancel. */
export function ExportButton({ label, icon, primary, makes, prepare }: ExportButtonProps) {
  const toast = useToast();
  const { percent, start, cancel } = useProgress();
  // Leaving the screen cancels the work, because other screens would have to wait for the database.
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
