import { readCountText, writeCountText } from '../../../platform/countStorage';
import { logError } from '../../../platform/log';
import type { Mark } from './mark';

// A count takes long enough for the phone to close the app, so its marks are kept beside the records until it is
// saved. If that fails, the count on screen can still be saved.

export function readUnsaved(): ReadonlyMap<string, Mark> {
  try {
    return new Map((JSON.parse(readCountText() || '[]') as Mark[]).map((mark) => [mark.rollId, mark]));
  } catch (error) {
    logError('Reading an unsaved count', error);
    return new Map();
  }
}

export function keepUnsaved(marks: Iterable<Mark>): void {
  try {
    writeCountText(JSON.stringify([...marks]));
  } catch (error) {
    logError('Keeping an unsaved count', error);
  }
}
