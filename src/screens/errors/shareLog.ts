import { Platform } from 'react-native';
import manifest from '../../../package.json';
import { shareFile } from '../../platform/files';

/** The places in the log mean something only beside the version that they came from. */
export const shareLog = (log: string) =>
  shareFile(
    'Sail Loft error log.txt',
    `Sail Loft ${manifest.version} on ${Platform.OS}. This log holds none of the loft's records.\n\n${log}`,
    'text/plain',
  );
