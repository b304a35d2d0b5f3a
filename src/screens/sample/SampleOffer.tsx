import { useState } from 'react';
import { Button, useToast } from '../../ui';
import { useLauncher } from '../launch/launcher';

export function SampleOffer() {
  const [launcher, toast] = [useLauncher(), useToast()];
  const [busy, setBusy] = useState(false);
  if (!launcher) return null;

  const enter = async () => {
    setBusy(true);
    toast.dismiss();
    await launcher
      .enterSample()
      .catch(() => toast.show({ message: "Couldn't open the sample, try again", tone: 'danger' }));
    setBusy(false);
  };
  return <Button variant="quiet" label="Explore a sample loft" busy={busy} onPress={enter} />;
}
