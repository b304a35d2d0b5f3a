import type { Launcher } from '../../stores/launcher';
import { Button, Section, useAsk, useToast } from '../../ui';
import { RestoreButton } from './RestoreButton';
import { Snapshots } from './Snapshots';
import { useProgress } from '../common/useProgress';

/** What the person can do when the records will not open. */
export function Recovery({ launcher }: { launcher: Launcher }) {
  const [ask, toast] = [useAsk(), useToast()];
  const { percent, start } = useProgress();

  async function startAfresh() {
    const confirmed = await ask({
      title: 'Start with no records?',
      message: 'The records that will not open are set aside. They stay in Settings, under Snapshots.',
      choices: [{ label: 'Set aside and start', value: true, tone: 'danger' }],
    });
    if (!confirmed) return;
    await start(
      async () => {
        await (await launcher.backups()).startAfresh();
        await launcher.reopen();
      },
      () => toast.show({ message: "Couldn't set the records aside, try again", tone: 'danger' }),
    );
  }

  return (
    <>
      <Section title="Go back to a snapshot">
        <Snapshots launcher={launcher} none="This device has none." />
      </Section>
      <RestoreButton launcher={launcher} label="Restore a backup file" />
      <Button variant="quiet" label="Start with no records" busy={percent !== null} onPress={startAfresh} />
    </>
  );
}
