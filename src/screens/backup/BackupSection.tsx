import { Section } from '../../ui';
import { useLauncher } from '../launch/launcher';
import { BackupControls } from './onDemand';

export function BackupSection() {
  const launcher = useLauncher();
  if (!launcher) return null;
  return (
    <Section title="Backup">
      <BackupControls launcher={launcher} />
    </Section>
  );
}
