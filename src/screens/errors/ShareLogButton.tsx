import { logError, readLog } from '../../platform/log';
import { Button, useToast } from '../../ui';

export function ShareLogButton() {
  const toast = useToast();

  async function share() {
    const log = readLog();
    if (!log) return toast.show({ message: 'No errors have been logged' });
    try {
      const { shareLog } = await import('./shareLog');
      await shareLog(log);
    } catch (error) {
      logError('Sharing the log', error);
      toast.show({ message: "Couldn't share the log, try again", tone: 'danger' });
    }
  }

  return <Button label="Share the error log" icon="export" variant="secondary" onPress={share} />;
}
