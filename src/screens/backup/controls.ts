export { BackUpButton } from './BackUpButton';
export { BackupControls } from './BackupControls';
export { Recovery } from './Recovery';
