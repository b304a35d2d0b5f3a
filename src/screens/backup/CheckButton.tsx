import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import type { Launcher } from '../../stores/launcher';
import { Banner, Button, More, Text, useToast } from '../../ui';
import { useLoft } from '../common/loft';
import { useProgress } from '../common/useProgress';

const ADVICE = 'Back up now, then restore a backup or a snapshot from before the fault.';

export function CheckButton({ launcher }: { launcher: Launcher }) {
  const [loft, toast] = [useLoft(), useToast()];
  const [problems, setProblems] = useState<string[]>([]);
  const { percent, start } = useProgress();

  const check = () =>
    start(
      async () => {
        const found = await (await launcher.backups()).check(loft);
        setProblems(found);
        if (found.length) return;
        toast.show({
          message: 'The records are sound',
          detail: "The file is whole, and every roll's statement adds up.",
          tone: 'success',
        });
      },
      () => setProblems(['Some of them could not be read']),
    );

  return (
    <>
      {problems.length > 0 && (
        <>
          <Banner tone="danger" message="The records have problems" detail={ADVICE} />
          <More label="What the check found">
            <Text variant="detail" selectable>{`${problems.join('.\n')}.`}</Text>
          </More>
        </>
      )}
      <Button
        label="Check my records"
        icon={ShieldCheck}
        variant="secondary"
        busy={percent !== null}
        onPress={check}
      />
    </>
  );
}
